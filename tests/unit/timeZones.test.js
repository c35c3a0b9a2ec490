// Dates in a company's time zone, which another device's runtime can lack.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatInstantInZone } from '../../lib/dates.js';
import { getUsageMonth } from '../../lib/plan.js';

const INSTANT = Date.parse('2027-02-01T03:00:00Z');
const UNKNOWN_TIME_ZONE = 'America/Unknown_City';

test('the usage month follows the time zone', () => {
  assert.equal(getUsageMonth(INSTANT, 'America/Chicago'), '2027-01');
});

test('the usage month of an unknown time zone is that of UTC', () => {
  assert.equal(getUsageMonth(INSTANT, UNKNOWN_TIME_ZONE), '2027-02');
});

test('an instant in an unknown time zone is formatted and labelled as UTC', () => {
  assert.match(
    formatInstantInZone(INSTANT, UNKNOWN_TIME_ZONE),
    /^February 1, 2027 at 3:00\sAM UTC$/,
  );
});
