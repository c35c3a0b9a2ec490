// Which library items a user sees, and which of them their proposals use.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isItemInForce, listItems } from '../../../lib/library/items.js';
import { createStarterCopyId } from '../../../lib/library/starterInfo.js';

const OWN_ITEM = { id: 'own', ownerId: 'user', name: 'C' };
const SOURCES = {
  companyOwnerId: 'companyOwner',
  ownDocuments: [OWN_ITEM],
  teamDocuments: [
    { id: 'teammate', ownerId: 'teammate', name: 'B' },
    { id: 'companyOwner', ownerId: 'companyOwner', name: 'A' },
  ],
  disabledBuiltIns: ['presets/kitchen'],
};

function listIdsInForce(collection, origins) {
  return listItems(collection, SOURCES)
    .filter((item) => origins.includes(item.origin) && isItemInForce(collection, item, SOURCES))
    .map(({ id }) => id);
}

for (const collection of ['keywordRules', 'standardInfo', 'customPages']) {
  test(`${collection} come only from the user and the company’s owner`, () => {
    assert.deepEqual(listIdsInForce(collection, ['own', 'team']), ['own', 'companyOwner']);
  });
}

for (const collection of ['presets', 'tradeModules']) {
  test(`${collection} come from every teammate, the user’s first`, () => {
    assert.deepEqual(listIdsInForce(collection, ['own', 'team']), [
      'own',
      'companyOwner',
      'teammate',
    ]);
  });
}

test('only the switched-off built-in is out of force', () => {
  const items = listItems('presets', SOURCES).filter(
    (item) => !isItemInForce('presets', item, SOURCES),
  );

  assert.deepEqual(
    items.map(({ id }) => id),
    ['kitchen'],
  );
});

test('starter standard info is off', () => {
  assert.deepEqual(listIdsInForce('standardInfo', ['builtIn']), []);
});

test('the user’s copy of a starter replaces it', () => {
  const copy = { id: createStarterCopyId('warranty', 'unique'), title: 'Warranty' };

  const items = listItems('standardInfo', { ...SOURCES, ownDocuments: [copy] });

  assert.deepEqual(
    items.filter(({ title }) => title === 'Warranty'),
    [{ ...copy, origin: 'own' }],
  );
});
