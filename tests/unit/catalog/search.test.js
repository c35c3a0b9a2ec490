// Checks catalog search on published scopes, on trade vocabulary and on company modules.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchCatalog } from '../../../lib/catalog/search.js';
import realJobs from './fixtures/real-jobs.json' with { type: 'json' };
import scopeQueries from './fixtures/scope-queries.json' with { type: 'json' };

const FIRST_ITEM_CASES = [
  ['a prefix', 'dishw', 'appliances/dishwasher'],
  ['prefixes of several words', 'kitch fauc', 'plumbing/kitchen-faucet'],
  ['a prefix that is a stop word', 'to', 'plumbing/toilet'],
  ['a spaced dimension', '2 x 4 partition', 'framing/interior-wall-framing'],
  ['slang', 'can lights', 'electrical/recessed-lights'],
  ['a fixture that a rough-in also names', 'freestanding tub', 'plumbing/bathtub'],
  ['a plural', 'vanities', 'cabinets/vanity'],
  ['an inflection', 'painted ceilings', 'painting/paint-ceilings'],
  ['a missing letter', 'dishwaser', 'appliances/dishwasher'],
  ['swapped letters', 'toliet', 'plumbing/toilet'],
  ['a compound typed as two words', 'sub panel', 'electrical/subpanel'],
  ['a compound typed with a hyphen', 'sub-panel', 'electrical/subpanel'],
  ['a hyphenated name typed as one word', 'minisplit', 'hvac/ductless-mini-split'],
  ['two words typed as one', 'grabbars', 'accessibility/grab-bars'],
  ['filler words', 'install new toilet', 'plumbing/toilet'],
  ['"remove and replace"', 'remove and replace toilet', 'plumbing/toilet'],
  ['a two-word verb', 'rip out cabinets', 'demolition/cabinet-removal'],
  ['an unknown word', 'zxqv toilet', 'plumbing/toilet'],
  ['capitals and punctuation', '  TOILET!! ', 'plumbing/toilet'],
];

function listTopItems(query, companyModules) {
  return searchCatalog(query, companyModules)
    .slice(0, 5)
    .map(({ module, item }) => `${module.id}/${item.id}`);
}

function buildCompanyModule(label, options = [{ id: 'option', label: 'installed', unit: 'EA' }]) {
  return { id: 'company', name: 'Specialties', items: [{ id: 'item', label, options }] };
}

for (const { job, cases } of realJobs.jobs) {
  test(`ranks every line of a published scope in the top five: ${job}`, () => {
    const misses = cases.filter(
      ({ query, expectedItem }) => !listTopItems(query).includes(expectedItem),
    );
    assert.deepEqual(misses, []);
  });
}

for (const [scope, queries] of Object.entries(scopeQueries.queriesByScope)) {
  test(`ranks an expected item in the top five for every ${scope} query`, () => {
    const misses = Object.entries(queries).filter(
      ([query, expectedItems]) => !listTopItems(query).some((item) => expectedItems.includes(item)),
    );
    assert.deepEqual(misses, []);
  });
}

for (const [description, query, expectedItem] of FIRST_ITEM_CASES) {
  test(`handles ${description}`, () => {
    assert.equal(listTopItems(query)[0], expectedItem);
  });
}

test('returns the option that the query names', () => {
  assert.equal(searchCatalog('farmhouse sink')[0].option.label, 'fireclay apron front');
});

test("returns an item's first option when the query names only the item", () => {
  const [{ item, option }] = searchCatalog('vanity');
  assert.equal(option, item.options[0]);
});

test('spreads the top five rows over five items', () => {
  assert.equal(new Set(listTopItems('toilet')).size, 5);
});

test("lists the best item's other options after the top five", () => {
  const rows = searchCatalog('toilet');
  const options = rows.filter((row) => row.item === rows[0].item).map((row) => row.option);
  assert.deepEqual(options, rows[0].item.options);
});

test('returns no rows for a query without a known word', () => {
  for (const query of ['', '   ', '([*', 'zxqv', 'x'.repeat(100_000)]) {
    assert.deepEqual(searchCatalog(query), []);
  }
});

test('caps the row count for a broad query', () => {
  assert.equal(searchCatalog('s').length, 50);
});

test('finds a company item in any script, with or without accents', () => {
  const companyModules = [buildCompanyModule('Façade Плитка')];
  assert.equal(listTopItems('facade', companyModules)[0], 'company/item');
  assert.equal(listTopItems('плит', companyModules)[0], 'company/item');
});

test('ranks a company item above a built-in item with the same label', () => {
  assert.equal(
    listTopItems('kitchen sink', [buildCompanyModule('Kitchen sink')])[0],
    'company/item',
  );
});

test('skips a company item that has no options', () => {
  assert.deepEqual(searchCatalog('aquarium', [buildCompanyModule('Aquarium', [])]), []);
});

test("does not carry one company's modules into a later search", () => {
  searchCatalog('aquarium', [buildCompanyModule('Aquarium')]);
  assert.deepEqual(searchCatalog('aquarium'), []);
});

test('indexes company modules once per array identity', (context) => {
  const { items, ...module } = buildCompanyModule('Aquarium');
  const getItems = context.mock.fn(() => items);
  const companyModules = [Object.defineProperty(module, 'items', { get: getItems })];
  searchCatalog('aqua', companyModules);
  searchCatalog('aquarium', companyModules);
  assert.equal(getItems.mock.callCount(), 1);
});
