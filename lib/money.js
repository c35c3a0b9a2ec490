// US dollar amounts as decimal strings: parsing, arithmetic rounded half-up to cents, formatting.

import Big from 'big.js';

import { parseDecimal } from './decimal.js';
import { MAX_AMOUNT, MAX_TAX_RATE_PCT } from './limits.js';

const MAX_INPUT_LENGTH = 40;
const CURRENCY_PATTERN = /^(?:(?:usd?|\$) ?){1,2}|(?: ?(?:usd?|\$|dollars?)){1,2}$/gi;
// A phone keyboard turns two spaces into a period. After cents, it cannot be a decimal point.
const TRAILING_PERIOD_PATTERN = /([.,]\d{2}|[a-z$])\.$/i;
const INVISIBLE_CHARACTER_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

// "1.250" is 1250 with a European group separator, or 1.25 with a third decimal.
const AMBIGUOUS_AMOUNT_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

function normalizeInput(text) {
  return String(text ?? '')
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function stripCurrency(text) {
  const input = normalizeInput(text).replace(TRAILING_PERIOD_PATTERN, '$1');
  return input.length > MAX_INPUT_LENGTH ? '' : input.replace(CURRENCY_PATTERN, '');
}

function roundToCents(value) {
  return Big(value).toFixed(2, Big.roundHalfUp);
}

function parseUnboundedAmount(text) {
  const input = stripCurrency(text);
  const decimal = AMBIGUOUS_AMOUNT_PATTERN.test(input) ? null : parseDecimal(input);
  return decimal === null ? null : roundToCents(decimal);
}

/** Parses "$2,500.5" as '2500.50'. Returns null if `text` is blank, invalid or over the limit. */
export function parseAmount(text) {
  const amount = parseUnboundedAmount(text);
  return amount !== null && isWithinAmountLimit(amount) ? amount : null;
}

/** Returns the message for a `text` that parseAmount rejects, or null if it is valid or blank. */
export function describeAmountError(text) {
  if (normalizeInput(text) === '' || parseAmount(text) !== null) return null;
  if (parseUnboundedAmount(text) !== null) {
    return `An amount can be at most ${formatMoney(MAX_AMOUNT)}.`;
  }
  const input = stripCurrency(text);
  if (AMBIGUOUS_AMOUNT_PATTERN.test(input)) {
    return `Do you mean ${input.replace('.', ',')} or ${roundToCents(input)}?`;
  }
  if (/^[-−–(]/.test(input)) return 'An amount cannot be negative.';
  return 'Enter an amount such as 2,500.50.';
}

/** Parses "8,875 %" as '8.875'. Returns null above `maxPercent` or past three decimals. */
export function parsePercent(text, maxPercent = 100) {
  const match = /^(\d{0,9})(?:[.,](\d{0,3})0{0,9})? ?%?$/.exec(normalizeInput(text));
  if (!match || !/\d/.test(match[0])) return null;

  const percent = Big(`0${match[1]}.${match[2] || '0'}`);
  return percent.lte(maxPercent) ? percent.toFixed() : null;
}

export function parseTaxRate(text) {
  return parsePercent(text, MAX_TAX_RATE_PCT);
}

export function isWithinAmountLimit(amount) {
  return compareAmounts(amount, MAX_AMOUNT) <= 0;
}

/** Returns -1, 0 or 1 as `left` is less than, equal to or greater than `right`. */
export function compareAmounts(left, right) {
  return Big(left).cmp(right);
}

/** Sums `amounts`, counting null as zero. */
export function sumAmounts(amounts) {
  return roundToCents(amounts.reduce((sum, amount) => sum.plus(amount ?? 0), Big(0)));
}

export function subtractAmounts(minuend, subtrahend) {
  return roundToCents(Big(minuend).minus(subtrahend));
}

export function multiplyAmount(amount, factor) {
  return roundToCents(Big(amount).times(factor));
}

export function calculatePercentage(amount, percent) {
  return multiplyAmount(amount, Big(percent).div(100));
}

export function addPercentage(amount, percent) {
  return multiplyAmount(amount, Big(percent).div(100).plus(1));
}

/** Splits `amount` into `shareCount` equal shares; the first also takes the remaining cents. */
export function splitAmount(amount, shareCount) {
  const share = Big(amount).div(shareCount).toFixed(2, Big.roundDown);
  const otherShares = Array(shareCount - 1).fill(share);
  return [subtractAmounts(amount, sumAmounts(otherShares)), ...otherShares];
}

export function grandTotal(total, taxRatePct) {
  return addPercentage(total, taxRatePct || 0);
}

/** Formats '3780.5' as "3,780.50". */
export function formatAmount(amount) {
  return roundToCents(amount).replace(/\B(?=(\d{3})+\.)/g, ',');
}

/** Formats '3780.5' as "$3,780.50", and '-20' as "−$20.00". */
export function formatMoney(amount) {
  const sign = compareAmounts(amount, 0) < 0 ? '−' : '';
  return `${sign}$${formatAmount(Big(amount).abs())}`;
}

/** Formats a difference, with "+" before an increase. */
export function formatSignedMoney(amount) {
  return `${compareAmounts(amount, 0) > 0 ? '+' : ''}${formatMoney(amount)}`;
}

/** Formats '8.250' as "8.25%". */
export function formatPercent(percent) {
  return `${Big(percent).toFixed()}%`;
}
