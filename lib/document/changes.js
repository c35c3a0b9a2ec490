// Compares two versions of a proposal: what was added, removed and altered, and the price.

import { indexById } from '../collections.js';
import { subtractAmounts } from '../money.js';
import { calculateTotals } from '../pricing/totals.js';
import { listLineMarks } from './labels.js';
import { listLines } from './traversal.js';

export const CHANGE_KIND_LABELS = { added: 'Added', removed: 'Removed', altered: 'Changed' };

function describeLine({ text, supply, allowance }, includesAmounts) {
  const marks = listLineMarks({ supply, allowance: includesAmounts ? allowance : null });
  return marks.length > 0 ? `${text} (${marks.join('; ')})` : text;
}

function listItems(document, includesAmounts) {
  const toClauseItem = (location) => (text) => ({ id: `${location}:${text}`, location, text });
  return [
    ...listLines(document).map(({ group, section, line }) => ({
      id: line.id,
      location: `${group.name} · ${section.name}`,
      text: describeLine(line, includesAmounts),
    })),
    ...document.notes.map(toClauseItem('Notes')),
    ...document.exclusions.map(toClauseItem('Exclusions')),
  ];
}

function compareItems(itemsBefore, itemsAfter) {
  const beforeById = indexById(itemsBefore);
  const afterById = indexById(itemsAfter);

  const addedOrAltered = itemsAfter
    .filter(({ id, text }) => beforeById.get(id)?.text !== text)
    .map(({ id, location, text }) => ({
      kind: beforeById.has(id) ? 'altered' : 'added',
      location,
      before: beforeById.get(id)?.text ?? null,
      after: text,
    }));
  const removed = itemsBefore
    .filter(({ id }) => !afterById.has(id))
    .map(({ location, text }) => ({ kind: 'removed', location, before: text, after: null }));
  return [...addedOrAltered, ...removed];
}

function comparePrices(documentBefore, documentAfter) {
  const before = calculateTotals(documentBefore)?.grandTotal;
  const after = calculateTotals(documentAfter)?.grandTotal;
  return before && after ? { before, after, difference: subtractAmounts(after, before) } : null;
}

/**
 * Returns { entries: [{ kind, location, before, after }], price: { before, after, difference } }.
 * `price` compares grand totals without upgrades, and is null unless both documents have one.
 */
export function compareDocuments(before, after) {
  const includesAmounts = [before, after].every(({ pricing }) => pricing.method !== 'none');
  return {
    entries: compareItems(listItems(before, includesAmounts), listItems(after, includesAmounts)),
    price: comparePrices(before, after),
  };
}
