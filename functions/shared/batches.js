// Updates or deletes more documents than one transaction should hold.

import { splitIntoChunks } from '../../lib/collections.js';
import { encodeFields } from '../../lib/documentCodec.js';
import { getDatabase } from './admin.js';

const BATCH_SIZE = 500;

async function writeInBatches(documents, addWrite) {
  const database = getDatabase();
  for (const chunk of splitIntoChunks(documents, BATCH_SIZE)) {
    const batch = database.batch();
    chunk.forEach((document) => addWrite(batch, database.doc(document.path), document));
    await batch.commit();
  }
}

/** Updates each of `documents`, by its `path`, with the fields from `getFields(document)`. */
export function updateInBatches(documents, getFields) {
  return writeInBatches(documents, (batch, reference, document) =>
    batch.update(reference, encodeFields(getFields(document))),
  );
}

/** Removes each of `documents`, by its `path`, in order and leaving no tombstone. */
export function deleteInBatches(documents) {
  return writeInBatches(documents, (batch, reference) => batch.delete(reference));
}
