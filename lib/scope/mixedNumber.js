// Parses the decimals and fractions in which lengths and quantities are typed.

import { parseDecimal } from '../decimal.js';
import { normalizePunctuation } from './punctuation.js';

const MAX_INPUT_LENGTH = 60;
const FRACTION_PATTERN = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/;
// A comma that cannot be a group separator, as in "8,3125", is a decimal comma.
const DECIMAL_COMMA_PATTERN = /^\d+,\d{4,}$/;
const FRACTION_START_PATTERN = /[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g;

/** Returns `text` in lower-case ASCII, with "1½" as "1 1/2", or '' if it is too long to parse. */
export function normalizeNumericText(text) {
  const input = normalizePunctuation(String(text ?? ''));
  if (input.length > MAX_INPUT_LENGTH) return '';
  return normalizePunctuation(
    input.replace(FRACTION_START_PATTERN, ' $&').normalize('NFKC'),
  ).toLowerCase();
}

/** Parses normalized `text` such as "12.5", "12,5", "1/2" or "4 1/2". Returns a number or null. */
export function parseMixedNumber(text) {
  const fraction = FRACTION_PATTERN.exec(text);
  if (fraction) {
    const [, whole = '0', numerator, denominator] = fraction;
    // An improper fraction is ambiguous: "41/2" is usually "4 1/2" without its space.
    if (Number(numerator) >= Number(denominator)) return null;
    return Number(whole) + Number(numerator) / Number(denominator);
  }
  const decimal = parseDecimal(DECIMAL_COMMA_PATTERN.test(text) ? text.replace(',', '.') : text);
  return decimal === null ? null : Number(decimal);
}
