// Stores and reads files through the Media interface.

import * as logger from 'firebase-functions/logger';

import { PDF_MIME_TYPE } from '../../lib/sending/proposalMail.js';

/** Resolves to the storage key, or to null in a build without Media. */
export async function storePdf({ media }, { bytes, name }) {
  return media ? media.upload({ bytes, name, mimeType: PDF_MIME_TYPE }, 'proposal') : null;
}

export async function readStoredFile({ media }, storageKey) {
  const response = await fetch(await media.getUrl(storageKey));
  if (!response.ok) throw new Error(`Reading ${storageKey} returned HTTP ${response.status}.`);
  return Buffer.from(await response.arrayBuffer());
}

/** Removes an unused file. A failure is logged, so that it cannot mask the caller's own error. */
export async function removeStoredFile({ media }, storageKey) {
  try {
    await media.remove(storageKey);
  } catch (error) {
    logger.warn(`Removal of the unused file ${storageKey} failed.`, error);
  }
}
