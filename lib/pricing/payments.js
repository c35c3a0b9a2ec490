// Payment schedules: built-in templates, and dollar amounts that always sum to the grand total.

import Big from 'big.js';

import { calculatePercentage, compareAmounts, subtractAmounts, sumAmounts } from '../money.js';

function createPercentTemplate(id, name, percentsByLabel) {
  const payments = Object.entries(percentsByLabel).map(([label, value]) => ({
    label,
    basis: 'percent',
    value,
  }));
  return { id, name, payments };
}

export const BUILT_IN_PAYMENT_TEMPLATES = [
  createPercentTemplate('two-payments', '50 / 50', {
    'At start of work': '50',
    'On completion': '50',
  }),
  createPercentTemplate('three-payments', '10 / 45 / 45', {
    'Deposit at signing': '10',
    'At start of work': '45',
    'On completion': '45',
  }),
  createPercentTemplate('milestones', 'Five milestones', {
    'Deposit at signing': '10',
    'At start of work': '25',
    'Rough-in complete': '30',
    'Finishes installed': '25',
    'Final walkthrough': '10',
  }),
];

function calculateScheduledAmount({ basis, value }, total) {
  return basis === 'percent' ? calculatePercentage(total, value ?? 0) : sumAmounts([value]);
}

// Rounding moves each payment by at most half a cent, and the last payment absorbs all of it.
function isWithinRoundingError(amount, scheduledAmount, paymentCount) {
  const difference = subtractAmounts(amount, scheduledAmount).replace('-', '');
  return compareAmounts(difference, paymentCount / 100) <= 0;
}

/**
 * Returns [{ label, percent, amount }] whose amounts sum to `total`: no payment exceeds the unpaid
 * balance, and the last one is that balance. Scheduled percents apply to `baseTotal`. The returned
 * `percent` is null unless the amount is that percent of `total`.
 */
export function calculatePayments(payments, total, baseTotal = total) {
  let balance = sumAmounts([total]);

  return payments.map((payment, index) => {
    const scheduledAmount = calculateScheduledAmount(payment, baseTotal);
    const isLast = index === payments.length - 1;
    const amount =
      isLast || compareAmounts(scheduledAmount, balance) > 0 ? balance : scheduledAmount;
    balance = subtractAmounts(balance, amount);

    const hasPercent =
      payment.basis === 'percent' &&
      isWithinRoundingError(amount, calculateScheduledAmount(payment, total), payments.length);
    return {
      label: payment.label.trim() || `Payment ${index + 1}`,
      percent: hasPercent ? payment.value : null,
      amount,
    };
  });
}

/** Sets the last payment to the percent that the others leave, or to null if none describes it. */
export function balancePayments(payments) {
  const otherPayments = payments.slice(0, -1);
  const percent = otherPayments.reduce((rest, { value }) => rest.minus(value ?? 0), Big(100));
  const hasPercent = percent.gte(0) && otherPayments.every(({ basis }) => basis === 'percent');
  const balance = { basis: 'percent', value: hasPercent ? percent.toFixed() : null };
  return [...otherPayments, ...payments.slice(-1).map(({ label }) => ({ label, ...balance }))];
}

/** Returns whether the payments before the last one already sum to more than `total`. */
export function exceedsTotal(payments, total, baseTotal = total) {
  const amounts = payments
    .slice(0, -1)
    .map((payment) => calculateScheduledAmount(payment, baseTotal));
  return compareAmounts(sumAmounts(amounts), total) > 0;
}
