// Reads and writes products in bulk, directly in Firestore, so that they stay out of AsyncStorage.

import {
  doc,
  getDocsFromServer,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
} from 'firebase/firestore';

import { decodeSnapshot } from '@lib/documentCodec';
import { FORMAT_VERSION } from '@lib/formatVersion';
import { stampFields } from '@lib/stamps';
import { getDatabase } from '@services/firebase';
import { attemptOperation, buildFirestoreQuery, RefusalError } from '@services/sync';

const PAGE_SIZE = 500;
const COMMIT_TIMEOUT_MS = 60_000;

/**
 * Resolves to { documents, nextPageToken } for the products that match `where` and were updated
 * after `updatedAfter`, oldest first. `nextPageToken` is null on the last page.
 */
export async function fetchProductPage({ where, updatedAfter, pageToken }) {
  const firstPageQuery = buildFirestoreQuery(getDatabase(), {
    path: 'products',
    where: [...where, ['updatedAt', '>', updatedAfter]],
    orderBy: ['updatedAt', 'asc'],
    limit: PAGE_SIZE,
  });
  const { docs } = await getDocsFromServer(
    pageToken ? query(firstPageQuery, startAfter(pageToken)) : firstPageQuery,
  );
  return {
    documents: docs.map(decodeSnapshot),
    nextPageToken: docs.length === PAGE_SIZE ? docs.at(-1) : null,
  };
}

/** Atomically merges `writes`, each { id, fields }, with `stamp` on every field. */
export async function commitProductWrites(writes, stamp) {
  const database = getDatabase();
  async function addWrites(transaction) {
    for (const write of writes) {
      const { fields, stamps } = stampFields(
        { ...write.fields, updatedAt: serverTimestamp() },
        stamp,
      );
      const document = { ...fields, stamps, formatVersion: FORMAT_VERSION };
      transaction.set(doc(database, 'products', write.id), document, { merge: true });
    }
  }

  // Offline, a transaction fails, whereas a WriteBatch stays queued and could commit after a retry.
  const commitWrites = () => runTransaction(database, addWrites, { maxAttempts: 1 });
  const { status, failure } = await attemptOperation(commitWrites, COMMIT_TIMEOUT_MS);
  if (status === 'failed') throw new RefusalError(failure.message);
  if (status === 'interrupted') throw new RefusalError('The connection was lost.');
}
