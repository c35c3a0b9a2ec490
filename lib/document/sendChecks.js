// The checks that a document must pass before it is sent, on the device and again on the server.

import { MAX_AMOUNT, MAX_FROZEN_DOCUMENT_BYTES, MAX_PROPOSAL_LINE_COUNT } from '../limits.js';
import { compareAmounts, formatMoney, isWithinAmountLimit } from '../money.js';
import { summarizeAllowances } from '../pricing/allowances.js';
import { exceedsTotal } from '../pricing/payments.js';
import { calculateTotals, listRequiredPrices } from '../pricing/totals.js';
import { listLines } from './traversal.js';

function listProblemIf(condition, field, message) {
  return condition ? [{ field, message }] : [];
}

function findScopeProblems(document) {
  const lineCount = listLines(document).length;
  const byteCount = new TextEncoder().encode(JSON.stringify(document)).length;
  return [
    ...listProblemIf(document.groups.length === 0, 'scope', 'Add at least one line to the scope.'),
    ...listProblemIf(
      lineCount > MAX_PROPOSAL_LINE_COUNT,
      'scope',
      `A proposal can have at most ${MAX_PROPOSAL_LINE_COUNT.toLocaleString('en-US')} lines.`,
    ),
    ...listProblemIf(
      byteCount > MAX_FROZEN_DOCUMENT_BYTES,
      'scope',
      `A proposal can hold at most ${MAX_FROZEN_DOCUMENT_BYTES / 1024} KB of text. Shorten the scope or switch off some pages.`,
    ),
  ];
}

function findBlankPrices(document) {
  return listRequiredPrices(document).flatMap(({ field, name, amount }) =>
    listProblemIf(amount === null, field, `Enter a price for ${name}.`),
  );
}

export function findRangeProblems({ ballparkLow, ballparkHigh }) {
  const isReversed = ballparkLow && ballparkHigh && compareAmounts(ballparkLow, ballparkHigh) > 0;
  return listProblemIf(
    isReversed,
    'ballparkRange',
    'The low end of the range cannot be more than the high end.',
  );
}

function findUpgradeProblems({ upgrades }) {
  return upgrades.flatMap(({ id, title, amount }, index) => [
    ...listProblemIf(!title, `upgradeTitle:${id}`, `Enter a name for upgrade ${index + 1}.`),
    ...listProblemIf(
      amount === null,
      `upgradePrice:${id}`,
      `Enter a price for upgrade ${index + 1}.`,
    ),
  ]);
}

// The last payment is the balance, so it needs no value.
function findBlankPayments({ payments }) {
  return payments
    .slice(0, -1)
    .flatMap(({ value }, index) =>
      listProblemIf(value === null, `payment:${index}`, `Enter how much payment ${index + 1} is.`),
    );
}

function findTotalProblems(document) {
  const totals = calculateTotals(document);
  if (!totals) return [];
  const { payments, paymentBaseTotal } = document.pricing;
  return [
    ...listProblemIf(
      !isWithinAmountLimit(totals.subtotal),
      'total',
      `The prices can add up to at most ${formatMoney(MAX_AMOUNT)}.`,
    ),
    ...listProblemIf(
      compareAmounts(summarizeAllowances(document).total, totals.subtotal) > 0,
      'allowances',
      'The allowances add up to more than the price that includes them.',
    ),
    ...listProblemIf(
      exceedsTotal(payments, totals.grandTotal, paymentBaseTotal),
      'payments',
      'The payments add up to more than the total.',
    ),
  ];
}

/** Returns the problems that are fixed on the Pricing screen. Reads only `pricing` and `groups`. */
export function findPricingProblems(document) {
  const blankPrices = findBlankPrices(document);
  return [
    ...(blankPrices.length > 0 ? blankPrices : findTotalProblems(document)),
    ...findRangeProblems(document.pricing),
    ...findUpgradeProblems(document.pricing),
    ...findBlankPayments(document.pricing),
  ];
}

/** Returns [{ field, message }]. `field` is 'scope' for a problem that is fixed in the scope. */
export function findSendProblems(document) {
  return [...findPricingProblems(document), ...findScopeProblems(document)];
}
