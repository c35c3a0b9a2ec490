// Reads delimited text into rows of cells.

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import chardet from 'chardet';
import Papa from 'papaparse';

import { cleanCellText } from './cells.js';
import { findBestTableIndex } from './columns.js';

// The empty delimiter is Papa's own guess, which a title above the header can mislead.
const DELIMITERS = ['', ',', ';', '\t', '|'];
const SAMPLE_LENGTH = 16 * 1024;

function guessDelimiter(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const tables = DELIMITERS.map((delimiter) => Papa.parse(sample, { delimiter }).data);
  return DELIMITERS[findBestTableIndex(tables)];
}

// Papa recovers from an unescaped inch mark, unless the cell then runs on into the next rows.
function findUnclosedQuote({ data, errors }) {
  return errors.find(
    ({ code, row }) =>
      code === 'MissingQuotes' ||
      (code === 'InvalidQuotes' && data[row].some((cell) => cell.includes('\n'))),
  );
}

/** Returns { sheets } or { problem }. */
export function readCsvSheet(bytes, fileName) {
  let decodedText;
  try {
    decodedText = legacyHookDecode(bytes, chardet.detect(bytes));
  } catch {
    return { problem: `The text in “${fileName}” can’t be read. Save it as .xlsx or “CSV UTF-8”.` };
  }
  const text = decodedText.normalize('NFC').replace(/\r\n?/g, '\n');
  if (text.includes('\0') || /^\s*(%PDF|<[!?a-z])/i.test(text)) {
    return { problem: `“${fileName}” isn’t a CSV or .xlsx file. Save it as one and try again.` };
  }

  const result = Papa.parse(text, { delimiter: guessDelimiter(text), newline: '\n' });
  const quoteError = findUnclosedQuote(result);
  if (quoteError) {
    return {
      problem: `Row ${quoteError.row + 1} of “${fileName}” has a quotation mark that is never closed. Fix that row, or download the file again.`,
    };
  }
  return { sheets: [{ name: fileName, rows: result.data.map((row) => row.map(cleanCellText)) }] };
}
