// Turns the rows of a price list into products, and reports each row that it leaves out.
//
// A problem is { rowNumber, message }. `rowNumber` is null when it concerns the whole file.

import { dequal } from 'dequal';

import { toSearchText } from '../library/search.js';
import { MAX_NAME_LENGTH, MAX_PRICE_LIST_ROW_COUNT } from '../limits.js';
import { EXPORT_HEADINGS } from './cells.js';
import { FIELD_LABELS } from './columns.js';
import { detectDecimalSeparator, readPriceCell } from './prices.js';

const FIELDS = Object.keys(FIELD_LABELS);
const TOTAL_PATTERN = /^(grand |sub-?)?totals?:?$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const ERROR_VALUE_PATTERN = /^#(N\/A|NAME\?|DIV\/0!|[A-Z]+!)$/;
// readPriceCell reports an error value in the price.
const TEXT_FIELDS = ['name', 'sku', 'unit'];

export function createFileProblem(message) {
  return { products: [], problems: [{ rowNumber: null, message }] };
}

function isTotalRow(row, cells) {
  const firstCell = row.find((cell) => cell !== '');
  return TOTAL_PATTERN.test(firstCell) && !(cells.name && cells.sku) && !cells.unit;
}

/** Returns { rowNumber, cells, hasExtraCells } for each row that is not blank, a header or a total. */
function listRecords(rows, { headerIndex, columns }) {
  const header = rows[headerIndex];
  return rows.flatMap((row, index) => {
    if (index <= headerIndex || row.every((cell) => cell === '') || dequal(row, header)) return [];
    const cells = Object.fromEntries(FIELDS.map((field) => [field, row[columns[field]] ?? '']));
    const hasExtraCells = Boolean(header) && row.slice(header.length).some((cell) => cell !== '');
    return isTotalRow(row, cells) ? [] : { rowNumber: index + 1, cells, hasExtraCells };
  });
}

function findCellProblem({ cells, hasExtraCells }) {
  if (hasExtraCells) {
    return 'It has more cells than there are headings. Put quotation marks around a value that has a comma.';
  }
  if (cells.name === '') return 'It has no name.';
  if (SCIENTIFIC_NOTATION_PATTERN.test(cells.sku)) {
    return `A spreadsheet has shortened its SKU to “${cells.sku}”. Format that column as text.`;
  }
  const errorField = TEXT_FIELDS.find((field) => ERROR_VALUE_PATTERN.test(cells[field]));
  if (errorField) {
    return `Its ${FIELD_LABELS[errorField]} cell has the spreadsheet error “${cells[errorField]}”.`;
  }
  const dateField = FIELDS.find((field) => cells[field] instanceof Date);
  if (dateField) return `A spreadsheet has turned its ${FIELD_LABELS[dateField]} cell into a date.`;
  const longField = FIELDS.find((field) => cells[field].length > MAX_NAME_LENGTH);
  if (longField)
    return `${FIELD_LABELS[longField]} can have at most ${MAX_NAME_LENGTH} characters.`;
  return null;
}

const hasOnlyName = ({ cells }) => cells.sku === '' && cells.unit === '' && cells.unitPrice === '';

/** Returns { product } or { problem }. */
function readRecord(record, { decimalSeparator, allowsOnlyName }) {
  const cellProblem = findCellProblem(record);
  if (cellProblem) return { problem: cellProblem };

  const { cells } = record;
  if (hasOnlyName(record) && !allowsOnlyName) {
    return {
      problem: `“${cells.name}” looks like a heading or a note. To import it, give it a unit.`,
    };
  }
  const { unitPrice, unit = '', problem } = readPriceCell(cells.unitPrice, decimalSeparator);
  if (problem) return { problem };
  const sku = String(cells.sku) || null;
  return {
    product: { name: String(cells.name), sku, unit: String(cells.unit) || unit, unitPrice },
  };
}

function readRecords(records, options) {
  const products = [];
  const problems = [];
  const rowNumbersByKey = new Map();
  for (const record of records) {
    const { rowNumber } = record;
    const { product, problem } = readRecord(record, options);
    if (problem) {
      problems.push({ rowNumber, message: problem });
      continue;
    }
    const keyLabel = product.sku ? 'SKU' : 'name';
    const key = `${keyLabel}:${toSearchText(product.sku ?? product.name)}`;
    if (rowNumbersByKey.has(key)) {
      const message = `It has the same ${keyLabel} as row ${rowNumbersByKey.get(key)}.`;
      problems.push({ rowNumber, message });
      continue;
    }
    rowNumbersByKey.set(key, rowNumber);
    products.push(product);
  }
  return { products, problems };
}

/** Returns { products, problems }. A product is { name, sku, unit, unitPrice }. */
export function extractProducts(rows, layout) {
  if (layout.columns.name === null) {
    return createFileProblem(
      'No column of product names was found. Choose it, or give it a heading such as “Name”.',
    );
  }
  const records = listRecords(rows, layout);
  if (records.length === 0) return createFileProblem('There are no rows below the headings.');
  if (records.length > MAX_PRICE_LIST_ROW_COUNT) {
    const limit = MAX_PRICE_LIST_ROW_COUNT.toLocaleString('en-US');
    return createFileProblem(`A price list can have up to ${limit} rows. Split this one in parts.`);
  }

  const isOwnExport = dequal(rows[layout.headerIndex], EXPORT_HEADINGS);
  return readRecords(records, {
    decimalSeparator: detectDecimalSeparator(records.map(({ cells }) => cells.unitPrice)),
    allowsOnlyName: isOwnExport || records.filter(hasOnlyName).length > records.length / 2,
  });
}
