// Expiry in the company's time zone, and drawn signatures.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import * as v from 'valibot';

import { SIGNED_ACCEPTANCE_SCHEMA } from '../../lib/schemas/closing.js';
import { findAcceptanceBlocker } from '../../lib/sending/acceptance.js';
import { appendSignaturePoint, SIGNATURE_LIMITS } from '../../lib/sending/signature.js';
import { createDocument } from './support/sampleDocuments.js';

const FIRST_STROKE = 'M1 1L1 1L50 50L90 20';

function findBlockerAt(isoInstant) {
  return findAcceptanceBlocker({
    version: { version: 1, validUntil: '2027-03-14', timeZone: 'America/Los_Angeles' },
    proposal: { version: 1 },
    document: createDocument(),
    method: 'link',
    now: Date.parse(isoInstant),
  });
}

function isValidSignature(points) {
  const path = points.reduce(
    (current, point) => appendSignaturePoint(current, point, SIGNATURE_LIMITS),
    FIRST_STROKE,
  );
  const signature = { kind: 'drawn', path };
  return v.is(SIGNED_ACCEPTANCE_SCHEMA, {
    signerName: 'Jordan Sample',
    upgradeIds: [],
    signature,
    hasConsented: true,
  });
}

test('a version can be accepted until its last day ends in the company’s time zone', () => {
  assert.equal(findBlockerAt('2027-03-14T23:59:59-07:00'), null);
  assert.equal(findBlockerAt('2027-03-15T00:00:00-07:00'), 'expired');
});

test('any movement, also outside the pad, leaves a signature that the server accepts', () => {
  const coordinate = fc.double({ min: -5, max: 5, noNaN: true });
  const points = fc.array(fc.record({ x: coordinate, y: coordinate, isStrokeStart: fc.boolean() }));
  fc.assert(fc.property(points, isValidSignature), { seed: 7 });
});

test('an endless scribble stays within the length limit', () => {
  const points = Array.from({ length: 10_000 }, (_, index) => ({ x: (index % 100) / 100, y: 0.5 }));
  assert.ok(isValidSignature(points));
});
