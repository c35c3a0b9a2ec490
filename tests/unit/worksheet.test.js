// The cost worksheet, and the group prices that follow it.

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildWorksheet, deriveFollowingPrices } from '../../lib/pricing/worksheet.js';
import { applyEdit } from '../../lib/scope/derivedChanges.js';
import { createWorkingCopy } from './support/sampleDocuments.js';

const MARKUP = { id: 'proposal', markupPct: '20' };
const HAUL_COST = { id: 'haul', kind: 'line', amount: '600.00' };
const TILE_COST = { id: 'backsplash', kind: 'line', unitPrice: '12.50', amount: null };
const DEMOLITION_BID = {
  id: 'bid-sub',
  kind: 'bid',
  amount: '1000.01',
  sectionIds: ['demolition'],
};
const FOLLOWING_PRICE = { id: 'kitchen', kind: 'group', amount: '975.00', isTyped: false };

const buildGroup = (costs) => buildWorksheet(createWorkingCopy({ costs })).groups[0];
const deriveAmounts = (costs, prices = []) =>
  deriveFollowingPrices(createWorkingCopy({ costs, prices })).map(({ fields }) => fields.amount);

describe('buildWorksheet', () => {
  test("a line's cost starts at its quantity times the product's price", () => {
    assert.equal(buildGroup([TILE_COST]).cost, '375.00');
  });

  test('a typed cost of zero overrides the product price', () => {
    assert.equal(buildGroup([{ ...TILE_COST, amount: '0.00' }]).cost, '0.00');
  });

  test("a section's suggested price includes the markup", () => {
    assert.equal(buildGroup([MARKUP, HAUL_COST]).sections[0].suggestedPrice, '720.00');
  });

  test('an awarded bid covers the lines of its sections', () => {
    const { cost, blankCount } = buildGroup([DEMOLITION_BID, TILE_COST]);
    assert.deepEqual({ cost, blankCount }, { cost: '1375.01', blankCount: 0 });
  });

  test('a bid for several sections is shared between them', () => {
    const { sections } = buildGroup([{ ...DEMOLITION_BID, sectionIds: [] }]);
    assert.deepEqual(
      sections.map((section) => section.cost),
      ['500.01', '500.00'],
    );
  });

  for (const [description, otherCost, expected] of [
    ['a line cost in its section', HAUL_COST, true],
    [
      'another award that covers its section',
      { ...DEMOLITION_BID, id: 'bid-rival', sectionIds: [] },
      true,
    ],
    ['a line cost of zero', { ...HAUL_COST, amount: '0.00' }, false],
    ['a line cost in another section', TILE_COST, false],
  ]) {
    test(`an awarded bid ${expected ? 'overlaps' : 'does not overlap'} ${description}`, () => {
      assert.equal(buildGroup([DEMOLITION_BID, otherCost]).hasOverlap, expected);
    });
  }

  test('a price over the amount limit is not suggested', () => {
    assert.equal(
      buildGroup([MARKUP, { ...HAUL_COST, amount: '99999999.99' }]).suggestedPrice,
      null,
    );
  });
});

describe('deriveFollowingPrices', () => {
  test('follows the marked-up sum once every line has a cost', () => {
    assert.deepEqual(deriveAmounts([MARKUP, HAUL_COST, TILE_COST]), ['1170.00']);
  });

  test('does not follow a partial sum', () => {
    assert.deepEqual(deriveAmounts([HAUL_COST]), []);
  });

  test('clears a following price when a line has no cost', () => {
    assert.deepEqual(deriveAmounts([HAUL_COST], [FOLLOWING_PRICE]), [null]);
  });

  test('makes no change when the price is current', () => {
    assert.deepEqual(deriveAmounts([HAUL_COST, TILE_COST], [FOLLOWING_PRICE]), []);
  });

  test('keeps a typed price', () => {
    assert.deepEqual(
      deriveAmounts([MARKUP, HAUL_COST, TILE_COST], [{ ...FOLLOWING_PRICE, isTyped: true }]),
      [],
    );
  });

  test('keeps the price when a bid is awarded', () => {
    assert.deepEqual(deriveAmounts([HAUL_COST, TILE_COST, DEMOLITION_BID], [FOLLOWING_PRICE]), []);
  });
});

test('removing an award changes no selling price', () => {
  const workingCopy = createWorkingCopy({
    costs: [TILE_COST, DEMOLITION_BID],
    prices: [FOLLOWING_PRICE],
  });
  const removal = { collection: 'costs', id: DEMOLITION_BID.id, fields: { deleted: true } };

  assert.deepEqual(applyEdit(workingCopy, [removal], []).workingCopy.prices, [FOLLOWING_PRICE]);
});
