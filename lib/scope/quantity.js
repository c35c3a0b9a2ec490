// Line quantities: decimal strings with up to four decimal places.

import Big from 'big.js';

import { MAX_QUANTITY } from '../limits.js';
import { normalizeNumericText, parseMixedNumber } from './mixedNumber.js';

const DECIMAL_PLACES = 4;
const UNIT_SPELLINGS = new Map([
  ['EA', ['each', 'pc', 'pcs']],
  ['LF', ["'", 'ft', 'feet', 'linft', 'linearft', 'linearfeet']],
  ['SF', ['sqft', 'squarefeet']],
  ['SY', ['sqyd', 'squareyards']],
  ['SQ', ['square', 'squares']],
  ['HR', ['hrs', 'hour', 'hours']],
  ['DAY', ['days']],
]);

/** Returns `text` without a trailing spelling of `unit`: "30 lin. ft." in LF gives "30". */
export function removeUnitSuffix(text, unit) {
  if (!unit) return text;
  const [, numberText, suffix] = /^(.*\d)(\D+)$/.exec(normalizeNumericText(text)) ?? [];
  const spellings = [unit.toLowerCase(), ...(UNIT_SPELLINGS.get(unit) ?? [])];
  return spellings.includes(suffix?.replace(/[ .]/g, '')) ? numberText : text;
}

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
