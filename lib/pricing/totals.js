// The totals of a proposal document, calculated identically on the device and on the server.

import { formatMoney, grandTotal, subtractAmounts, sumAmounts } from '../money.js';
import { hasFixedPrice } from './methods.js';
import { calculatePayments } from './payments.js';

/** Returns [{ field, name, amount }] for each price that the document's method requires. */
export function listRequiredPrices({ pricing, groups }) {
  const describePrice = ({ id, name, price }) => ({ field: `price:${id}`, name, amount: price });

  switch (pricing.method) {
    case 'lump_sum':
      return [{ field: 'lumpSum', name: 'the job', amount: pricing.lumpSum }];
    case 'per_product':
      return groups.map(describePrice);
    case 'per_section':
      return groups.flatMap((group) => group.sections).map(describePrice);
    case 'ballpark':
      return [
        { field: 'ballparkLow', name: 'the low end', amount: pricing.ballparkLow },
        { field: 'ballparkHigh', name: 'the high end', amount: pricing.ballparkHigh },
      ];
    default:
      return [];
  }
}

/** Returns the upgrades that the client accepted with an earlier version. */
export function listAcceptedUpgrades({ pricing }) {
  return pricing.upgrades.filter((upgrade) => upgrade.isAccepted);
}

/** Returns the upgrades that the client can choose: those not accepted with an earlier version. */
export function listOptionalUpgrades({ pricing }) {
  return pricing.upgrades.filter((upgrade) => !upgrade.isAccepted);
}

/**
 * Returns { subtotal, upgrades, totalBeforeTax, taxRatePct, tax, grandTotal, payments }, or null
 * for the ballpark and none methods. Blank prices count as zero. `upgrades` are those in
 * `upgradeIds` and those accepted with an earlier version. Every amount but `subtotal` has them.
 */
export function calculateTotals(document, upgradeIds = []) {
  const { method, taxRatePct, payments, paymentBaseTotal } = document.pricing;
  if (!hasFixedPrice(method)) return null;

  const subtotal = sumAmounts(listRequiredPrices(document).map((price) => price.amount));
  const upgrades = document.pricing.upgrades.filter(
    ({ id, isAccepted }) => isAccepted || upgradeIds.includes(id),
  );
  const totalBeforeTax = sumAmounts([subtotal, ...upgrades.map((upgrade) => upgrade.amount)]);
  const total = grandTotal(totalBeforeTax, taxRatePct);

  return {
    subtotal,
    upgrades,
    totalBeforeTax,
    taxRatePct,
    tax: subtractAmounts(total, totalBeforeTax),
    grandTotal: total,
    payments: calculatePayments(payments, total, paymentBaseTotal),
  };
}

/** Formats a price that may be null in a draft. */
export function formatPrice(amount) {
  return amount === null ? 'Not priced' : formatMoney(amount);
}

/** Formats the ballpark range, with the amounts of `upgrades` added to both bounds. */
export function formatBallpark({ ballparkLow, ballparkHigh }, upgrades = []) {
  if (ballparkLow === null && ballparkHigh === null) return formatPrice(null);
  const upgradeAmounts = upgrades.map((upgrade) => upgrade.amount);
  const formatBound = (bound) => formatPrice(bound && sumAmounts([bound, ...upgradeAmounts]));
  return `${formatBound(ballparkLow)} – ${formatBound(ballparkHigh)}`;
}
