// The order of groups, sections and lines among their siblings.

import { findById } from '../collections.js';

const PARENT_FIELDS = { sections: 'groupId', lines: 'sectionId' };

/** Returns the groups, the sections of the group `parentId` or the lines of that section. */
export function listChildren(workingCopy, collection, parentId) {
  const parentField = PARENT_FIELDS[collection];
  const documents = workingCopy[collection];
  return parentField ? documents.filter((child) => child[parentField] === parentId) : documents;
}

/** Returns the `sort` of a document inserted at `index` among the sorted `siblings`. */
export function computeSort(siblings, index = siblings.length) {
  const previous = siblings[index - 1];
  const next = siblings[index];
  if (previous && next) return (previous.sort + next.sort) / 2;
  if (previous) return previous.sort + 1;
  return next ? next.sort - 1 : 0;
}

/** Moves a document to `index` among its siblings, which normally changes only that document. */
export function moveToIndex(workingCopy, { collection, id, index }) {
  const moved = findById(workingCopy[collection], id);
  const siblings = listChildren(workingCopy, collection, moved[PARENT_FIELDS[collection]]).filter(
    (sibling) => sibling !== moved,
  );
  const sort = computeSort(siblings, index);
  if (siblings.every((sibling) => sibling.sort !== sort)) {
    return [{ collection, id, fields: { sort } }];
  }

  // No number lies between the neighbors, so all siblings are renumbered.
  return [...siblings.slice(0, index), moved, ...siblings.slice(index)].map(
    (document, newIndex) => ({ collection, id: document.id, fields: { sort: newIndex } }),
  );
}
