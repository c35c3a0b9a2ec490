// Exports the user's data as one file, and deletes their account.

import { EXPORTED_COLLECTIONS } from '@lib/accountExport';
import { getToday } from '@lib/dates';
import { encodeFields } from '@lib/documentCodec';
import { FORMAT_VERSION } from '@lib/formatVersion';
import { callFunction } from '@services/firebase';
import { shareFile } from '@utils/shareFile';

import { signOutUser } from './sessionService';

const EXPORT_PAGE_TIMEOUT_MS = 120_000;
const DELETION_TIMEOUT_MS = 550_000;

async function fetchAllPages(collection) {
  const pages = [];
  let cursor = null;
  do {
    const options = { timeoutMs: EXPORT_PAGE_TIMEOUT_MS };
    const page = await callFunction('exportAccountData', { collection, cursor }, options);
    pages.push(page.documents);
    cursor = page.nextCursor;
  } while (cursor);
  return pages.flat();
}

/** `onProgress` is called with a fraction from 0 to 1. */
export async function exportAccountData(onProgress) {
  const data = { formatVersion: FORMAT_VERSION, exportedAt: Date.now() };
  for (const [index, collection] of EXPORTED_COLLECTIONS.entries()) {
    onProgress(index / EXPORTED_COLLECTIONS.length);
    data[collection] = await fetchAllPages(collection);
  }
  await shareFile({
    // Encoded instants are Dates, which are serialized as ISO 8601.
    contents: JSON.stringify(encodeFields(data), null, 2),
    name: `Miterline data ${getToday()}.json`,
    mimeType: 'application/json',
  });
}

export async function deleteAccount({ email }) {
  await callFunction('deleteAccount', { email }, { timeoutMs: DELETION_TIMEOUT_MS });
  await signOutUser({ purgeOutbox: true });
}
