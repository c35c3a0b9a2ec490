// Picks a price list from the device, and shares the products as one.

import { getToday } from '@lib/dates';
import { findFileProblem } from '@lib/files';
import { MAX_FILE_BYTES } from '@lib/limits';
import { pickDocuments } from '@utils/pickDocuments';
import { preloadModule } from '@utils/preloadModule';
import { readUriBytes } from '@utils/readUriBytes';
import { shareFile } from '@utils/shareFile';

const loadCodec = preloadModule(() => import('./priceListCodec'));

/** Resolves to { fileName, sheets, sheetIndex, layout }, to { problem }, or to null if cancelled. */
export async function pickPriceList() {
  // Android's providers report CSV under many MIME types, so no type is filtered out.
  const [asset] = await pickDocuments();
  if (!asset) return null;

  const { name, size, uri } = asset;
  if (size > MAX_FILE_BYTES) {
    return { problem: findFileProblem({ name, mimeType: '', sizeBytes: size }) };
  }
  const { openPriceList } = await loadCodec();
  return { ...(await openPriceList(await readUriBytes(uri), name)), fileName: name };
}

export async function exportProducts(products) {
  const { writePriceList } = await loadCodec();
  const name = `Products ${getToday()}.csv`;
  await shareFile({ contents: writePriceList(products), name, mimeType: 'text/csv' });
}
