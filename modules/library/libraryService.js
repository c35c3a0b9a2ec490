// Reads and writes library items. Products are read through their own cache, in products/.

import { shallow } from 'zustand/shallow';

import { BUILT_IN_ITEMS, getItemPath, isItemInForce, listItems } from '@lib/library/items';
import { getAccount, getUserState, setUserState } from '@modules/account';
import { createDocument, createId, readCollection, updateDocument } from '@services/sync';

export const DISABLED_BUILT_INS_KEY = 'disabledBuiltIns';
export const NO_DISABLED_BUILT_INS = [];

const selectionsByCollection = new Map();
const moduleGroupsByList = new WeakMap();

/** Items that a user made before joining a team keep their earlier `companyId`. */
export function createItemQueries(collection, { userId, user }) {
  const createQuery = (...filters) => ({
    path: collection,
    where: [...filters, ['deleted', '==', false]],
  });
  return {
    ownQuery: createQuery(['ownerId', '==', userId]),
    // Without the second filter, each of the user's own items would be read twice.
    teamQuery: createQuery(['companyId', '==', user.companyId], ['ownerId', '!=', userId]),
  };
}

/**
 * Returns the same array until one of `sources` changes, because the keyword matcher and the
 * catalog search build an index for each array identity.
 */
export function selectItemsInForce(collection, sources) {
  if (!shallow(selectionsByCollection.get(collection)?.sources, sources)) {
    const isInForce = (item) => isItemInForce(collection, item, sources);
    const items = listItems(collection, sources).filter(isInForce);
    selectionsByCollection.set(collection, { sources, items });
  }
  return selectionsByCollection.get(collection).items;
}

function getItemsInForce(collection) {
  const account = getAccount();
  const { ownQuery, teamQuery } = createItemQueries(collection, account);
  return selectItemsInForce(collection, {
    ownDocuments: readCollection(ownQuery),
    teamDocuments: readCollection(teamQuery),
    companyOwnerId: account.company.ownerId,
    disabledBuiltIns: getUserState(DISABLED_BUILT_INS_KEY, NO_DISABLED_BUILT_INS),
  });
}

/** `allModules` also has the switched-off built-ins, to which presets and sections still refer. */
export function groupTradeModules(modules) {
  if (!moduleGroupsByList.has(modules)) {
    const companyModules = modules.filter(({ origin }) => origin !== 'builtIn');
    moduleGroupsByList.set(modules, {
      builtInModules: modules.filter(({ origin }) => origin === 'builtIn'),
      companyModules,
      allModules: [...companyModules, ...BUILT_IN_ITEMS.tradeModules],
    });
  }
  return moduleGroupsByList.get(modules);
}

export const getTradeModules = () => groupTradeModules(getItemsInForce('tradeModules'));
export const getPresets = () => getItemsInForce('presets');
export const getKeywordRules = () => getItemsInForce('keywordRules');

/** Returns the id of the new item. */
export function createItem(collection, fields, itemId = createId()) {
  const { userId, user } = getAccount();
  createDocument(getItemPath(collection, itemId), {
    ...fields,
    ownerId: userId,
    companyId: user.companyId,
    updatedAt: Date.now(),
  });
  return itemId;
}

export function updateItem(collection, itemId, fields) {
  updateDocument(getItemPath(collection, itemId), { ...fields, updatedAt: Date.now() });
}

/** Returns the id of the new preset. */
export function savePreset({ name, groupName, description = '', projectType, sections }) {
  return createItem('presets', { name, groupName, description, projectType, sections });
}

export function setBuiltInEnabled(collection, itemId, isEnabled) {
  const itemPath = getItemPath(collection, itemId);
  const otherPaths = getUserState(DISABLED_BUILT_INS_KEY, NO_DISABLED_BUILT_INS).filter(
    (path) => path !== itemPath,
  );
  setUserState(DISABLED_BUILT_INS_KEY, isEnabled ? otherPaths : [...otherPaths, itemPath]);
}
