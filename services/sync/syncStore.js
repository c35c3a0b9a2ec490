// The zustand store from which screens read documents and sync state, with its selectors.

import { dequal } from 'dequal';
import { createStore } from 'zustand/vanilla';

import { splitDocumentPath } from './paths.js';
import { evaluateQuery, isVisible, serializeQuery } from './queries.js';

const NO_DOCUMENTS = [];
// Selectors run on every store update, so results are memoized for each version of a collection.
const resultsByCollection = new WeakMap();

export function createSyncStore() {
  return createStore(() => ({
    // { [collectionPath]: { [id]: document } }, with unsynced edits applied.
    collections: {},
    // { [serializedQuery]: status }
    statuses: {},
    jobs: [],
    editGroups: [],
    summary: { state: 'saved', isStorageFull: false, isStalled: false },
    isOnline: true,
  }));
}

function replaceDocuments(collections, documentsByPath) {
  const changedCollections = {};
  for (const [path, document] of documentsByPath) {
    const { collectionPath, id } = splitDocumentPath(path);
    const next = document ? { ...document, id } : undefined;
    if (dequal(collections[collectionPath]?.[id], next)) continue;

    changedCollections[collectionPath] ??= { ...collections[collectionPath] };
    if (next) changedCollections[collectionPath][id] = next;
    else delete changedCollections[collectionPath][id];
  }
  return { ...collections, ...changedCollections };
}

/** Updates `store`. Documents and values that are unchanged keep their identity. */
export function updateSyncStore(store, documentsByPath, values) {
  store.setState((state) => {
    const changedValues = Object.entries(values).filter(
      ([name, value]) => !dequal(state[name], value),
    );
    // Returning the same state spares every mounted selector a run.
    if (changedValues.length === 0 && documentsByPath.length === 0) return state;
    return {
      ...Object.fromEntries(changedValues),
      collections: replaceDocuments(state.collections, documentsByPath),
    };
  });
}

export function selectStatus(state, query) {
  return state.statuses[serializeQuery(query)] ?? 'loading';
}

export function selectDocument(state, path) {
  const { collectionPath, id } = splitDocumentPath(path);
  const document = state.collections[collectionPath]?.[id];
  return document && isVisible(document) ? document : null;
}

export function selectDocuments(state, query) {
  const documentsById = state.collections[query.path];
  if (!documentsById) return NO_DOCUMENTS;
  if (!resultsByCollection.has(documentsById)) resultsByCollection.set(documentsById, {});
  const results = resultsByCollection.get(documentsById);
  const queryKey = serializeQuery(query);
  results[queryKey] ??= evaluateQuery(documentsById, query);
  return results[queryKey];
}

/** Reduces the queues to the one state that the sync indicator shows. */
export function summarizeSync({ editGroups, jobs, isStorageFull, isStalled }) {
  const items = [...editGroups, ...jobs];
  let state = isStalled ? 'waiting' : 'saving';
  if (items.length === 0) state = 'saved';
  if (isStorageFull || items.some((item) => item.failure)) state = 'attention';
  return { state, isStorageFull, isStalled };
}
