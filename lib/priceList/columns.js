// Finds a price list's header row, and guesses which column holds each product field.
//
// A layout is { headerIndex, columns }. `headerIndex` is -1 without a header, and `columns` maps
// each field to a column index or null.

const HEADER_SEARCH_ROW_COUNT = 50;
const SAMPLE_ROW_COUNT = 500;
const MAX_HEADING_LENGTH = 60;

// Suppliers use these headings for names and for codes alike.
const GENERIC_HEADING_PATTERN = /^(product|item|material|part|article|product service)s?$/;

// For each field, the patterns of its normalized headings, best first.
const HEADING_PATTERNS = {
  name: [
    /^((product|item|material|part|product service) ?)?(name|title)$/,
    GENERIC_HEADING_PATTERN,
    /^((product|item|material|part|short) ?)?desc(r|ription)?$/,
    /^\w+ desc(ription)?$|^description \w+$/,
  ],
  sku: [
    /^(\w+ )?sku( number| code| id)?$/,
    /^(\w+ )?(item|part|product|stock|catalog|cat|article|material) ?(number|num|no|nbr|code|id)$/,
    /^(model|mfg|mfr|mpn|code|ref|reference|upc|barcode|id)( number| no)?$/,
    GENERIC_HEADING_PATTERN,
  ],
  unit: [
    /^((price|pricing|sell|selling|sales) )?(unit|uom|u o m|u m|um|unit ?of ?measure(ment)?)$/,
    /^(units|unit type|per|sold by|sold as|measure)$/,
  ],
  unitPrice: [
    /^(your|our|net|contractor|pro|trade|dealer) (unit )?(price|cost)( each)?$/,
    /^(unit ?price|price (per )?(unit|each|ea))$/,
    /^prices?$/,
    /^(unit ?)?(cost|rate)$|^net$/,
    /^(?!total|ext)(\w+ ){0,2}(price|cost)(?! list| sheet| book| date| unit| uom)( \w+){0,3}$/,
    /^(list|retail|msrp|amount)$/,
  ],
};

export const FIELD_LABELS = { name: 'Name', sku: 'SKU', unit: 'Unit', unitPrice: 'Price' };

function normalizeHeading(cell) {
  return String(cell)
    .slice(0, MAX_HEADING_LENGTH)
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replaceAll('#', ' number')
    .replace(/\(.*\)|\busd\b/g, '')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

/** Returns the indexes of the `headings` that can name `field`, best first. */
function listCandidateColumns(headings, field) {
  return HEADING_PATTERNS[field].flatMap((pattern) =>
    headings.flatMap((heading, index) => (pattern.test(heading) ? index : [])),
  );
}

function countRecognizedHeadings(row) {
  const headings = row.map(normalizeHeading);
  const fields = Object.keys(HEADING_PATTERNS);
  return new Set(fields.flatMap((field) => listCandidateColumns(headings, field))).size;
}

/** Returns { headerIndex, headingCount } for the first row with the most recognized headings. */
function findHeader(rows) {
  const headingCounts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(countRecognizedHeadings);
  const headingCount = Math.max(0, ...headingCounts);
  return { headerIndex: headingCount > 0 ? headingCounts.indexOf(headingCount) : -1, headingCount };
}

function isCodeColumn(values) {
  const codes = values.filter((value) => /\d/.test(value) && !/\s/.test(value));
  return codes.length > values.length / 2;
}

function chooseColumn(field, candidates) {
  // Exports often have several price columns, of which only one is filled.
  const maxValueCount = Math.max(...candidates.map(({ values }) => values.length));
  const filled = candidates.filter(({ values }) => values.length >= maxValueCount * 0.75);
  if (field === 'name') return filled.find(({ values }) => !isCodeColumn(values)) ?? filled[0];
  return filled.find(
    ({ heading, values }) => !GENERIC_HEADING_PATTERN.test(heading) || isCodeColumn(values),
  );
}

export function guessLayout(rows) {
  const { headerIndex } = findHeader(rows);
  const headings = (rows[headerIndex] ?? []).map(normalizeHeading);
  const sampleRows = rows.slice(headerIndex + 1, headerIndex + 1 + SAMPLE_ROW_COUNT);
  const describeColumn = (index) => ({
    index,
    heading: headings[index],
    values: sampleRows.map((row) => String(row[index] ?? '')).filter(Boolean),
  });

  const columns = {};
  for (const field of Object.keys(HEADING_PATTERNS)) {
    const candidates = listCandidateColumns(headings, field)
      .filter((index) => !Object.values(columns).includes(index))
      .map(describeColumn);
    columns[field] = chooseColumn(field, candidates)?.index ?? null;
  }
  return { headerIndex, columns };
}

/** Returns the index of the first of `tables`, each an array of rows, with the fullest header. */
export function findBestTableIndex(tables) {
  const headingCounts = tables.map((rows) => findHeader(rows).headingCount);
  return headingCounts.indexOf(Math.max(...headingCounts));
}

/** Returns { index, heading, sample } for each column that has a heading or a value. */
export function listColumns(rows, headerIndex) {
  const header = rows[headerIndex] ?? [];
  const sampleRows = rows.slice(headerIndex + 1, headerIndex + 1 + SAMPLE_ROW_COUNT);
  const columnCount = Math.max(header.length, ...sampleRows.map((row) => row.length));
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    heading: String(header[index] ?? ''),
    sample: sampleRows.map((row) => String(row[index] ?? '')).find(Boolean) ?? '',
  })).filter(({ heading, sample }) => heading || sample);
}
