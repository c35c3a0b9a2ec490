// Builds minimal .xlsx workbooks.

import { strToU8, zipSync } from 'fflate';

const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006/relationships';
const OFFICE_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const NUMBER_FORMATS = ['General', '00000', '000\\-0000', '0.00'];
const FIRST_CUSTOM_FORMAT_ID = 164;

function renderStyles() {
  const getIdAttribute = (index) => `numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}"`;
  const formats = NUMBER_FORMATS.map(
    (code, index) => `<numFmt ${getIdAttribute(index)} formatCode="${code}"/>`,
  );
  const styles = NUMBER_FORMATS.map((_, index) => `<xf ${getIdAttribute(index)}/>`);
  return `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}"><numFmts>${formats.join('')}</numFmts><cellXfs>${styles.join('')}</cellXfs></styleSheet>`;
}

function renderCell(value, address) {
  if (value === null) return '';
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  if (value.error) return `<c r="${address}" t="e"><v>${value.error}</v></c>`;
  if (value.format) {
    return `<c r="${address}" s="${NUMBER_FORMATS.indexOf(value.format)}"><v>${value.number}</v></c>`;
  }
  const text = value.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

function renderRow(values, rowIndex) {
  const rowNumber = rowIndex + 1;
  const cells = values.map((value, index) => renderCell(value, `${'ABCDEFGH'[index]}${rowNumber}`));
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

/**
 * `rowsBySheetName` maps each sheet's name to its rows. A cell is a string, a number, null,
 * { error }, or { number, format } with one of NUMBER_FORMATS.
 */
export function createWorkbook(rowsBySheetName) {
  const files = {};
  let sheets = '';
  let relationships = `<Relationship Id="styles" Type="${OFFICE_NAMESPACE}/styles" Target="styles.xml"/>`;
  Object.entries(rowsBySheetName).forEach(([name, rows], index) => {
    const sheetId = index + 1;
    const target = `worksheets/sheet${sheetId}.xml`;
    sheets += `<sheet name="${name}" sheetId="${sheetId}" r:id="rId${sheetId}"/>`;
    relationships += `<Relationship Id="rId${sheetId}" Type="${OFFICE_NAMESPACE}/worksheet" Target="${target}"/>`;
    files[`xl/${target}`] = strToU8(
      `<worksheet xmlns="${SPREADSHEET_NAMESPACE}"><sheetData>${rows.map(renderRow).join('')}</sheetData></worksheet>`,
    );
  });
  return zipSync({
    ...files,
    'xl/styles.xml': strToU8(renderStyles()),
    'xl/workbook.xml': strToU8(
      `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${OFFICE_NAMESPACE}"><sheets>${sheets}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships xmlns="${PACKAGE_NAMESPACE}">${relationships}</Relationships>`,
    ),
  });
}
