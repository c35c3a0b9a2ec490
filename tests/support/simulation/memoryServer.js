// The sync engine's remote interface over a Map of documents.

import { applyStampedWrite } from '../../../lib/stamps.js';
import { splitDocumentPath } from '../../../services/sync/paths.js';
import { compareInQueryOrder, matchesQuery } from '../../../services/sync/queries.js';

// Listeners lag behind replies, as they can in Firestore.
const LISTENER_LATENCY_MS = 120;

export function createMemoryServer({ mergeWrite = applyStampedWrite } = {}) {
  const documents = new Map();
  const listeners = new Set();
  const committedPaths = [];
  const listenedQueries = [];

  function runQuery(query) {
    return [...documents]
      .filter(([path]) => splitDocumentPath(path).collectionPath === query.path)
      .map(([, document]) => document)
      .filter((document) => matchesQuery(document, query))
      .sort((left, right) => compareInQueryOrder(left, right, query))
      .slice(0, query.limit);
  }

  function notifyListener(listener) {
    const results = runQuery(listener.query);
    setTimeout(() => listeners.has(listener) && listener.onResults(results), LISTENER_LATENCY_MS);
  }

  async function commitWrite(path, write) {
    const { collectionPath, id } = splitDocumentPath(path);
    documents.set(path, { ...mergeWrite(documents.get(path) ?? null, write), id });
    committedPaths.push(path);
    [...listeners].filter(({ query }) => query.path === collectionPath).forEach(notifyListener);
    return documents.get(path);
  }

  function listenToQuery(query, { onResults }) {
    const listener = { query, onResults };
    listeners.add(listener);
    listenedQueries.push(query);
    notifyListener(listener);
    return () => listeners.delete(listener);
  }

  return { commitWrite, committedPaths, documents, listenedQueries, listenToQuery };
}
