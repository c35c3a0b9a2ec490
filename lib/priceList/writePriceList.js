// Writes products as CSV that a spreadsheet opens as text and that imports back unchanged.

import Papa from 'papaparse';

import { ESCAPED_TEXT_PATTERN, EXPORT_HEADINGS } from './cells.js';

// Without a byte-order mark, Excel reads UTF-8 as Windows-1252.
const BYTE_ORDER_MARK = '\ufeff';

const escapeText = (text) => (ESCAPED_TEXT_PATTERN.test(text) ? `'${text}` : text);

export function writePriceList(products) {
  const rows = products.map(({ name, sku, unit, unitPrice }) => [
    ...[name, sku, unit].map(escapeText),
    unitPrice,
  ]);
  return `${BYTE_ORDER_MARK}${Papa.unparse([EXPORT_HEADINGS, ...rows], { quotes: true })}\r\n`;
}
