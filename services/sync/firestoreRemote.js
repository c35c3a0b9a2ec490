// The server side of sync: stamped writes in Firestore transactions, and query listeners.

import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  limit,
  onSnapshot,
  orderBy,
  query as createFirestoreQuery,
  runTransaction,
  serverTimestamp,
  where,
} from 'firebase/firestore';

import { decodeSnapshot, encodeFields } from '../../lib/documentCodec.js';
import { getUserPath } from '../../lib/documentPaths.js';
import { applyStampedWrite, computeStampedUpdate } from '../../lib/stamps.js';

// The device's clock can be wrong, and the user can change company while a create is queued.
const SERVER_TIME_FIELDS = ['createdAt', 'updatedAt'];
const COMPANY_FIELDS = ['companyId', 'ownerCompanyId'];
// When two tabs race to create a document, the rules judge the second create as an update, so a
// denial is final only when it is repeated.
const CONTENTION_CODES = ['aborted', 'already-exists', 'failed-precondition', 'permission-denied'];

function replaceFields(fields, names, value) {
  const replacements = names.filter((name) => name in fields).map((name) => [name, value]);
  return { ...fields, ...Object.fromEntries(replacements) };
}

function encodeWithServerTime(fields) {
  return replaceFields(encodeFields(fields), SERVER_TIME_FIELDS, serverTimestamp());
}

export function buildFirestoreQuery(database, query) {
  const constraints = (query.where ?? []).map(([field, operator, operand]) =>
    where(field, operator, encodeFields({ [field]: operand })[field]),
  );
  if (query.orderBy) constraints.push(orderBy(...query.orderBy));
  if (query.limit) constraints.push(limit(query.limit));
  return createFirestoreQuery(collection(database, query.path), ...constraints);
}

export function createFirestoreRemote({ database, userId, getCompanyId }) {
  async function fillCompanyId(document) {
    if (!COMPANY_FIELDS.some((name) => name in document)) return document;
    return replaceFields(document, COMPANY_FIELDS, await getCompanyId());
  }

  function runWriteTransaction(reference, write) {
    const mergeWrite = async (transaction) => {
      const current = decodeSnapshot(await transaction.get(reference));
      if (!current) {
        const created = await fillCompanyId(applyStampedWrite(null, write));
        transaction.set(reference, encodeWithServerTime(created));
        return { ...created, id: reference.id };
      }
      const update = computeStampedUpdate(current, write);
      if (update) transaction.update(reference, encodeWithServerTime(update));
      return { ...current, ...update };
    };
    // The outbox has its own backoff, so the SDK's is turned off.
    return runTransaction(database, mergeWrite, { maxAttempts: 1 });
  }

  /** Merges the stamped `write` into the document at `path`. Resolves to the merged document. */
  async function commitWrite(path, write) {
    const reference = doc(database, path);
    try {
      return await runWriteTransaction(reference, write);
    } catch (error) {
      if (!CONTENTION_CODES.includes(error.code)) throw error;
      return runWriteTransaction(reference, write);
    }
  }

  // Offline, the SDK emits empty snapshots from its own cache, which must not replace ours. Without
  // metadata changes, the server's confirmation of an empty result would never be delivered.
  function listenToQuery(query, { onResults, onError }) {
    const options = { includeMetadataChanges: true };
    if (query.id) {
      const handleDocument = (snapshot) => {
        if (snapshot.metadata.fromCache) return;
        onResults(snapshot.exists() ? [decodeSnapshot(snapshot)] : []);
      };
      return onSnapshot(doc(database, query.path, query.id), options, handleDocument, onError);
    }

    const documentsById = new Map();
    const handleResults = (snapshot) => {
      for (const change of snapshot.docChanges(options)) {
        if (change.type === 'removed') documentsById.delete(change.doc.id);
        else documentsById.set(change.doc.id, decodeSnapshot(change.doc));
      }
      if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
      onResults(snapshot.docs.map(({ id }) => documentsById.get(id)));
    };
    return onSnapshot(buildFirestoreQuery(database, query), options, handleResults, onError);
  }

  // A count is one request that is billed as one read, and does not use the listeners' stream.
  function probeServer() {
    const query = { path: `${getUserPath(userId)}/state`, limit: 1 };
    return getCountFromServer(buildFirestoreQuery(database, query));
  }

  /** Opens a new stream, on which each listener resumes from its last snapshot. */
  async function restartListeners() {
    await disableNetwork(database);
    await enableNetwork(database);
  }

  return { commitWrite, listenToQuery, probeServer, restartListeners };
}
