// A change order keeps the upgrades and payments that the client accepted with an earlier version.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as v from 'valibot';

import { findById } from '../../lib/collections.js';
import { buildAcceptedTerms } from '../../lib/document/acceptedTerms.js';
import { DOCUMENT_SCHEMA } from '../../lib/document/documentSchema.js';
import { hashWorkingCopy } from '../../lib/document/draftState.js';
import { renderScopePage } from '../../lib/document/html/scopePage.js';
import { summarizePrice } from '../../lib/document/labels.js';
import { findSendProblems } from '../../lib/document/sendChecks.js';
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
  decision: { upgradeIds: ['lighting'], grandTotal: '5292.00' },
};

function createAcceptedWorkingCopy(lumpSum) {
  const workingCopy = createPricedWorkingCopy('lump_sum');
  Object.assign(workingCopy.proposal, buildAcceptedTerms({}, ACCEPTED_VERSION));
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

function createBallparkChangeOrder() {
  const workingCopy = createAcceptedWorkingCopy('4000.00');
  workingCopy.proposal.pricingMethod = 'ballpark';
  return createChangeOrder(workingCopy);
}

function listUpgradeHeadings(document) {
  return String(html`${renderScopePage({}, { document, images: {} })}`).match(/\w+ upgrades/g);
}

test('the deposit keeps its accepted amount, and the balance takes the difference', () => {
  assert.deepEqual(calculateTotals(createChangeOrder()).payments, [
    { label: 'Deposit', percent: null, amount: '2646.00' },
    { label: 'On completion', percent: null, amount: '2754.00' },
  ]);
});

test('a total below the accepted deposit blocks sending', () => {
  const problems = findSendProblems(createChangeOrder(createAcceptedWorkingCopy('1000.00')));
  assert.deepEqual(
    problems.map(({ field }) => field),
    ['payments'],
  );
});

test('a later acceptance keeps the first payment base', () => {
  const terms = buildAcceptedTerms({ paymentBaseTotal: '4320.00' }, ACCEPTED_VERSION);
  assert.equal(terms.paymentBaseTotal, '4320.00');
});

test('an acceptance without a payment schedule sets no payment base', () => {
  const document = createDocument();
  document.pricing.payments = [];
  const version = { ...ACCEPTED_VERSION, ...createVersion(document, 'accepted') };
  assert.equal(buildAcceptedTerms({}, version).paymentBaseTotal, null);
});

test('the difference is measured from the total that the client accepted', () => {
  const { price } = findById(createChangeOrder().pages, 'changes');
  assert.deepEqual(price, { before: '5292.00', after: '5400.00', difference: '108.00' });
});

test('an accepted upgrade prints as included, not as optional', () => {
  assert.deepEqual(listUpgradeHeadings(createChangeOrder()), ['Accepted upgrades']);
});

test('a ballpark does not offer an accepted upgrade again', () => {
  assert.deepEqual(listUpgradeHeadings(createBallparkChangeOrder()), ['Accepted upgrades']);
});

test('a ballpark range includes an accepted upgrade', () => {
  assert.equal(summarizePrice(createBallparkChangeOrder()).total.value, '$15,900.00 – $20,900.00');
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

test('the document schema allows the accepted terms', () => {
  assert.ok(v.is(DOCUMENT_SCHEMA, createChangeOrder()));
});

test('an acceptance alone makes no draft', () => {
  assert.equal(
    hashWorkingCopy(createAcceptedWorkingCopy('4000.00')),
    hashWorkingCopy(createPricedWorkingCopy('lump_sum')),
  );
});
