// Lateness, the messages flag, cache purging and typed addresses of assignments.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as v from 'valibot';

import { ASSIGN_FORM_SCHEMA } from '../../lib/schemas/teamForms.js';
import { canPostMessages, countDaysLate } from '../../lib/team/assignments.js';
import { listPathsToPurge } from '../../lib/team/cachedAccess.js';

const ASSIGNMENT = { purpose: 'bid', status: 'accepted', dueAt: '2027-03-13', bid: null };

for (const [description, overrides, today, expectedDayCount] of [
  ['on its due date', {}, '2027-03-13', 0],
  ['across a change to daylight saving time', {}, '2027-03-15', 2],
  ['once submitted', { bid: {} }, '2027-03-15', 0],
  ['once revoked', { status: 'revoked' }, '2027-03-15', 0],
  ['with nothing to submit', { purpose: 'consult' }, '2027-03-15', 0],
]) {
  test(`an assignment is ${expectedDayCount} days late ${description}`, () => {
    assert.equal(countDaysLate({ ...ASSIGNMENT, ...overrides }, today), expectedDayCount);
  });
}

test('messages stop at the instant when the owner’s plan expires', () => {
  const assignment = { messagesEnabled: true, messagesExpireAt: 1000 };
  assert.equal(canPostMessages(assignment, 999), true);
  assert.equal(canPostMessages(assignment, 1000), false);
});

const RECORD = {
  proposalId: 'p',
  opportunityId: 'o',
  perms: ['photos', 'pricing'],
  thread: 'team',
};

for (const [description, changes, expectedPaths] of [
  ['losing pricing purges the prices', { perms: ['photos'] }, ['proposals/p/prices']],
  ['losing photos purges the files', { perms: ['pricing'] }, ['opportunities/o/attachments']],
  ['changing thread purges the messages', { thread: 'user' }, ['proposals/p/messages']],
  ['gaining a permission purges nothing', { perms: ['scope', 'photos', 'pricing'] }, []],
]) {
  test(description, () => {
    assert.deepEqual(listPathsToPurge(RECORD, { ...RECORD, ...changes }), expectedPaths);
  });
}

function parseAddresses(emails) {
  return v.safeParse(ASSIGN_FORM_SCHEMA, { emails, purpose: 'bid', perms: [] });
}

for (const text of [
  'tom@example.com, gail@example.com, ',
  ' TOM@example.com gail@example.com;tom@example.com',
  'mailto:tom@example.com\r\ngail@example.com',
  '"Sample, Tom" <tom@example.com>; Gail Sample <gail@example.com>',
  'tom@example.com Gail <gail@example.com>',
]) {
  test(`${JSON.stringify(text)} gives two addresses`, () => {
    assert.deepEqual(parseAddresses(text).output.emails, ['tom@example.com', 'gail@example.com']);
  });
}

for (const [text, expectedMessage] of [
  ['tom@example.com, gail@example', '“gail@example” is not an e-mail address.'],
  [' , ', 'Enter at least one e-mail address.'],
]) {
  test(`${JSON.stringify(text)} is refused with its cause`, () => {
    assert.equal(parseAddresses(text).issues[0].message, expectedMessage);
  });
}
