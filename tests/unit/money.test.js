// Parsing, arithmetic and formatting of amounts.

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { grandTotal, parseAmount } from '../../lib/index.js';
import {
  describeAmountError,
  formatMoney,
  formatSignedMoney,
  parseTaxRate,
  splitAmount,
  sumAmounts,
} from '../../lib/money.js';
import { AMOUNT_ARBITRARY, assertProperty, toCents } from './support/amounts.js';

function defineParseTests(parse, cases) {
  for (const [text, expected] of cases) {
    test(`${JSON.stringify(text)} gives ${expected}`, () => assert.equal(parse(text), expected));
  }
}

describe('parseAmount', () => {
  defineParseTests(parseAmount, [
    ['2,500.50', '2500.50'],
    ['$ 1,000', '1000.00'],
    [' 18,75 ', '18.75'],
    ['1.234,56', '1234.56'],
    ['.5', '0.50'],
    ['0', '0.00'],
    ['5.', '5.00'],
    ['12,5', '12.50'],
    ['007', '7.00'],
    ['1\u00A0234,56', '1234.56'],
    ['1’234.50', '1234.50'],
    ['1.234.567', '1234567.00'],
    ['1,234,567.8', '1234567.80'],
    ['US$ 40', '40.00'],
    ['40 USD', '40.00'],
    ['40$', '40.00'],
    ['40$ USD', '40.00'],
    ['$US 40', '40.00'],
    ['40 US dollars.', '40.00'],
    ['$5.00. ', '5.00'],
    ['1 \u202F250', '1250.00'],
    ['0,125', '0.13'],
    ['＄１２００', '1200.00'],
    ['\u200E$9.99\n', '9.99'],
    ['4.2500', '4.25'],
    ['0.125', '0.13'],
    ['99,999,999.99', '99999999.99'],
  ]);

  const invalidTexts = [
    '',
    ' ',
    '$',
    '.',
    'abc',
    '1.2.3',
    '-5',
    '(5)',
    '1e5',
    '0x10',
    'NaN',
    '1,23,456',
    '12 34',
    '1,2345',
    '€5',
    '5%',
    '10-20',
    '1.250',
    '100000000',
    null,
  ];
  defineParseTests(
    parseAmount,
    invalidTexts.map((text) => [text, null]),
  );

  test('reverses formatMoney', () => {
    assertProperty(AMOUNT_ARBITRARY, (amount) =>
      assert.equal(parseAmount(formatMoney(amount)), amount),
    );
  });

  test('gives null or an amount with cents for any text', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789.,$ -e') });
    assertProperty(textArbitrary, (text) =>
      assert.match(String(parseAmount(text)), /^(null|\d{1,8}\.\d{2})$/),
    );
  });
});

describe('describeAmountError', () => {
  defineParseTests(describeAmountError, [
    ['', null],
    ['12.50', null],
    ['1.250', 'Do you mean 1,250 or 1.25?'],
    ['-5', 'An amount cannot be negative.'],
    ['100,000,000', 'An amount can be at most $99,999,999.99.'],
    ['abc', 'Enter an amount such as 2,500.50.'],
  ]);
});

describe('parseTaxRate', () => {
  defineParseTests(parseTaxRate, [
    ['8.875', '8.875'],
    ['8,875 %', '8.875'],
    ['08.2500', '8.25'],
    ['.5', '0.5'],
    ['0', '0'],
    ['30', '30'],
    ['30.001', null],
    ['8.8751', null],
    ['-1', null],
    ['%', null],
  ]);
});

describe('grandTotal', () => {
  const cases = [
    ['3500.50', '8', '3780.54'],
    ['1030.00', '8.25', '1114.98'],
    ['300.30', '8.25', '325.07'],
    ['1020.00', '6.625', '1087.58'],
    ['10000.00', '8.875', '10887.50'],
    ['0', '8', '0.00'],
    ['99999999.99', '0', '99999999.99'],
  ];
  for (const [total, taxRatePct, expected] of cases) {
    test(`${total} with ${taxRatePct}% is ${expected}`, () =>
      assert.equal(grandTotal(total, taxRatePct), expected));
  }

  test('equals integer arithmetic rounded half-up', () => {
    assertProperty(AMOUNT_ARBITRARY, fc.nat(30_000), (total, rateThousandths) => {
      const expectedCents =
        (toCents(total) * BigInt(100_000 + rateThousandths) + 50_000n) / 100_000n;
      assert.equal(toCents(grandTotal(total, (rateThousandths / 1000).toFixed(3))), expectedCents);
    });
  });
});

test('the shares of splitAmount sum to the amount', () => {
  assertProperty(AMOUNT_ARBITRARY, fc.integer({ min: 1, max: 40 }), (amount, shareCount) =>
    assert.equal(sumAmounts(splitAmount(amount, shareCount)), amount),
  );
});

test('a difference is formatted with its sign', () => {
  assert.deepEqual(['1250', '-1250', '0'].map(formatSignedMoney), [
    '+$1,250.00',
    '−$1,250.00',
    '$0.00',
  ]);
});
