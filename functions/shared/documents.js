// Firestore reads and writes by path, with instants as epoch milliseconds.

import { decodeSnapshot, encodeFields } from '../../lib/documentCodec.js';
import { FORMAT_VERSION } from '../../lib/formatVersion.js';
import {
  applyStampedWrite,
  computeStampedUpdate,
  createStamp,
  findNewestStamp,
  stampFields,
} from '../../lib/stamps.js';
import { getDatabase } from './admin.js';

const SERVER_WRITER_ID = 'server';

function buildQuery({ path, collectionGroup, where = [], orderBy, startAfterPath, limit }) {
  const database = getDatabase();
  let query = path ? database.collection(path) : database.collectionGroup(collectionGroup);
  for (const [field, operator, operand] of where) {
    query = query.where(field, operator, encodeFields({ [field]: operand })[field]);
  }
  if (orderBy) query = query.orderBy(...orderBy);
  if (startAfterPath) query = query.orderBy('__name__').startAfter(database.doc(startAfterPath));
  return limit ? query.limit(limit) : query;
}

function getSnapshot(source, transaction) {
  return transaction ? transaction.get(source) : source.get();
}

/** Runs `operation(transaction)`. It may run more than once, and must read before it writes. */
export function runTransaction(operation) {
  return getDatabase().runTransaction(operation);
}

/** Resolves to the document at `path` with its `id`, even if it is a tombstone, or to null. */
export async function readDocument(path, transaction) {
  return decodeSnapshot(await getSnapshot(getDatabase().doc(path), transaction));
}

/**
 * Resolves to the documents, tombstones included, that match `query`, each with its `id` and `path`.
 * `query` is { path or collectionGroup, where: [[field, operator, operand]], orderBy, limit }.
 * Without `orderBy`, `startAfterPath` continues after the document at that path.
 */
export async function readCollection(query, transaction) {
  const { docs } = await getSnapshot(buildQuery(query), transaction);
  return docs.map((snapshot) => ({ ...decodeSnapshot(snapshot), path: snapshot.ref.path }));
}

/** Creates or updates a document that only the server writes. Each of `fields` is replaced whole. */
export function writeDocument(transaction, path, fields) {
  const data = encodeFields({ ...fields, formatVersion: FORMAT_VERSION });
  transaction.set(getDatabase().doc(path), data, { mergeFields: Object.keys(data) });
}

/**
 * Writes `fields`, with stamps, to a document that clients also write. `current` is that document
 * as read in `transaction`, or null to create it.
 */
export function writeStampedDocument(transaction, path, current, fields) {
  const newestStamp = findNewestStamp(Object.values(current?.stamps ?? {}));
  const stamp = createStamp({ now: Date.now(), newestStamp, writerId: SERVER_WRITER_ID });
  const write = stampFields(fields, stamp);
  const reference = getDatabase().doc(path);
  if (current) transaction.update(reference, encodeFields(computeStampedUpdate(current, write)));
  else transaction.create(reference, encodeFields(applyStampedWrite(null, write)));
}

/** Removes the document at `path`, leaving no tombstone. */
export function deleteDocument(transaction, path) {
  transaction.delete(getDatabase().doc(path));
}
