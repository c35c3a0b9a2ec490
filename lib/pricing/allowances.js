// Allowances: budgets for the client's selections, set on lines and included in the price.

import { listLines } from '../document/traversal.js';
import { formatMoney, multiplyAmount, sumAmounts } from '../money.js';

/** Returns null for a per-unit allowance on a line without a quantity. */
function calculateAllowanceTotal({ basis, amount, quantity }) {
  if (basis === 'flat') return amount;
  return quantity === null ? null : multiplyAmount(amount, quantity);
}

/** Formats an allowance as "$450.00" or "$8.00 per SF". */
export function formatAllowance({ basis, amount, unit }) {
  return basis === 'flat' ? formatMoney(amount) : `${formatMoney(amount)} per ${unit || 'unit'}`;
}

/** Returns { rows: [{ line, group, section, total }], total } for the lines with an allowance. */
export function summarizeAllowances(document) {
  const rows = listLines(document)
    .filter(({ line }) => line.allowance)
    .map((entry) => ({ ...entry, total: calculateAllowanceTotal(entry.line.allowance) }));
  return { rows, total: sumAmounts(rows.map((row) => row.total)) };
}
