// Guessing a price list's columns, reading its prices, and reporting the rows that are left out.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { guessLayout } from '../../../lib/priceList/columns.js';
import { extractProducts } from '../../../lib/priceList/products.js';

const HEADER = ['Name', 'SKU', 'Unit', 'Price'];
const VALID_ROW = ['Tape', 'T-1', 'roll', '7'];

function readRows(dataRows) {
  const rows = [HEADER, ...dataRows];
  return extractProducts(rows, guessLayout(rows));
}

test('a column headed "Item" that holds codes is the SKU', () => {
  const { columns } = guessLayout([
    ['Item', 'Description'],
    ['PT-2', 'Blue tape'],
  ]);

  assert.deepEqual(columns, { name: 1, sku: 0, unit: null, unitPrice: null });
});

test('a column headed "Item" that holds words is the name', () => {
  const { columns } = guessLayout([
    ['Item', 'Description'],
    ['Blue tape', 'For clean edges'],
  ]);

  assert.deepEqual(columns, { name: 0, sku: null, unit: null, unitPrice: null });
});

test('the contractor’s price is preferred to the list price', () => {
  const { columns } = guessLayout([
    ['Name', 'List Price', 'Net Price'],
    ['Tape', '9.00', '7.49'],
  ]);

  assert.equal(columns.unitPrice, 2);
});

const PRICE_COLUMNS = [
  ['three decimals among decimal points', ['1.250', '7.49'], '1.25'],
  ['three decimals among decimal commas', ['1,250', '7,49'], '1.25'],
  ['a thousands point among decimal commas', ['1.250', '7,49'], '1250.00'],
  ['a thousands comma among decimal points', ['$1,250', '7.49'], '1250.00'],
  ['a number whose binary value is just under a half cent', [1.005], '1.01'],
  ['scientific notation', ['1.25050E+03'], '1250.50'],
  ['zero in Accounting format', ['$ -'], '0.00'],
  ['a price with its unit', ['$3.20/SF'], '3.20'],
  ['"Call for price"', ['Call for price'], null],
];

for (const [description, cells, expectedPrice] of PRICE_COLUMNS) {
  test(`${description} reads as ${expectedPrice}`, () => {
    const { products } = readRows(cells.map((cell, index) => [`Tile ${index}`, '', 'SF', cell]));

    assert.deepEqual(products[0], {
      name: 'Tile 0',
      sku: null,
      unit: 'SF',
      unitPrice: expectedPrice,
    });
  });
}

const PROBLEM_ROWS = [
  ['no name', ['', 'D-1', 'EA', '5'], /no name/],
  ['a name over the limit', ['x'.repeat(201), 'D-1', 'EA', '5'], /at most 200 characters/],
  ['only a name', ['DOORS', '', '', ''], /heading or a note/],
  ['an ambiguous price', ['Door', 'D-1', 'EA', '1.250'], /1,250 or 1\.25/],
  ['a negative price', ['Door', 'D-1', 'EA', '(5)'], /cannot be negative/],
  ['a price in euros', ['Door', 'D-1', 'EA', '€5'], /“€5” can’t be read/],
  ['an unquoted comma', ['Door', 'D-1', 'EA', '1', '250'], /more cells/],
  ['a SKU in scientific notation', ['Door', '1.23457E+11', 'EA', '5'], /shortened its SKU/],
  ['a SKU converted to a date', ['Door', new Date(0), 'EA', '5'], /SKU cell into a date/],
  ['a repeated SKU', ['Door', 't-1', 'EA', '5'], /same SKU as row 2/],
];

for (const [description, row, expectedMessage] of PROBLEM_ROWS) {
  test(`a row with ${description} is left out and reported`, () => {
    const { products, problems } = readRows([VALID_ROW, row]);

    assert.deepEqual(
      products.map(({ name }) => name),
      ['Tape'],
    );
    assert.equal(problems[0].rowNumber, 3);
    assert.match(problems[0].message, expectedMessage);
  });
}
