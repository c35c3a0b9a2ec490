// Stores synced documents on the device, one row per collection, with least-recently-used eviction.

import { FORMAT_VERSION } from '../../lib/formatVersion.js';

// AsyncStorage holds about 2 MB in a row and 5 to 6 MB in all. The remainder is for the outbox.
const MAX_ROW_LENGTH = 1_500_000;
const MAX_TOTAL_LENGTH = 3_000_000;
const TRUNCATED_ROW_DOCUMENT_COUNT = 200;
const EMPTY_ROW = { documents: [], answeredQueries: [] };

const getChangedAt = (document) => document.updatedAt ?? document.createdAt ?? 0;

function serializeRow({ documents, answeredQueries }) {
  const json = JSON.stringify({ formatVersion: FORMAT_VERSION, documents, answeredQueries });
  if (json.length <= MAX_ROW_LENGTH) return json;

  // A truncated row keeps the newest documents and no longer answers any query in full.
  const documentCount = Math.min(TRUNCATED_ROW_DOCUMENT_COUNT, Math.floor(documents.length / 2));
  const newestDocuments = [...documents]
    .sort((left, right) => getChangedAt(right) - getChangedAt(left))
    .slice(0, documentCount);
  return serializeRow({ documents: newestDocuments, answeredQueries: [] });
}

/** Rows for which `isPinned(collectionPath)` is true are evicted last. */
export function createDocumentCache({ storage, keyPrefix, isPinned }) {
  const indexKey = `${keyPrefix}index`;
  const rowKeyPrefix = `${keyPrefix}row:`;
  // Insertion order is the order of use, least recent first.
  const rowLengths = new Map();

  const findUnpinnedPath = () => [...rowLengths.keys()].find((path) => !isPinned(path));
  const getTotalLength = () => [...rowLengths.values()].reduce((sum, length) => sum + length, 0);

  function markRowUsed(path, length) {
    rowLengths.delete(path);
    rowLengths.set(path, length);
  }

  async function listStoredPaths() {
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(rowKeyPrefix))
      .map((key) => key.slice(rowKeyPrefix.length));
  }

  async function loadIndex() {
    // The index can lack rows that another tab wrote. They count as least recently used.
    (await listStoredPaths()).forEach((path) => markRowUsed(path, 0));
    const index = JSON.parse(await storage.getItem(indexKey)) ?? [];
    for (const [path, length] of index) {
      if (rowLengths.has(path)) markRowUsed(path, length);
    }
  }

  async function readRow(path) {
    try {
      const json = await storage.getItem(rowKeyPrefix + path);
      if (json === null) return EMPTY_ROW;
      markRowUsed(path, json.length);
      return JSON.parse(json);
    } catch (error) {
      // Android stores a row of more than 2 MB, and then throws on each read of it.
      console.warn(`Cache row "${path}" could not be read and is dropped:`, error);
      await removeRow(path);
      return EMPTY_ROW;
    }
  }

  async function removeRow(path) {
    rowLengths.delete(path);
    await storage.removeItem(rowKeyPrefix + path);
  }

  async function writeRow(path, row) {
    const json = serializeRow(row);
    rowLengths.delete(path);
    while (getTotalLength() + json.length > MAX_TOTAL_LENGTH && findUnpinnedPath()) {
      await removeRow(findUnpinnedPath());
    }
    markRowUsed(path, json.length);
    try {
      await storage.setItem(rowKeyPrefix + path, json);
      await storage.setItem(indexKey, JSON.stringify([...rowLengths]));
    } catch (error) {
      // The server has these documents. An outdated row would hide edits that have since synced.
      console.warn(`Cache row "${path}" could not be stored and is dropped:`, error);
      await removeRow(path);
    }
  }

  /** Evicts one row. Resolves to false when the cache is empty. */
  async function evictRow() {
    const path = findUnpinnedPath() ?? [...rowLengths.keys()].at(-1);
    if (path) await removeRow(path);
    return Boolean(path);
  }

  async function removeRows(predicate) {
    await Promise.all((await listStoredPaths()).filter(predicate).map(removeRow));
    await storage.removeItem(indexKey);
  }

  return { evictRow, loadIndex, readRow, removeRows, writeRow };
}
