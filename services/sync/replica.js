// The device's copy of what the server holds, fed by the cache, listeners and acknowledged writes.

import { applyStampedWrite } from '../../lib/stamps.js';
import { isWithinPath, splitDocumentPath } from './paths.js';
import { compareInQueryOrder, matchesQuery, serializeQuery } from './queries.js';
import { createSerialQueue } from './serialQueue.js';

const SAVE_DELAY_MS = 500;
const MAX_CACHED_QUERY_KEY_COUNT = 60;

const toStampedWrite = (document) => ({ fields: document, stamps: document.stamps ?? {} });

/** Returns true if `document` would be among `results`, were the device's copy of it current. */
function belongsInResults(document, query, results) {
  if (!matchesQuery(document, query)) return false;
  const isTruncated = results.length === query.limit;
  return !isTruncated || compareInQueryOrder(document, results.at(-1), query) < 0;
}

/** `onChange` is called with the path of each document that changes, and its new value or null. */
export function createReplica({ cache, onChange }) {
  const collections = new Map();
  const unsavedPaths = new Set();
  // A listener that started before a write was acknowledged can still deliver the older state.
  const unconfirmedSequences = new Map();
  const runInOrder = createSerialQueue();
  let sequence = 0;
  let saveTimer;
  let isClosed = false;

  async function readCachedRow(path, collection) {
    const row = await runInOrder(() => cache.readRow(path));
    collection.queryKeys = new Set(row.queryKeys);
    for (const document of row.documents) {
      collection.documents.set(document.id, document);
      onChange(`${path}/${document.id}`, document);
    }
  }

  /** Reads the collection's cached row once. Await it before changing the collection. */
  function loadCollection(path) {
    if (!collections.has(path)) {
      const collection = { documents: new Map(), queryKeys: new Set() };
      collection.loading = readCachedRow(path, collection);
      collections.set(path, collection);
    }
    return collections.get(path).loading;
  }

  async function writeUnsavedRows() {
    for (const path of [...unsavedPaths]) {
      unsavedPaths.delete(path);
      const { documents, queryKeys } = collections.get(path);
      await cache.writeRow(path, {
        documents: [...documents.values()],
        queryKeys: [...queryKeys].slice(-MAX_CACHED_QUERY_KEY_COUNT),
      });
    }
  }

  function saveChanges() {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    return runInOrder(writeUnsavedRows);
  }

  function markUnsaved(collectionPath) {
    if (isClosed) return;
    unsavedPaths.add(collectionPath);
    saveTimer ??= setTimeout(saveChanges, SAVE_DELAY_MS);
  }

  function getDocument(path) {
    const { collectionPath, id } = splitDocumentPath(path);
    return collections.get(collectionPath)?.documents.get(id) ?? null;
  }

  function setDocument(path, document) {
    if (document === getDocument(path)) return;
    const { collectionPath, id } = splitDocumentPath(path);
    const { documents } = collections.get(collectionPath);
    if (document) documents.set(id, document);
    else documents.delete(id);
    markUnsaved(collectionPath);
    onChange(path, document);
  }

  async function applyAcknowledgement(path, serverDocument) {
    await loadCollection(splitDocumentPath(path).collectionPath);
    const known = getDocument(path);
    const merged = known
      ? applyStampedWrite(known, toStampedWrite(serverDocument))
      : serverDocument;
    if (merged === known) return;
    sequence += 1;
    unconfirmedSequences.set(path, sequence);
    setDocument(path, merged);
  }

  /**
   * Stores the server's `results` for `query`, from a listener started at `startSequence`, and
   * drops the known documents that they show to be outdated, except where `isRetained(id)`.
   */
  function applyResults({ query, results, startSequence, isRetained }) {
    const isUnconfirmed = (path) => unconfirmedSequences.get(path) > startSequence;
    for (const result of results) {
      const path = `${query.path}/${result.id}`;
      const known = isUnconfirmed(path) ? getDocument(path) : null;
      const merged = known ? applyStampedWrite(result, toStampedWrite(known)) : result;
      if (merged === result) unconfirmedSequences.delete(path);
      setDocument(path, merged);
    }

    const resultIds = new Set(results.map((result) => result.id));
    for (const [id, document] of collections.get(query.path).documents) {
      const path = `${query.path}/${id}`;
      const isOutdated = !resultIds.has(id) && belongsInResults(document, query, results);
      if (isOutdated && !isUnconfirmed(path) && !isRetained(id)) setDocument(path, null);
    }
  }

  /** Records whether the device holds the complete results of `query`. */
  function setAnswered(query, isAnswered) {
    const { queryKeys } = collections.get(query.path);
    const queryKey = serializeQuery(query);
    const wasAnswered = queryKeys.delete(queryKey);
    if (isAnswered) queryKeys.add(queryKey);
    if (isAnswered !== wasAnswered) markUnsaved(query.path);
  }

  function canAnswer(query) {
    const { documents, queryKeys } = collections.get(query.path);
    return queryKeys.has(serializeQuery(query)) || documents.has(query.id);
  }

  /** Forgets the document or collection at `path` and everything under it. */
  async function purgePath(path) {
    const isPurged = (candidatePath) => isWithinPath(candidatePath, path);
    const isDocumentPath = path.split('/').length % 2 === 0;
    if (isDocumentPath) {
      await loadCollection(splitDocumentPath(path).collectionPath);
      setDocument(path, null);
    }
    for (const collectionPath of [...collections.keys()].filter(isPurged)) {
      const { documents, queryKeys } = collections.get(collectionPath);
      [...documents.keys()].forEach((id) => setDocument(`${collectionPath}/${id}`, null));
      queryKeys.clear();
      unsavedPaths.delete(collectionPath);
    }
    await runInOrder(() => cache.removeRows(isPurged));
  }

  async function close({ purgeCache }) {
    isClosed = true;
    if (purgeCache) unsavedPaths.clear();
    await saveChanges();
    if (purgeCache) await cache.removeRows(() => true);
  }

  return {
    applyAcknowledgement,
    applyResults,
    canAnswer,
    close,
    getDocument,
    loadCollection,
    purgePath,
    saveChanges,
    setAnswered,
    getSequence: () => sequence,
  };
}
