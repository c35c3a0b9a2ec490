// Combines a user's, their teammates' and the built-in library items, and selects those in force.
//
// An item's `origin` is 'own', 'team' or 'builtIn'. `disabledBuiltIns` lists "<collection>/<id>".

import { BUILT_IN_MODULES, BUILT_IN_PRESETS, BUILT_IN_RULES } from '../catalog/index.js';
import { findById } from '../collections.js';
import { isStarterCopy, STARTER_INFO } from './starterInfo.js';

const TITLE_COLLATOR = new Intl.Collator('en-US');

const setOrigin = (items, origin) => items.map((item) => ({ ...item, origin }));

export const BUILT_IN_ITEMS = {
  tradeModules: setOrigin(BUILT_IN_MODULES, 'builtIn'),
  presets: setOrigin(BUILT_IN_PRESETS, 'builtIn'),
  keywordRules: setOrigin(BUILT_IN_RULES, 'builtIn'),
  standardInfo: setOrigin(STARTER_INFO, 'builtIn'),
  customPages: [],
};

// Items of these collections enter a proposal without being chosen.
const AUTOMATIC_COLLECTIONS = ['keywordRules', 'standardInfo', 'customPages'];

export function getItemPath(collection, itemId) {
  return `${collection}/${itemId}`;
}

export function getItemTitle(item) {
  return item.name ?? item.title ?? item.keyword ?? '';
}

function compareItems(left, right) {
  const sortDifference = (left.sort ?? 0) - (right.sort ?? 0);
  return sortDifference || TITLE_COLLATOR.compare(getItemTitle(left), getItemTitle(right));
}

/** Returns the user's items, then their teammates', then the built-in ones. */
export function listItems(collection, { ownDocuments, teamDocuments }) {
  const isReplaced = (builtIn) => ownDocuments.some(({ id }) => isStarterCopy(id, builtIn.id));
  return [
    ...setOrigin(ownDocuments, 'own').sort(compareItems),
    ...setOrigin(teamDocuments, 'team').sort(compareItems),
    ...BUILT_IN_ITEMS[collection].filter((builtIn) => !isReplaced(builtIn)),
  ];
}

/** Returns true if the user's proposals can use `item`. */
export function isItemInForce(collection, item, { companyOwnerId, disabledBuiltIns }) {
  const { id, origin, ownerId, enabled = true } = item;
  if (!enabled) return false;
  if (origin === 'builtIn') return !disabledBuiltIns.includes(getItemPath(collection, id));
  if (origin === 'own' || ownerId === companyOwnerId) return true;
  return !AUTOMATIC_COLLECTIONS.includes(collection);
}

/** Returns the item with `itemId`, else the user's copy of the starter with that id, else null. */
export function findItem(items, itemId) {
  return findById(items, itemId) ?? items.find(({ id }) => isStarterCopy(id, itemId)) ?? null;
}
