// Reads a price list file into sheets.
//
// A sheet is { name, rows }. A cell is trimmed text or, in a workbook, also a number or a Date.

import { findFileProblem } from '../files.js';
import { readCsvSheet } from './csvSheet.js';
import { readXlsxSheets } from './xlsxSheets.js';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// Both an .xls file and an encrypted .xlsx file are OLE compound files.
const OLE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

const hasSignature = (bytes, signature) => signature.every((byte, index) => bytes[index] === byte);

/** Resolves to { sheets } or { problem }. The content decides the format, not the extension. */
export async function readSheets(bytes, fileName) {
  const problem = findFileProblem({ name: fileName, mimeType: '', sizeBytes: bytes.length });
  if (problem) return { problem };
  if (hasSignature(bytes, OLE_SIGNATURE)) {
    return {
      problem: `“${fileName}” is an old .xls file or is locked with a password. Save it as .xlsx or CSV, without a password.`,
    };
  }
  return hasSignature(bytes, ZIP_SIGNATURE)
    ? readXlsxSheets(bytes, fileName)
    : readCsvSheet(bytes, fileName);
}
