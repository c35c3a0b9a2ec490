// Matching imported products to existing ones.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { planImport } from '../../../lib/priceList/importPlan.js';

const TAPE = { name: 'Tape', sku: 'PT-2', unit: 'roll', unitPrice: '7.49' };
const EXISTING_TAPE = { ...TAPE, id: 'tape', origin: 'own', deleted: false };

function planTapeImport(importedFields, existingFields) {
  return planImport([{ ...TAPE, ...importedFields }], [{ ...EXISTING_TAPE, ...existingFields }]);
}

test('a product with the same SKU is updated in only its changed fields', () => {
  const { updates } = planTapeImport({ name: 'Blue tape', unitPrice: '0.00' });

  assert.deepEqual(updates, [
    { product: EXISTING_TAPE, fields: { name: 'Blue tape', unitPrice: '0.00' } },
  ]);
});

test('a row without a SKU matches by name, ignoring case', () => {
  assert.deepEqual(planTapeImport({ name: 'TAPE', sku: null }).updates[0].fields, { name: 'TAPE' });
});

test('a product without a SKU gains the SKU of the row with its name', () => {
  assert.deepEqual(planTapeImport({}, { sku: '' }).updates[0].fields, { sku: 'PT-2' });
});

test('the same name under another SKU is a new product', () => {
  assert.deepEqual(planTapeImport({}, { sku: 'PT-3' }).creations, [TAPE]);
});

test('a blank cell keeps the existing value', () => {
  assert.equal(planTapeImport({ unit: '', unitPrice: null }).unchangedCount, 1);
});

test('a teammate’s product is never matched', () => {
  assert.deepEqual(planTapeImport({}, { origin: 'team' }).creations, [TAPE]);
});

test('a deleted product is never matched', () => {
  assert.deepEqual(planTapeImport({}, { deleted: true }).creations, [TAPE]);
});

function applyWrites(products, { creations, updates }, writeCount = Infinity) {
  const writtenProducts = [
    ...creations.map((fields, index) => ({
      ...fields,
      id: products.length + index,
      origin: 'own',
    })),
    ...updates.map(({ product, fields }) => ({ ...product, ...fields })),
  ].slice(0, writeCount);
  return [
    ...new Map([...products, ...writtenProducts].map((product) => [product.id, product])).values(),
  ];
}

test('an import that is interrupted and repeated creates no more products than one run', () => {
  const listArbitrary = fc.uniqueArray(
    fc.record({
      name: fc.constantFrom('Tape', 'Door', 'Grout'),
      sku: fc.constantFrom('', 'A', 'B', 'C'),
      unitPrice: fc.constantFrom('1.00', '2.00'),
    }),
    { selector: ({ name, sku }) => sku || name, maxLength: 5 },
  );

  fc.assert(
    fc.property(listArbitrary, listArbitrary, fc.nat(5), (earlierRows, rows, writeCount) => {
      const products = applyWrites([], planImport(earlierRows, []));
      const expected = applyWrites(products, planImport(rows, products));
      const interrupted = applyWrites(products, planImport(rows, products), writeCount);

      assert.equal(applyWrites(interrupted, planImport(rows, interrupted)).length, expected.length);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
