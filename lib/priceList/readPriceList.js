// Reads a supplier's CSV or .xlsx price list. It imports the parsers, so the app loads it lazily.

import { findBestTableIndex, guessLayout } from './columns.js';
import { createFileProblem, extractProducts } from './products.js';
import { readSheets } from './sheets.js';

/** Resolves to { sheets, sheetIndex, layout }, with the guessed sheet and columns, or { problem }. */
export async function openPriceList(bytes, fileName) {
  const { sheets, problem } = await readSheets(new Uint8Array(bytes), fileName);
  if (problem) return { problem };
  const sheetIndex = findBestTableIndex(sheets.map(({ rows }) => rows));
  return { sheets, sheetIndex, layout: guessLayout(sheets[sheetIndex].rows) };
}

/** Resolves to { products, problems }. An unreadable file gives no products and one problem. */
export async function readPriceList(bytes, fileName) {
  const { sheets, sheetIndex, layout, problem } = await openPriceList(bytes, fileName);
  return problem ? createFileProblem(problem) : extractProducts(sheets[sheetIndex].rows, layout);
}
