// Applies and inverts changes to a working copy.
//
// A change is { collection, id, fields }. One that creates a group, section or line has `isNew`.
// One that reverses a deletion has `restoredDocument`, since a working copy holds no tombstones.

import { findById, indexById } from '../collections.js';
import { assembleScope, SCOPE_COLLECTIONS } from './workingCopy.js';

export function buildCreation(collection, id, fields) {
  return { collection, id, fields, isNew: true };
}

export function buildDeletion(collection, id) {
  return { collection, id, fields: { deleted: true } };
}

export function isScopeChange({ collection }) {
  return SCOPE_COLLECTIONS.includes(collection);
}

function findTarget(workingCopy, { collection, id }) {
  return collection === 'proposal' ? workingCopy.proposal : findById(workingCopy[collection], id);
}

/**
 * Resolves the changes whose document is not in `workingCopy`. An update to a deleted group,
 * section or line is dropped. Other ids are reused, so their update must also clear a tombstone.
 */
export function resolveMissingTargets(workingCopy, changes) {
  const createdIds = new Set(changes.filter(({ isNew }) => isNew).map(({ id }) => id));
  return changes.flatMap((change) => {
    const hasTarget =
      createdIds.has(change.id) || change.restoredDocument || findTarget(workingCopy, change);
    if (hasTarget) return [change];
    if (isScopeChange(change) || change.fields.deleted) return [];
    return [{ ...change, fields: { ...change.fields, deleted: false } }];
  });
}

function applyToCollection(documents, changes) {
  const documentsById = indexById(documents);
  for (const { id, fields, restoredDocument } of changes) {
    if (fields.deleted) documentsById.delete(id);
    else documentsById.set(id, { ...restoredDocument, ...documentsById.get(id), ...fields, id });
  }
  return [...documentsById.values()];
}

/** Returns the working copy after `changes`. Unchanged documents keep their identity. */
export function applyChanges(workingCopy, changes) {
  const next = { ...workingCopy };
  for (const name of new Set(changes.map(({ collection }) => collection))) {
    const collectionChanges = changes.filter(({ collection }) => collection === name);
    next[name] =
      name === 'proposal'
        ? Object.assign({}, next.proposal, ...collectionChanges.map(({ fields }) => fields))
        : applyToCollection(next[name], collectionChanges);
  }
  return changes.some(isScopeChange) ? { ...next, ...assembleScope(next) } : next;
}

// A stored field cannot be removed, and the security rules accept no null for a flag or a list.
function getBlankValue(value) {
  if (typeof value === 'boolean') return false;
  return Array.isArray(value) ? [] : null;
}

function invertChange(workingCopy, change) {
  const { collection, id, fields } = change;
  const document = findTarget(workingCopy, change);
  if (!document) return buildDeletion(collection, id);
  if (fields.deleted) {
    return { collection, id, fields: { deleted: false }, restoredDocument: document };
  }
  const previousFields = Object.entries(fields).map(([name, value]) => [
    name,
    name in document ? document[name] : getBlankValue(value),
  ]);
  return { collection, id, fields: Object.fromEntries(previousFields) };
}

/** Returns the changes that reverse `changes`, given the `workingCopy` from before them. */
export function invertChanges(workingCopy, changes) {
  return changes.map((change) => invertChange(workingCopy, change));
}
