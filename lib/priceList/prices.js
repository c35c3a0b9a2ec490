// Reads the cells of a price column, whose other cells determine what "1.250" means.

import { describeAmountError, parseAmount } from '../money.js';

const NO_PRICE_PATTERN =
  /^([-–—]*|#?n\/?a|none|null|nan|tb[ad]|po[ar]|varies|quote|call( for (price|pricing|quote))?)$/i;
// Excel's Accounting format writes zero as "$ -".
const ACCOUNTING_ZERO_PATTERN = /^\$\s*-$/;
const UNIT_SUFFIX_PATTERN = /(\d) ?(?:(?:\/ ?|per )([a-z][a-z .]{0,15})|(ea|each)\.?)$/i;
// Three digits after a separator can be a group of thousands. Any other count is a fraction.
const DECIMAL_SEPARATOR_PATTERN = /([.,])(?:\d{1,2}|\d{4,15})\D{0,20}$/;
const SINGLE_SEPARATOR_PATTERN = /^([^\d.,]*\d+)([.,])(\d{3,})([^\d.,]*)$/;
const EXPONENT_PATTERN = /^\d(\.\d+)?e[+-]\d\d?$/i;
// Enough decimals to drop binary floating-point noise before rounding to cents.
const NUMBER_DECIMAL_COUNT = 6;

/** Returns '.' or ',' if every unambiguous price among `cells` uses that one, else null. */
export function detectDecimalSeparator(cells) {
  const separators = new Set(
    cells.flatMap((cell) => DECIMAL_SEPARATOR_PATTERN.exec(cell)?.[1] ?? []),
  );
  return separators.size === 1 ? [...separators][0] : null;
}

function resolveSeparator(text, decimalSeparator) {
  const match = SINGLE_SEPARATOR_PATTERN.exec(text);
  if (!match || !decimalSeparator) return text;
  const [, prefix, separator, digits, suffix] = match;
  // parseAmount rejects exactly three decimals as ambiguous, so a zero is appended.
  if (separator === decimalSeparator) return `${prefix}.${digits}0${suffix}`;
  return `${prefix}${separator}${digits}${decimalSeparator}00${suffix}`;
}

/** Returns { unitPrice, unit? } or { problem }. `unit` is that of a price such as "$3.20/SF". */
export function readPriceCell(cell, decimalSeparator) {
  const isNumber = typeof cell === 'number' || EXPONENT_PATTERN.test(cell);
  const text = isNumber ? Number(cell).toFixed(NUMBER_DECIMAL_COUNT) : cell;
  if (NO_PRICE_PATTERN.test(text)) return { unitPrice: null };
  if (ACCOUNTING_ZERO_PATTERN.test(text)) return { unitPrice: '0.00' };

  const [, , perUnit, eachUnit] = UNIT_SUFFIX_PATTERN.exec(text) ?? [];
  const separator = isNumber ? '.' : decimalSeparator;
  const amountText = resolveSeparator(text.replace(UNIT_SUFFIX_PATTERN, '$1'), separator);
  const unitPrice = parseAmount(amountText);
  if (unitPrice !== null) return { unitPrice, unit: perUnit ?? eachUnit };
  return { problem: `The price “${cell}” can’t be read. ${describeAmountError(amountText)}` };
}
