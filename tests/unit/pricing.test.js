// Totals, upgrades, allowances and payment schedules.

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { summarizePrice } from '../../lib/document/labels.js';
import { summarizeAllowances } from '../../lib/pricing/allowances.js';
import { balancePayments, calculatePayments } from '../../lib/pricing/payments.js';
import { calculateTotals } from '../../lib/pricing/totals.js';
import { AMOUNT_ARBITRARY, assertProperty, toCents } from './support/amounts.js';
import { createDocument, createPricedWorkingCopy } from './support/sampleDocuments.js';

const createPricedDocument = (method) =>
  createDocument({ workingCopy: createPricedWorkingCopy(method) });
const createPercentPayment = (value) => ({ label: '', basis: 'percent', value });
const createAmountPayment = (value) => ({ label: '', basis: 'amount', value });

describe('totals', () => {
  const expectedTotals = { lump_sum: '4320.00', per_product: '5400.00', per_section: '3780.54' };
  for (const [method, expected] of Object.entries(expectedTotals)) {
    test(`${method} totals only its own prices, with tax`, () => {
      assert.equal(calculateTotals(createPricedDocument(method)).grandTotal, expected);
    });
  }

  test('a ballpark is a range before tax', () => {
    assert.deepEqual(summarizePrice(createPricedDocument('ballpark')).total, {
      label: 'Ballpark, before tax',
      value: '$15,000.00 – $20,000.00',
    });
  });

  test('a blank price counts as zero', () => {
    const document = createPricedDocument('per_section');
    document.groups[0].sections[1].price = null;
    assert.equal(calculateTotals(document).subtotal, '1000.00');
  });

  test('a chosen upgrade is taxed and counted once', () => {
    const totals = calculateTotals(createDocument(), ['lighting', 'lighting', 'unknown']);
    assert.equal(totals.grandTotal, '5292.00');
  });

  test('a per-unit allowance is multiplied by the quantity', () => {
    assert.equal(summarizeAllowances(createDocument()).total, '240.00');
  });
});

describe('payments', () => {
  const listField = (payments, field) => payments.map((payment) => payment[field]);
  const scheduleArbitrary = fc.array(
    fc.oneof(
      fc.nat(100_000).map((value) => createPercentPayment(String(value / 1000))),
      AMOUNT_ARBITRARY.map(createAmountPayment),
    ),
    { minLength: 1, maxLength: 12 },
  );

  test('1,000.01 in two payments of 50% is 500.01 and 500.00', () => {
    assert.deepEqual(calculatePayments(['50', '50'].map(createPercentPayment), '1000.01'), [
      { label: 'Payment 1', percent: '50', amount: '500.01' },
      { label: 'Payment 2', percent: '50', amount: '500.00' },
    ]);
  });

  test('the last payment is the balance', () => {
    const payments = calculatePayments(
      [createAmountPayment('1000'), ...['50', '10'].map(createPercentPayment)],
      '8000.00',
    );
    assert.deepEqual(listField(payments, 'amount'), ['1000.00', '4000.00', '3000.00']);
  });

  test('a percent that does not describe its amount is not printed', () => {
    const payments = calculatePayments(['30', '30'].map(createPercentPayment), '1000.00');
    assert.deepEqual(listField(payments, 'percent'), ['30', null]);
  });

  test('balancePayments gives the last payment the remaining percent', () => {
    const payments = balancePayments(['33.333', '50'].map(createPercentPayment));
    assert.deepEqual(listField(payments, 'value'), ['33.333', '66.667']);
  });

  test('no payment is negative', () => {
    assertProperty(scheduleArbitrary, AMOUNT_ARBITRARY, (schedule, total) => {
      assert.ok(calculatePayments(schedule, total).every(({ amount }) => toCents(amount) >= 0n));
    });
  });

  test('payments sum to the grand total for any price, tax, upgrades and base total', () => {
    const document = createDocument();
    const upgradeIds = ['first', 'second', 'third'];
    const pricingArbitrary = fc.record({
      method: fc.constant('lump_sum'),
      lumpSum: AMOUNT_ARBITRARY,
      taxRatePct: fc.nat(30_000).map((value) => String(value / 1000)),
      upgrades: fc.tuple(
        ...upgradeIds.map((id) => AMOUNT_ARBITRARY.map((amount) => ({ id, amount }))),
      ),
      payments: scheduleArbitrary,
      paymentBaseTotal: fc.option(AMOUNT_ARBITRARY, { nil: undefined }),
    });
    assertProperty(pricingArbitrary, fc.subarray(upgradeIds), (pricing, chosenIds) => {
      const { payments, grandTotal } = calculateTotals({ ...document, pricing }, chosenIds);
      assert.equal(
        payments.reduce((sum, { amount }) => sum + toCents(amount), 0n),
        toCents(grandTotal),
      );
    });
  });
});
