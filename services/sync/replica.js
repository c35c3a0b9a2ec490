// The device's copy of what the server holds, fed by the cache, listeners and acknowledged writes.
//
// A collection's `answeredQueries` maps each query whose complete results the device holds to the
// revision at which it was prefetched, or to null.

import { dequal } from 'dequal';

import { collectIds } from '../../lib/collections.js';
import { applyStampedWrite } from '../../lib/stamps.js';
import { getRootPath, isWithinPath, splitDocumentPath } from './paths.js';
import { compareInQueryOrder, matchesQuery, serializeQuery } from './queries.js';
import { createSerialQueue } from './serialQueue.js';

const SAVE_DELAY_MS = 500;
const MAX_CACHED_QUERY_COUNT = 60;

const toStampedWrite = (document) => ({ fields: document, stamps: document.stamps ?? {} });

/** Returns true if `document` would be among `results`, were the device's copy of it current. */
function belongsInResults(document, query, results) {
  if (!matchesQuery(document, query)) return false;
  const isTruncated = results.length === query.limit;
  return !isTruncated || compareInQueryOrder(document, results.at(-1), query) < 0;
}

/** `onChange` is called with the path of each document that changes, and its new value or null. */
export function createReplica({ cache, hasUnsyncedEdits, onChange }) {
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
    collection.answeredQueries = new Map(row.answeredQueries);
    for (const document of row.documents) {
      collection.documents.set(document.id, document);
      onChange(`${path}/${document.id}`, document);
    }
  }

  /** Reads the collection's cached row once. Await it before changing the collection. */
  function loadCollection(path) {
    if (!collections.has(path)) {
      const collection = { documents: new Map(), answeredQueries: new Map() };
      collection.loading = readCachedRow(path, collection);
      collections.set(path, collection);
    }
    return collections.get(path).loading;
  }

  async function writeUnsavedRows() {
    for (const path of [...unsavedPaths]) {
      unsavedPaths.delete(path);
      const { documents, answeredQueries } = collections.get(path);
      await cache.writeRow(path, {
        documents: [...documents.values()],
        answeredQueries: [...answeredQueries].slice(-MAX_CACHED_QUERY_COUNT),
      });
    }
  }

  function saveChanges() {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    return runInOrder(writeUnsavedRows);
  }

  function markCollectionUnsaved(collectionPath) {
    if (isClosed) return;
    unsavedPaths.add(collectionPath);
    saveTimer ??= setTimeout(saveChanges, SAVE_DELAY_MS);
  }

  function getDocument(path) {
    const { collectionPath, id } = splitDocumentPath(path);
    return collections.get(collectionPath)?.documents.get(id) ?? null;
  }

  function setDocument(path, document) {
    const known = getDocument(path);
    if (document === known) return;
    const { collectionPath, id } = splitDocumentPath(path);
    const { documents } = collections.get(collectionPath);
    if (document) documents.set(id, document);
    else documents.delete(id);
    // A listener repeats each acknowledged write, which must not store the whole row again.
    if (dequal(document, known)) return;
    markCollectionUnsaved(collectionPath);
    onChange(path, document);
  }

  async function applyAcknowledgement(path, serverDocument) {
    await loadCollection(splitDocumentPath(path).collectionPath);
    const known = getDocument(path);
    const merged =
      known && !known.isDetached
        ? applyStampedWrite(known, toStampedWrite(serverDocument))
        : serverDocument;
    if (merged === known) return;
    sequence += 1;
    unconfirmedSequences.set(path, sequence);
    setDocument(path, merged);
  }

  /** Applies the acknowledgements of writes to `paths` that another tab stored in the cache. */
  async function reloadDocuments(paths) {
    const collectionPaths = new Set(paths.map((path) => splitDocumentPath(path).collectionPath));
    for (const collectionPath of collectionPaths) {
      const { documents } = await runInOrder(() => cache.readRow(collectionPath));
      for (const document of documents) {
        const path = `${collectionPath}/${document.id}`;
        if (paths.includes(path)) await applyAcknowledgement(path, document);
      }
    }
  }

  // If the document has a new owner, the user's edits can be saved only as a copy of the whole.
  function dropDocument(path, document) {
    if (!hasUnsyncedEdits(getRootPath(path))) setDocument(path, null);
    else if (!document.isDetached) setDocument(path, { ...document, isDetached: true });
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

    const resultIds = collectIds(results);
    for (const [id, document] of collections.get(query.path).documents) {
      const path = `${query.path}/${id}`;
      const isOutdated = !resultIds.has(id) && belongsInResults(document, query, results);
      if (isOutdated && !isUnconfirmed(path) && !isRetained(id)) dropDocument(path, document);
    }
  }

  function getRevision(query) {
    return collections.get(query.path).answeredQueries.get(serializeQuery(query)) ?? null;
  }

  function setRevision(query, revision) {
    const { answeredQueries } = collections.get(query.path);
    const queryKey = serializeQuery(query);
    if (!answeredQueries.has(queryKey)) return;
    answeredQueries.set(queryKey, revision);
    markCollectionUnsaved(query.path);
  }

  /** Records whether the device holds the complete results of `query`. */
  function setQueryAnswered(query, isAnswered) {
    const { answeredQueries } = collections.get(query.path);
    const queryKey = serializeQuery(query);
    const revision = getRevision(query);
    const wasAnswered = answeredQueries.delete(queryKey);
    if (isAnswered) answeredQueries.set(queryKey, revision);
    if (isAnswered !== wasAnswered) markCollectionUnsaved(query.path);
  }

  function canAnswer(query) {
    const { documents, answeredQueries } = collections.get(query.path);
    const hasDocument = documents.has(query.id) && !documents.get(query.id).isDetached;
    return hasDocument || answeredQueries.has(serializeQuery(query));
  }

  /** Removes the document or collection at `path` and everything under it. */
  async function purgePath(path) {
    const isPurged = (candidatePath) => isWithinPath(candidatePath, path);
    const isDocumentPath = path.split('/').length % 2 === 0;
    if (isDocumentPath) {
      await loadCollection(splitDocumentPath(path).collectionPath);
      setDocument(path, null);
    }
    for (const collectionPath of [...collections.keys()].filter(isPurged)) {
      const { documents, answeredQueries } = collections.get(collectionPath);
      [...documents.keys()].forEach((id) => setDocument(`${collectionPath}/${id}`, null));
      answeredQueries.clear();
      unsavedPaths.delete(collectionPath);
    }
    await runInOrder(() => cache.removeRows(isPurged));
  }

  async function closeReplica({ purgeCache }) {
    isClosed = true;
    if (purgeCache) unsavedPaths.clear();
    await saveChanges();
    if (purgeCache) await cache.removeRows(() => true);
  }

  return {
    applyAcknowledgement,
    applyResults,
    canAnswer,
    closeReplica,
    getDocument,
    getRevision,
    loadCollection,
    purgePath,
    reloadDocuments,
    saveChanges,
    setQueryAnswered,
    setRevision,
    getSequence: () => sequence,
    markAllUnsaved: () => [...collections.keys()].forEach(markCollectionUnsaved),
  };
}
