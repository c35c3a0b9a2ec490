// The fields of a scope line, and the text composed from them.

import { formatQuantity } from './quantity.js';
import { listMeasuresForUnit } from './room.js';

const BLANK_LINE = {
  itemId: null,
  optionId: null,
  itemLabel: '',
  optionLabel: '',
  quantity: null,
  unit: '',
  measure: null,
  hasWaste: false,
  isQuantityTyped: false,
  productId: null,
  productName: '',
  freeText: '',
  supply: null,
};

const joinParts = (parts, separator) => parts.filter(Boolean).join(separator);

/**
 * Returns "{item} – {option}, {quantity} {unit}, {product}; {free text}" without its blank parts.
 * A custom line has no item, and starts with its free text.
 */
export function composeLineText({ itemLabel, optionLabel, quantity, unit, productName, freeText }) {
  const title = joinParts([itemLabel, optionLabel], ' – ');
  const amount = quantity ? joinParts([formatQuantity(quantity), unit], ' ') : '';
  const description = freeText?.trim();
  if (!title) return joinParts([description, amount, productName], ', ');
  return joinParts([joinParts([title, amount, productName], ', '), description], '; ');
}

/** Returns every content field of a line: from `source` where it has one, else blank. */
export function buildLineFields(source) {
  return Object.fromEntries(
    Object.entries(BLANK_LINE).map(([name, blankValue]) => [name, source[name] ?? blankValue]),
  );
}

/** Returns the line fields that a catalog `item` and one of its options determine. */
export function buildOptionFields(item, option) {
  const { measure, waste, unit = '' } = { ...item, ...option };
  const isMeasured = listMeasuresForUnit(unit).includes(measure);
  return {
    itemId: item.id,
    optionId: option.id,
    itemLabel: item.label,
    optionLabel: option.label,
    unit,
    measure: isMeasured ? measure : null,
    hasWaste: isMeasured && Boolean(waste),
  };
}
