// Creates, switches and orders the user's standard info.

import { listItems } from '@lib/library/items';
import { createStarterCopyId } from '@lib/library/starterInfo';
import { computeSort, moveToIndex } from '@lib/scope/ordering';
import { getAccount } from '@modules/account';
import { createId, readCollection } from '@services/sync';

import { createItem, createItemQueries, updateItem } from '../libraryService';

const COLLECTION = 'standardInfo';

/** Returns the user's own items in print order. */
function listOwnInfo() {
  const ownDocuments = readCollection(createItemQueries(COLLECTION, getAccount()).ownQuery);
  return listItems(COLLECTION, { ownDocuments, teamDocuments: [] }).filter(
    ({ origin }) => origin === 'own',
  );
}

/** `original` is the item that `fields` were copied from, if any. */
export function createInfo(fields, original) {
  const isStarter = original?.origin === 'builtIn';
  const itemId = isStarter ? createStarterCopyId(original.id, createId()) : createId();
  createItem(COLLECTION, { ...fields, sort: computeSort(listOwnInfo()) }, itemId);
}

export function setInfoEnabled(item, enabled) {
  if (item.origin === 'builtIn') createInfo({ title: item.title, body: item.body, enabled }, item);
  else updateItem(COLLECTION, item.id, { enabled });
}

export function moveInfo(id, index) {
  const changes = moveToIndex(
    { [COLLECTION]: listOwnInfo() },
    { collection: COLLECTION, id, index },
  );
  changes.forEach((change) => updateItem(COLLECTION, change.id, change.fields));
}
