// A change order keeps the upgrades that the client accepted with an earlier version.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as v from 'valibot';

import { findById } from '../../lib/collections.js';
import { DOCUMENT_SCHEMA } from '../../lib/document/documentSchema.js';
import { hashWorkingCopy } from '../../lib/document/draftState.js';
import { renderScopePage } from '../../lib/document/html/scopePage.js';
import { html } from '../../lib/html.js';
import { calculateTotals } from '../../lib/pricing/totals.js';
import {
  createDocument,
  createPricedWorkingCopy,
  createVersion,
} from './support/sampleDocuments.js';

// 4,000.00 and the 900.00 upgrade, with 8% tax, were accepted for 5,292.00.
const ACCEPTED_VERSION = {
  ...createVersion(createDocument(), 'accepted'),
  decision: { upgradeIds: ['lighting'] },
};

function createAcceptedWorkingCopy(lumpSum) {
  const workingCopy = createPricedWorkingCopy('lump_sum');
  workingCopy.proposal.acceptedUpgradeIds = ['lighting'];
  findById(workingCopy.prices, 'proposal').lumpSum = lumpSum;
  return workingCopy;
}

function createChangeOrder(workingCopy = createAcceptedWorkingCopy('4100.00')) {
  return createDocument({
    workingCopy,
    previousVersion: ACCEPTED_VERSION,
    acceptedVersion: ACCEPTED_VERSION,
  });
}

test('the payments include an accepted upgrade', () => {
  const { payments } = calculateTotals(createChangeOrder());
  assert.deepEqual(
    payments.map(({ amount }) => amount),
    ['2700.00', '2700.00'],
  );
});

test('the difference is measured from the total that the client accepted', () => {
  const { price } = findById(createChangeOrder().pages, 'changes');
  assert.deepEqual(price, { before: '5292.00', after: '5400.00', difference: '108.00' });
});

test('an accepted upgrade prints as included, not as optional', () => {
  const blocks = renderScopePage({}, { document: createChangeOrder(), images: {} });
  assert.deepEqual(String(html`${blocks}`).match(/\w+ upgrades/g), ['Accepted upgrades']);
});

test('removing an accepted upgrade is listed as a credit', () => {
  const workingCopy = createAcceptedWorkingCopy('4000.00');
  workingCopy.prices = workingCopy.prices.filter(({ id }) => id !== 'lighting');

  const { entries, price } = findById(createChangeOrder(workingCopy).pages, 'changes');

  assert.deepEqual(
    entries.map(({ kind, before }) => `${kind}: ${before}`),
    ['removed: Under-cabinet lighting ($900.00)'],
  );
  assert.equal(price.difference, '-972.00');
});

test('the document schema allows an accepted upgrade', () => {
  assert.ok(v.is(DOCUMENT_SCHEMA, createChangeOrder()));
});

test('an acceptance alone makes no draft', () => {
  assert.equal(
    hashWorkingCopy(createAcceptedWorkingCopy('4000.00')),
    hashWorkingCopy(createPricedWorkingCopy('lump_sum')),
  );
});
