// Parses the decimals and fractions in which lengths and quantities are typed.

import { parseDecimal } from '../decimal.js';
import { normalizePunctuation } from './punctuation.js';

const MAX_INPUT_LENGTH = 60;
const FRACTION_PATTERN = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/;
// A comma that cannot be a group separator, as in "0,125" or "8,3125", is a decimal comma.
const DECIMAL_COMMA_PATTERN = /^0?,\d+$|^\d+,\d{4,}$/;

/** Returns `text` in lower-case ASCII, with "1½" as "1 1/2", or '' if it is too long to parse. */
export function normalizeNumericText(text) {
  const input = normalizePunctuation(String(text ?? ''));
  if (input.length > MAX_INPUT_LENGTH) return '';
  return normalizePunctuation(input.replace(/[¼-¾⅐-⅞]/g, ' $&').normalize('NFKC')).toLowerCase();
}

/** Parses normalized `text` such as "12.5", "12,5", "1/2" or "4 1/2". Returns a number or null. */
export function parseMixedNumber(text) {
  const fraction = FRACTION_PATTERN.exec(text);
  if (fraction) {
    const [, whole = '0', numerator, denominator] = fraction;
    return Number(denominator) > 0 ? Number(whole) + Number(numerator) / Number(denominator) : null;
  }
  const decimal = parseDecimal(DECIMAL_COMMA_PATTERN.test(text) ? text.replace(',', '.') : text);
  return decimal === null ? null : Number(decimal);
}
