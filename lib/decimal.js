// Parses a decimal number written with any of the usual group and decimal separators.

// Each pattern captures the integer digits, with their group separators, and the fraction digits.
const DECIMAL_PATTERNS = [
  /^(\d*)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
  /^(\d*),(\d{0,2})$/,
  /^(0?),(\d+)$/,
];

/** Parses "1,234.5" or "1.234,5" as '1234.5'. Returns null unless `text` is an unsigned number. */
export function parseDecimal(text) {
  const match = DECIMAL_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match || !/\d/.test(text)) return null;

  const [, integerDigits, fractionDigits] = match;
  return `${integerDigits.replace(/\D/g, '') || '0'}.${fractionDigits || '0'}`;
}
