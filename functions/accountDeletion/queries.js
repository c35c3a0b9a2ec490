// Finds the documents that an account's deletion affects.

import { getDatabase } from '../shared/admin.js';
import { readCollection } from '../shared/documents.js';

export function readByField(path, field, value) {
  return readCollection({ path, where: [[field, '==', value]] });
}

// Clients choose ids, so another user's document of another kind can have the same `targetId`.
export async function readInvites(kind, targetId) {
  const invites = await readByField('invites', 'targetId', targetId);
  return invites.filter((invite) => invite.kind === kind);
}

/** Resolves to the documents of every subcollection of the document at `path`. */
export async function readChildren(path) {
  const collections = await getDatabase().doc(path).listCollections();
  const readDocuments = (collection) => readCollection({ path: collection.path });
  return (await Promise.all(collections.map(readDocuments))).flat();
}
