// The fields that an acceptance sets on its proposal, and that every later version carries over.
//
// `acceptedUpgradeIds` stay in the total. `paymentBaseTotal` is the grand total with which a payment
// schedule was first accepted. Percent payments keep applying to it, since any may have been paid.

import { listOptionalUpgrades } from '../pricing/totals.js';

export const NO_ACCEPTED_TERMS = { acceptedUpgradeIds: [], paymentBaseTotal: null };

export function buildAcceptedTerms(proposal, { documentJson, decision }) {
  const hasSchedule = JSON.parse(documentJson).pricing.payments.length > 0;
  return {
    acceptedUpgradeIds: decision.upgradeIds,
    paymentBaseTotal: proposal.paymentBaseTotal ?? (hasSchedule ? decision.grandTotal : null),
  };
}

/** Returns true if `document` was built before an acceptance that changes its amounts. */
export function lacksAcceptedTerms(document, proposal) {
  const { acceptedUpgradeIds, paymentBaseTotal } = { ...NO_ACCEPTED_TERMS, ...proposal };
  const { payments, paymentBaseTotal: documentBaseTotal = null } = document.pricing;
  return (
    listOptionalUpgrades(document).some(({ id }) => acceptedUpgradeIds.includes(id)) ||
    (payments.length > 0 && documentBaseTotal !== paymentBaseTotal)
  );
}
