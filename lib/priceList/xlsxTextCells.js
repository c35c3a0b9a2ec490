// Retypes as text the workbook cells whose display read-excel-file discards: an error, which it
// reads as blank, and a number that a format such as 00000 pads with zeros.

import { strFromU8, strToU8 } from 'fflate';

const STYLES_PATH = 'xl/styles.xml';
const WORKSHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
const ERROR_TYPE_PATTERN = /(<c\b[^<>]*) t="e"/g;
const INTEGER_CELL_PATTERN = /<c( [^<>]*)><v>(\d+)<\/v>/g;
const PADDING_FORMAT_PATTERN = /^0[0 -]*0$/;

function getAttribute(tag, name) {
  return tag.split(` ${name}="`)[1]?.split('"')[0];
}

/** Returns, by style index, the format of each style that pads with zeros, or else null. */
function listPaddingFormats(stylesXml) {
  const formatsById = new Map(
    (stylesXml.match(/<numFmt [^<>]*>/g) ?? []).map((tag) => [
      getAttribute(tag, 'numFmtId'),
      getAttribute(tag, 'formatCode')?.replace(/\\|&quot;/g, ''),
    ]),
  );
  const [, cellStylesXml = ''] = stylesXml.split('cellXfs');
  return (cellStylesXml.match(/<xf\b[^<>]*>/g) ?? [])
    .map((tag) => formatsById.get(getAttribute(tag, 'numFmtId')) ?? '')
    .map((format) => (PADDING_FORMAT_PATTERN.test(format) ? format : null));
}

/** Formats ('123', '00-000') as "00-123". Digits beyond those of `format` precede it. */
function applyFormat(digits, format) {
  const placeholderCount = format.match(/0/g).length;
  const paddedDigits = digits.padStart(placeholderCount, '0');
  const remainingDigits = [...paddedDigits.slice(-placeholderCount)];
  return (
    paddedDigits.slice(0, -placeholderCount) + format.replace(/0/g, () => remainingDigits.shift())
  );
}

function retypeCells(worksheetXml, paddingFormats) {
  function retypeInteger(cellXml, attributes, digits) {
    const format = paddingFormats[getAttribute(attributes, 's')];
    const isNumber = (getAttribute(attributes, 't') ?? 'n') === 'n';
    if (!format || !isNumber) return cellXml;
    return `<c${attributes.replace(' t="n"', '')} t="str"><v>${applyFormat(digits, format)}</v>`;
  }
  return worksheetXml
    .replace(ERROR_TYPE_PATTERN, '$1 t="str"')
    .replace(INTEGER_CELL_PATTERN, retypeInteger);
}

/** `entries` and the result map each path in the workbook's archive to its bytes. */
export function preserveCellText(entries) {
  const stylesXml = entries[STYLES_PATH] ? strFromU8(entries[STYLES_PATH]) : '';
  const paddingFormats = listPaddingFormats(stylesXml);
  const worksheets = Object.entries(entries)
    .filter(([path]) => WORKSHEET_PATH_PATTERN.test(path))
    .map(([path, bytes]) => [path, strToU8(retypeCells(strFromU8(bytes), paddingFormats))]);
  return { ...entries, ...Object.fromEntries(worksheets) };
}
