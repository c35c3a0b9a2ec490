// Line quantities: decimal strings with up to four decimal places.

import Big from 'big.js';

import { MAX_QUANTITY } from '../limits.js';
import { normalizeNumericText, parseMixedNumber } from './mixedNumber.js';

const DECIMAL_PLACES = 4;

/** Parses "1,200", "12,5" or "1 1/2". Returns null if `text` is blank, invalid or too large. */
export function parseQuantity(text) {
  const number = parseMixedNumber(normalizeNumericText(text));
  if (number === null || number > MAX_QUANTITY) return null;
  return Big(number).round(DECIMAL_PLACES, Big.roundHalfUp).toFixed();
}

/** Formats '1200.50' as "1,200.5". */
export function formatQuantity(quantity) {
  return Big(quantity)
    .toFixed()
    .replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Returns the message for a `text` that parseQuantity rejects. */
export function describeQuantityError(text) {
  return parseMixedNumber(normalizeNumericText(text)) === null
    ? 'Enter a number such as 12 or 12.5.'
    : `A quantity can be at most ${formatQuantity(MAX_QUANTITY)}.`;
}
