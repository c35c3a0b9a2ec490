// Removes the stored files of deleted documents and replaced bids, unless a document still uses them.
//
// Storage keys are queued before their documents are deleted, so an interrupted run loses none.

import { randomUUID } from 'node:crypto';

import { splitIntoChunks } from '../../lib/collections.js';
import { getUserPath } from '../../lib/documentPaths.js';
import { getDatabase } from './admin.js';
import { readCollection, writeDocument } from './documents.js';

// Firestore's limit on the operands of one filter.
const MAX_OPERAND_COUNT = 30;

// Teammates share a logo and pages, and a client can write any storage key into its own documents.
const REFERENCE_QUERIES = [
  { path: 'companies', field: 'logo.storageKey' },
  { path: 'customPages', field: 'file.storageKey' },
  { collectionGroup: 'attachments', field: 'file.storageKey' },
  { collectionGroup: 'messages', field: 'attachment.storageKey' },
  { collectionGroup: 'assignments', field: 'bid.file.storageKey' },
  { collectionGroup: 'versions', field: 'mediaKeys', operator: 'array-contains-any' },
];

const getQueuePath = (userId) => `${getUserPath(userId)}/mediaRemovals`;

function listStorageKeys({ logo, file, attachment, bid, retainedBids = {}, mediaKeys = [] }) {
  const bidFiles = [bid, ...Object.values(retainedBids)].map((submission) => submission?.file);
  const fileKeys = [logo, file, attachment, ...bidFiles].map((fileRef) => fileRef?.storageKey);
  return [...fileKeys, ...mediaKeys].filter(Boolean);
}

/** Adds the files of `documents` to the queue of `userId`. `writer` is a transaction or a batch. */
export function queueMediaRemoval(writer, documents, userId) {
  const allKeys = [...new Set(documents.flatMap(listStorageKeys))];
  for (const storageKeys of splitIntoChunks(allKeys, MAX_OPERAND_COUNT)) {
    writeDocument(writer, `${getQueuePath(userId)}/${randomUUID()}`, { storageKeys });
  }
}

async function listUsedKeys(storageKeys) {
  const readReferences = ({ field, operator = 'in', ...source }) =>
    readCollection({ ...source, where: [[field, operator, storageKeys]] });
  const documents = await Promise.all(REFERENCE_QUERIES.map(readReferences));
  return documents.flat().flatMap(listStorageKeys);
}

/** Does nothing in a build without Media. */
export async function removeQueuedMedia({ media }, userId) {
  if (!media) return;
  for (const { path, storageKeys } of await readCollection({ path: getQueuePath(userId) })) {
    const usedKeys = await listUsedKeys(storageKeys);
    const unusedKeys = storageKeys.filter((storageKey) => !usedKeys.includes(storageKey));
    await Promise.all(unusedKeys.map((storageKey) => media.remove(storageKey)));
    await getDatabase().doc(path).delete();
  }
}
