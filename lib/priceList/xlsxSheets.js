// Reads an .xlsx workbook into rows of cells.

import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { BYTES_PER_MEGABYTE } from '../limits.js';
import { cleanCellText } from './cells.js';
import { preserveCellText } from './xlsxTextCells.js';

const MAX_INFLATED_BYTES = 100 * BYTES_PER_MEGABYTE;

const isXmlEntry = ({ name }) => /\.(xml|rels)$/.test(name);

function measureInflatedBytes(bytes) {
  let byteCount = 0;
  unzipSync(bytes, {
    filter(entry) {
      if (isXmlEntry(entry)) byteCount += entry.originalSize;
      return false;
    },
  });
  return byteCount;
}

function repackWorkbook(bytes) {
  const entries = preserveCellText(unzipSync(bytes, { filter: isXmlEntry }));
  // read-excel-file inflates an entry over 512 KB in a Worker, which Hermes does not have.
  return zipSync(entries, { level: 0 });
}

function cleanCell(cell) {
  return typeof cell === 'number' || cell instanceof Date
    ? cell
    : cleanCellText(String(cell ?? ''));
}

/** Resolves to { sheets } or { problem }. */
export async function readXlsxSheets(bytes, fileName) {
  try {
    if (measureInflatedBytes(bytes) > MAX_INFLATED_BYTES) {
      return { problem: `“${fileName}” is too large to open. Save only its price sheet as CSV.` };
    }
    const sheets = await readXlsxFile(repackWorkbook(bytes));
    return {
      sheets: sheets.map(({ sheet, data }) => ({
        name: sheet,
        rows: data.map((row) => row.map(cleanCell)),
      })),
    };
  } catch {
    return {
      problem: `“${fileName}” is damaged or isn’t an Excel workbook. Save it again as .xlsx or CSV.`,
    };
  }
}
