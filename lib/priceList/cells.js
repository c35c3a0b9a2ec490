// The conventions that keep a cell's text as text, shared by import and export.

export const EXPORT_HEADINGS = ['Product name', 'SKU', 'Unit', 'Unit price (USD)'];

/**
 * Matches text that a spreadsheet would run as a formula or convert to a number or a date. Such
 * text is escaped with a leading apostrophe, as is text that starts with one.
 */
export const ESCAPED_TEXT_PATTERN = new RegExp(
  [
    /^['=+\-@\t\r]/.source,
    /^(?=.*\d)[\d\s.,:/%$()e+-]+$/.source,
    /^(\d+[ -]?)?(jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)[ -]?\d*$/.source,
  ].join('|'),
  'i',
);

/** Returns `text` on one line, trimmed, and without an apostrophe escape or Excel's ="…". */
export function cleanCellText(text) {
  const line = text
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\r\n\t\u00a0\u202f]+/g, ' ')
    .trim();
  if (line.startsWith("'") && ESCAPED_TEXT_PATTERN.test(line.slice(1))) return line.slice(1);
  return line.replace(/^="([^"]*)"$/, '$1');
}
