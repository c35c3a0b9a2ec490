// Exporting products to CSV.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { readPriceList } from '../../../lib/priceList/readPriceList.js';
import { writePriceList } from '../../../lib/priceList/writePriceList.js';

for (const name of ['=1+1', '+1', '-1', '@SUM(A1)', '00123', '3-4', '1E5', 'MAR-1']) {
  test(`the name ${name} is escaped as text`, () => {
    const csv = writePriceList([{ name, sku: '', unit: 'EA', unitPrice: '1.50' }]);

    assert.equal(csv.split('\r\n')[1], `"'${name}","","EA","1.50"`);
  });
}

test('an exported product reads back unchanged', async () => {
  const textArbitrary = fc
    .string({ unit: fc.constantFrom(...'aé王01 ,;|"\'=+-@./'), maxLength: 6 })
    .map((text) => text.trim());
  const productArbitrary = fc.record(
    {
      name: textArbitrary.filter(Boolean),
      sku: textArbitrary,
      unit: textArbitrary,
      unitPrice: fc.constantFrom(null, '0.00', '7.49', '1250.50'),
    },
    { noNullPrototype: true },
  );

  await fc.assert(
    fc.asyncProperty(productArbitrary, async (product) => {
      const result = await readPriceList(Buffer.from(writePriceList([product])), 'list.csv');

      assert.deepEqual(result, {
        products: [{ ...product, sku: product.sku || null }],
        problems: [],
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});
