// Compares two versions of a proposal: what was added, removed and altered, and the price.

import { indexById } from '../collections.js';
import { subtractAmounts } from '../money.js';
import { calculateTotals, formatPrice } from '../pricing/totals.js';
import { listLineMarks } from './labels.js';
import { listLines } from './traversal.js';

export const CHANGE_KIND_LABELS = { added: 'Added', removed: 'Removed', altered: 'Changed' };

function describeLine({ text, supply, allowance }, includesAmounts) {
  const marks = listLineMarks({ supply, allowance: includesAmounts ? allowance : null });
  return marks.length > 0 ? `${text} (${marks.join('; ')})` : text;
}

function listUpgradeItems({ pricing }, upgradeIds) {
  return pricing.upgrades
    .filter(({ id }) => upgradeIds.includes(id))
    .map(({ id, title, description, amount }) => ({
      id,
      location: 'Accepted upgrades',
      text: [`${title} (${formatPrice(amount)})`, description].filter(Boolean).join('\n'),
    }));
}

function listItems(document, { includesAmounts, acceptedUpgradeIds }) {
  const toClauseItem = (location) => (text) => ({ id: `${location}:${text}`, location, text });
  return [
    ...listLines(document).map(({ group, section, line }) => ({
      id: line.id,
      location: `${group.name} · ${section.name}`,
      text: describeLine(line, includesAmounts),
    })),
    ...document.notes.map(toClauseItem('Notes')),
    ...document.exclusions.map(toClauseItem('Exclusions')),
    ...(includesAmounts ? listUpgradeItems(document, acceptedUpgradeIds) : []),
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

function comparePrices(documentBefore, documentAfter, acceptedUpgradeIds) {
  const before = calculateTotals(documentBefore, acceptedUpgradeIds)?.grandTotal;
  const after = calculateTotals(documentAfter)?.grandTotal;
  return before && after ? { before, after, difference: subtractAmounts(after, before) } : null;
}

/**
 * Returns { entries: [{ kind, location, before, after }], price: { before, after, difference } }.
 * `price` compares grand totals, and is null unless both documents have one. `acceptedUpgradeIds`
 * are the upgrades with which the client accepted `before`.
 */
export function compareDocuments(before, after, acceptedUpgradeIds = []) {
  const includesAmounts = [before, after].every(({ pricing }) => pricing.method !== 'none');
  const options = { includesAmounts, acceptedUpgradeIds };
  return {
    entries: compareItems(listItems(before, options), listItems(after, options)),
    price: comparePrices(before, after, acceptedUpgradeIds),
  };
}
