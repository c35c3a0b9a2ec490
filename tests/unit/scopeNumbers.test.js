// Lengths and quantities as people type them.

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { formatLength, parseLength } from '../../lib/scope/length.js';
import {
  describeQuantityError,
  formatQuantity,
  parseQuantity,
  removeUnitSuffix,
} from '../../lib/scope/quantity.js';
import { PROPERTY_OPTIONS } from './support/scopeFixtures.js';

const LENGTH_CASES = [
  [12, ['12', "12'", '12.', ' 12 FT ', '12 feet', `12' 0"`, '144 in', '１２']],
  [12.5, ['12.5', '12,5', '12 1/2', '12½', '12-1/2 ft', '150"', '150 inches', `12.5'`]],
  [12.5, [`12' 6"`, '12’6”', '12′ 6″', '12‘6“', `12'6`, `12'-6"`, `12' - 6"`, `12'6''`]],
  [12.5, ['12 ft 6 in', '12ft6in', '12 ft. 6 in.', '12 ft, 6 in', '12 feet and 6 inches']],
  [12.5, ['12 foot 6', `12'\u00a06"`, '\u200e12.5\n']],
  [8.375, [`8' 4 1/2"`, `8' 4-1/2"`, `8'-4½"`, `8' 4.5"`, `8' 4,5"`, '8.375', '100 1/2"']],
  [
    12.5,
    ['12-6', '12 - 6', '12-6"', '12 6"', '12ʹ6ʺ', '12-foot 6-inch', '12 ft & 6 in', `12' 6".`],
  ],
  [8.375, ['8-4 1/2', '8-4½"', `8' 4¹⁄₂"`]],
  [0.375, ['4-1/2"', '4 1/2"']],
  [0.125, ['0,125', '.125', '1 1/2"']],
  [1200, ['1,200']],
  [null, ['wide', '', ' ', "'", '"', '-5', '1e2', '12 6', '10-12', '12x10', '1/0', '1.2.3', '3 m']],
  [null, [`6" 12'`, `12' 6'`, `8' 41/2"`, '12 tiles', '9'.repeat(100), null]],
];

const QUANTITY_CASES = [
  ['12', ['12', ' 12 ', '12.0', '012']],
  ['1200', ['1,200', '1 200', '1200']],
  ['1234.56', ['1,234.56', '1.234,56']],
  ['1.5', ['1.5', '1,5', '1 1/2', '1-1/2', '1½']],
  ['0.3333', ['1/3']],
  ['0', ['0']],
  [null, ['', 'some', '-1', '1e3', '1.2.3', '2-3', '100000000']],
];

for (const [parse, cases] of [
  [parseLength, LENGTH_CASES],
  [parseQuantity, QUANTITY_CASES],
]) {
  describe(parse.name, () => {
    for (const [expected, texts] of cases) {
      for (const text of texts) {
        test(`reads ${JSON.stringify(text)} as ${expected}`, () => {
          assert.equal(parse(text), expected);
        });
      }
    }
  });
}

test('formatLength writes feet, inches and a reduced fraction', () => {
  assert.deepEqual([12, 12.5, 8.375, 11.9999].map(formatLength), [
    `12'`,
    `12' 6"`,
    `8' 4 1/2"`,
    `12'`,
  ]);
});

test('every formatted length parses back to the same sixteenth of an inch', () => {
  const property = fc.property(fc.nat(200_000), (sixteenths) => {
    assert.equal(Math.round(parseLength(formatLength(sixteenths / 192)) * 192), sixteenths);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any text parses to null or to a finite length that is not negative', () => {
  const unit = fc.constantFrom(...`0123456789 .,-/'"½`, 'ft', 'in');
  const property = fc.property(fc.string({ unit }), (text) => {
    const lengthFt = parseLength(text);
    assert.ok(lengthFt === null || (Number.isFinite(lengthFt) && lengthFt >= 0));
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 2000 });
});

test('every formatted quantity parses back to itself', () => {
  const property = fc.property(fc.nat(), (tenThousandths) => {
    const quantity = String(tenThousandths / 10_000);
    assert.equal(parseQuantity(formatQuantity(quantity)), quantity);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the message for an oversized quantity names the limit', () => {
  assert.equal(describeQuantityError('100000000'), 'A quantity can be at most 9,999,999.');
});

for (const [text, unit, expected] of [
  ['30 LF', 'LF', '30'],
  ['30’', 'LF', '30'],
  ['12 1/2 lin. ft.', 'LF', '12.5'],
  ['1,200 sq ft', 'SF', '1200'],
  ['2ea', 'EA', '2'],
  ['30 SF', 'LF', null],
  ['30"', 'LF', null],
  ['30 LF', null, null],
]) {
  test(`the quantity ${text} on a line with unit ${unit} parses as ${expected}`, () => {
    assert.equal(parseQuantity(removeUnitSuffix(text, unit)), expected);
  });
}
