// Updates server-written fields in more documents than one transaction should hold.

import { encodeFields } from '../../lib/documentCodec.js';
import { getDatabase } from '../shared/admin.js';

const BATCH_SIZE = 500;

/** Updates each of `documents`, by its `path`, with the fields from `getFields(document)`. */
export async function updateInBatches(documents, getFields) {
  const database = getDatabase();
  for (let startIndex = 0; startIndex < documents.length; startIndex += BATCH_SIZE) {
    const batch = database.batch();
    for (const document of documents.slice(startIndex, startIndex + BATCH_SIZE)) {
      batch.update(database.doc(document.path), encodeFields(getFields(document)));
    }
    await batch.commit();
  }
}
