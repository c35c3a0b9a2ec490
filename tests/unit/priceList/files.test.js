// Reading price list files: formats, encodings, layouts and unreadable files.

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { readPriceList } from '../../../lib/index.js';
import { MAX_FILE_BYTES, MAX_PRICE_LIST_ROW_COUNT } from '../../../lib/limits.js';
import { createWorkbook } from '../../support/workbooks.js';

const readFixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));

const EXPECTED_PRODUCTS = JSON.parse(readFixture('expected.json'));
const CLEAN_TEXT = readFixture('clean.csv').toString();
const HEADER = ['name', 'sku', 'unit', 'price'];
const ROWS = EXPECTED_PRODUCTS.map(({ name, sku, unit, unitPrice }) => [
  name,
  sku,
  unit,
  unitPrice && Number(unitPrice),
]);
const TAB_SEPARATED_TEXT = [HEADER, ...ROWS].map((row) => row.join('\t')).join('\r\n');

const replaceHeader = (header) => CLEAN_TEXT.replace(/^.*/, header);

function createLongList(rowCount) {
  return `name\n${Array.from({ length: rowCount }, (_, index) => `Pipe ${index}`).join('\n')}`;
}

const FIXTURE_NAMES = [
  'clean.csv',
  'excel-windows.csv',
  'retail-export.csv',
  'semicolons.csv',
  'workbook.xlsx',
];

const EQUIVALENT_FILES = {
  ...Object.fromEntries(FIXTURE_NAMES.map((name) => [name, readFixture(name)])),
  'tab-separated UTF-16': Buffer.from(`\ufeff${TAB_SEPARATED_TEXT}`, 'utf16le'),
  'carriage returns alone': CLEAN_TEXT.replaceAll('\n', '\r'),
  'a separator hint': `sep=|\n${TAB_SEPARATED_TEXT.replaceAll('\t', '|')}`,
  'a title with commas above semicolons': `Price list, spring, 2027\n\n${TAB_SEPARATED_TEXT.replaceAll('\t', ';')}`,
  'a repeated header': CLEAN_TEXT.replace('Grout', `${HEADER}\nGrout`),
  'a total row': `${CLEAN_TEXT}Total,,,1446.99\n`,
  'a SKU written as a formula': CLEAN_TEXT.replace('00123', '"=""00123"""'),
  'a SKU escaped with an apostrophe': CLEAN_TEXT.replace('00123', "'00123"),
  'camel-case headings': replaceHeader('productName,partNumber,unitOfMeasure,unitPrice'),
  'a supplier’s headings': replaceHeader('Item Description,Mfr Part No.,U/M,Your Cost ($)'),
  'a workbook whose first sheet is a cover': createWorkbook({
    Cover: [['Sample Supply']],
    Prices: [HEADER, ...ROWS],
  }),
};

for (const [description, contents] of Object.entries(EQUIVALENT_FILES)) {
  test(`readPriceList reads ${description}`, async () => {
    assert.deepEqual(await readPriceList(Buffer.from(contents), 'list'), {
      products: EXPECTED_PRODUCTS,
      problems: [],
    });
  });
}

const UNREADABLE_FILES = [
  ['an empty file', '', /is empty/],
  ['an oversized file', Buffer.alloc(MAX_FILE_BYTES + 1), /up to 25 MB/],
  ['a PDF', '%PDF-1.7\n', /isn’t a CSV or \.xlsx file/],
  ['an .xls file', [0xd0, 0xcf, 0x11, 0xe0, 0xa1], /old \.xls file or is locked/],
  ['a truncated workbook', readFixture('workbook.xlsx').subarray(0, 2000), /is damaged/],
  ['an unclosed quotation mark', 'name,price\nTape,1\n"Door,2\nGrout,3', /Row 3 .* never closed/],
  ['a list without a name column', 'sku,price\nA-1,2.00', /No column of product names/],
  ['Windows-1251', Buffer.from('name\n\xcf\xeb\xe8\xf2\xea\xe0', 'latin1'), /CSV UTF-8/],
  ['a header alone', 'name,price\n', /no rows/],
  ['too many rows', createLongList(MAX_PRICE_LIST_ROW_COUNT + 1), /up to 20,000 rows/],
];

for (const [description, contents, expectedMessage] of UNREADABLE_FILES) {
  test(`readPriceList gives no products and the reason for ${description}`, async () => {
    const { products, problems } = await readPriceList(Buffer.from(contents), 'list');

    assert.deepEqual(products, []);
    assert.match(problems[0].message, expectedMessage);
  });
}

test('readPriceList reads the maximum number of rows', async () => {
  const { products } = await readPriceList(
    Buffer.from(createLongList(MAX_PRICE_LIST_ROW_COUNT)),
    'list',
  );

  assert.equal(products.length, MAX_PRICE_LIST_ROW_COUNT);
});

for (const encoding of ['latin1', 'utf8']) {
  for (const asciiRowCount of [1, 5000]) {
    test(`readPriceList decodes ${encoding} after ${asciiRowCount} ASCII rows`, async () => {
      const bytes = Buffer.from(`${createLongList(asciiRowCount)}\nBaño valve ½"`, encoding);

      const { products } = await readPriceList(bytes, 'list');

      assert.equal(products.at(-1).name, 'Baño valve ½"');
    });
  }
}

const readWorkbookRow = (row) => readPriceList(createWorkbook({ Prices: [HEADER, row] }), 'list');

for (const [number, format, expected] of [
  [123, '00000', '00123'],
  [1234567, '00000', '1234567'],
  [12345, '000\\-0000', '001-2345'],
]) {
  test(`a workbook's SKU ${number} in the format ${format} is ${expected}`, async () => {
    const { products } = await readWorkbookRow([
      'Tape',
      { number, format },
      'roll',
      { number: 7, format: '0.00' },
    ]);

    assert.deepEqual(products, [{ name: 'Tape', sku: expected, unit: 'roll', unitPrice: '7.00' }]);
  });
}

for (const [index, heading] of HEADER.entries()) {
  test(`a workbook's error cell under "${heading}" makes a problem row`, async () => {
    const { problems } = await readWorkbookRow(
      ['Tape', 'T-1', 'roll', 7].with(index, { error: '#REF!' }),
    );

    assert.match(problems[0].message, /#REF!/);
  });
}
