// One product list, kept packed in a device file and updated with the server's changes.

import { FORMAT_VERSION } from '@lib/formatVersion';
import { packProduct, toProduct, unpackProduct, upsertProducts } from '@lib/library/productList';
import { CACHE_DIRECTORY, readDeviceFileText, writeDeviceFile } from '@services/deviceFiles';
import { createSerialQueue } from '@services/sync';

import { fetchProductPage } from './productRemote';

// Concurrent writes can become visible in another order than that of their `updatedAt`.
const CURSOR_OVERLAP_MS = 2000;

/**
 * `source` is { userId, origin, where, cacheKey }. A file saved under another `cacheKey` is
 * ignored, so the list is fetched whole. `onChange` receives { products } or { isLoading }.
 */
export function createProductCache({ userId, origin, where, cacheKey }, onChange) {
  const filePath = `${CACHE_DIRECTORY}/products-${origin}.json`;
  const runInOrder = createSerialQueue();
  let products = [];
  // The list has every change whose `updatedAt` is at most this instant.
  let cursor = 0;
  let isClosed = false;

  function publishState(state) {
    if (!isClosed) onChange(state);
  }

  async function readFile() {
    try {
      const file = JSON.parse(await readDeviceFileText(userId, filePath));
      if (file?.cacheKey !== cacheKey || file.formatVersion !== FORMAT_VERSION) return;
      products = file.rows.map((row) => unpackProduct(row, origin));
      cursor = file.cursor;
    } catch (error) {
      console.warn(`Reading ${filePath} failed; the list is fetched again:`, error);
    } finally {
      publishState({ products, isLoading: false });
    }
  }

  async function writeFile() {
    const file = {
      formatVersion: FORMAT_VERSION,
      cacheKey,
      cursor,
      rows: products.map(packProduct),
    };
    try {
      await writeDeviceFile(userId, filePath, JSON.stringify(file));
    } catch (error) {
      console.warn(`Writing ${filePath} failed; it is retried after the next change:`, error);
    }
  }

  // The team's query also returns the user's own shared products, which the other list holds.
  function decodeProduct(document) {
    const isInOtherList = origin === 'team' && document.ownerId === userId;
    return toProduct(isInOtherList ? { ...document, deleted: true } : document, origin);
  }

  function applyDocuments(documents) {
    if (documents.length === 0) return;
    products = upsertProducts(products, documents.map(decodeProduct));
    publishState({ products });
  }

  /** Resolves to the current products. `onPage` receives the document count of each page. */
  async function fetchChanges(onPage) {
    const initialCursor = cursor;
    const updatedAfter = Math.max(0, cursor - CURSOR_OVERLAP_MS);
    let pageToken = null;
    let newestUpdatedAt = cursor;
    publishState({ isLoading: true });
    try {
      do {
        const page = await fetchProductPage({ where, updatedAfter, pageToken });
        applyDocuments(page.documents);
        onPage?.(page.documents.length);
        pageToken = page.nextPageToken;
        newestUpdatedAt = page.documents.at(-1)?.updatedAt ?? newestUpdatedAt;
        // The next page can start with further documents of the same instant.
        cursor = Math.max(cursor, pageToken ? newestUpdatedAt - 1 : newestUpdatedAt);
      } while (pageToken && !isClosed);
      return products;
    } finally {
      if (cursor !== initialCursor && !isClosed) await writeFile();
      publishState({ isLoading: false });
    }
  }

  runInOrder(readFile);

  return {
    /**
     * Fetches the server's changes, unless the list has those up to the instant `updatedAt`.
     * A list that is not on the device yet is fetched only with `isDownloadRequested`.
     */
    refreshThrough(updatedAt, { isDownloadRequested }) {
      const shouldFetch = () => updatedAt > cursor && (cursor > 0 || isDownloadRequested);
      return runInOrder(() => shouldFetch() && fetchChanges());
    },
    /** Runs `task(fetchChanges)`. Other refreshes wait until it has settled. */
    runExclusively: (task) => runInOrder(() => task(fetchChanges)),
    close() {
      isClosed = true;
    },
  };
}
