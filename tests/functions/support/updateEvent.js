// Builds the event that Firestore would pass to an onDocumentUpdated handler.

import { getDatabase } from '../../../functions/shared/admin.js';

/** Writes `fields` to the document at `path`, and resolves to the event for that write. */
export async function createUpdateEvent(path, fields) {
  const reference = getDatabase().doc(path);
  const before = await reference.get();
  await reference.update(fields);
  return { data: { before, after: await reference.get() } };
}
