// Wording shared by the PDF, the homeowner's page and the live layout.

import { formatLongDate } from '../dates.js';
import { compareAmounts, formatMoney, formatPercent } from '../money.js';
import { formatAllowance } from '../pricing/allowances.js';
import {
  calculateTotals,
  formatBallpark,
  formatPrice,
  listAcceptedUpgrades,
} from '../pricing/totals.js';

export const SUPPLY_LABELS = { owner: 'Owner supplies', others: 'By others' };

/** Returns the short labels printed after a line: who supplies it, and its allowance. */
export function listLineMarks({ supply, allowance }) {
  return [SUPPLY_LABELS[supply], allowance && `Allowance ${formatAllowance(allowance)}`].filter(
    Boolean,
  );
}

/** Returns "270108-K7Q", followed by the version from version 2 on. */
export function formatProposalNumber({ number, version }) {
  return version > 1 ? `${number}, version ${version}` : number;
}

export function getChangesTitle(page) {
  return page.isChangeOrder ? 'Change order' : 'What changed';
}

export function isChangeOrder({ pages }) {
  return pages.some((page) => page.isChangeOrder);
}

/** Returns the kind of document, which is printed above its title. */
export function getDocumentKind(document) {
  const { pricing } = document;
  if (pricing.method === 'none') return 'Scope review';
  if (pricing.method === 'ballpark') return 'Ballpark estimate';
  return isChangeOrder(document) ? 'Change order' : 'Proposal';
}

/** Returns the kind of document in lowercase, for use inside a sentence. */
export function getDocumentNoun(document) {
  return getDocumentKind(document).toLowerCase();
}

/** Returns [{ label, value }] for the dates and the duration that are set. */
export function listScheduleFacts({ validUntil, startDate, duration }) {
  return [
    { label: 'Valid until', value: validUntil && formatLongDate(validUntil) },
    { label: 'Expected start', value: startDate && formatLongDate(startDate) },
    { label: 'Duration', value: duration },
  ].filter((fact) => fact.value);
}

function describeUpgrade({ title, amount }) {
  return { label: title, value: formatPrice(amount) };
}

function isTaxed({ pricing }) {
  return compareAmounts(pricing.taxRatePct, 0) > 0;
}

function summarizeBallpark(document) {
  const { pricing } = document;
  const upgrades = listAcceptedUpgrades(document);
  return {
    rows: [{ label: 'Subtotal', value: formatBallpark(pricing) }, ...upgrades.map(describeUpgrade)],
    total: {
      label: isTaxed(document) ? 'Ballpark, before tax' : 'Ballpark',
      value: formatBallpark(pricing, upgrades),
    },
  };
}

function summarizeFixedPrice(document, upgradeIds) {
  const { subtotal, upgrades, taxRatePct, tax, grandTotal } = calculateTotals(document, upgradeIds);
  const taxRow = { label: `Tax (${formatPercent(taxRatePct)})`, value: formatMoney(tax) };
  return {
    rows: [
      { label: 'Subtotal', value: formatMoney(subtotal) },
      ...upgrades.map(describeUpgrade),
      ...(isTaxed(document) ? [taxRow] : []),
    ],
    total: { label: 'Total', value: formatMoney(grandTotal) },
  };
}

/**
 * Returns { rows, total }, each { label, value }, or null under the none method. `rows` lead up to
 * the total, and are empty when the subtotal alone would repeat it.
 */
export function summarizePrice(document, upgradeIds) {
  const { method } = document.pricing;
  if (method === 'none') return null;
  const { rows, total } =
    method === 'ballpark' ? summarizeBallpark(document) : summarizeFixedPrice(document, upgradeIds);
  return { rows: rows.length > 1 ? rows : [], total };
}
