// The sorted product list: merging, local edits, packing and search.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  applyLocalEdits,
  packProduct,
  toProduct,
  unpackProduct,
  upsertProducts,
} from '../../../lib/library/productList.js';
import { searchEntries } from '../../../lib/library/search.js';
import { applyStampedWrite, createStamp, stampFields } from '../../../lib/stamps.js';

const ACCOUNT = { userId: 'user', companyId: 'company' };

function createDocument(id, fields, now = 2) {
  const stamp = createStamp({ now, writerId: 'test' });
  return { ...applyStampedWrite(null, stampFields(fields, stamp)), id };
}

const createProduct = (id, fields) => toProduct(createDocument(id, fields), 'own');
const listNames = (products) => products.map(({ name }) => name);

const TAPE = createProduct('tape', { name: 'Tape', sku: 'PT-2', unit: 'roll', unitPrice: '7.49' });

test('upserting in pages gives the latest version of each product, sorted by name', () => {
  const changeArbitrary = fc.tuple(fc.constantFrom(...'123456'), fc.constantFrom(...'abcdef'));
  fc.assert(
    fc.property(fc.array(fc.array(changeArbitrary)), (pages) => {
      const products = pages
        .map((page) => page.map(([id, name]) => createProduct(id, { name })))
        .reduce(upsertProducts, []);

      assert.deepEqual(listNames(products), [...new Map(pages.flat()).values()].sort());
    }),
    { seed: 1 },
  );
});

test('a product survives packing', () => {
  assert.deepEqual(unpackProduct(JSON.parse(JSON.stringify(packProduct(TAPE))), 'own'), TAPE);
});

test('an unsynced edit changes only its own fields', () => {
  const [product] = applyLocalEdits(
    [TAPE],
    [createDocument('tape', { unitPrice: '8.00' }, 3)],
    ACCOUNT,
  );

  assert.deepEqual([product.name, product.unitPrice], ['Tape', '8.00']);
});

test('an outdated document does not revive a deleted product', () => {
  const outdated = createDocument(
    'tape',
    { name: 'Tape', ownerId: 'user', companyId: 'company' },
    1,
  );

  const [product] = applyLocalEdits([{ ...TAPE, deleted: true }], [outdated], ACCOUNT);

  assert.equal(product.deleted, true);
});

test('an uncached document is added only if it is the user’s, in their company', () => {
  const documents = [
    createDocument('own', { name: 'Door', ownerId: 'user', companyId: 'company' }),
    createDocument('shared', { name: 'Sink', ownerId: 'teammate', companyId: 'company' }),
    createDocument('former', { name: 'Grout', ownerId: 'user', companyId: 'formerCompany' }),
  ];

  assert.deepEqual(listNames(applyLocalEdits([TAPE], documents, ACCOUNT)), ['Door', 'Tape']);
});

const SEARCHED_PRODUCTS = [
  createProduct('painter', { name: 'Painter’s tape' }),
  createProduct('quartz', { name: 'Quartz slab, café' }),
  TAPE,
];

for (const [description, query, expectedNames] of [
  ['ignores case, accents and word order', 'CAFE quar', ['Quartz slab, café']],
  ['ignores the style of apostrophes', "painter's", ['Painter’s tape']],
  ['finds a SKU', 'pt-2', ['Tape']],
  ['puts names that start with the query first', 'tape', ['Tape', 'Painter’s tape']],
  ['requires every word', 'tape quartz', []],
]) {
  test(`search ${description}`, () => {
    assert.deepEqual(listNames(searchEntries(SEARCHED_PRODUCTS, query)), expectedNames);
  });
}
