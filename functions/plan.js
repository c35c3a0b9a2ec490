// Puts the caller's company on Pro in exchange for a verified store receipt.

import { createHash } from 'node:crypto';
import * as v from 'valibot';

import { getCompanyPath } from '../lib/documentPaths.js';
import { PRO_PRODUCT_ID } from '../lib/plan.js';
import { loadAccount } from './shared/access.js';
import { readDocument, runTransaction, writeDocument } from './shared/documents.js';
import { createRefusal } from './shared/refusals.js';
import { refreshMessagesEnabled } from './team/ownerFields.js';

const MAX_RECEIPT_LENGTH = 200_000;

const REFUSAL_MESSAGES = {
  'billing-unavailable': 'Purchases are not available on this Miterline server.',
  'receipt-invalid': 'The store could not confirm this purchase.',
  'receipt-expired': 'This subscription has ended.',
  'receipt-in-use': 'This subscription is already used by another company.',
};

export const RECEIPT_SCHEMA = v.object({
  receipt: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_RECEIPT_LENGTH)),
});

function createReceiptRefusal(reason) {
  return createRefusal('failed-precondition', REFUSAL_MESSAGES[reason], reason);
}

async function verifyReceipt(receiptVerifier, receipt) {
  if (!receiptVerifier) throw createReceiptRefusal('billing-unavailable');
  const subscription = await receiptVerifier.verify(receipt);
  if (subscription?.productId !== PRO_PRODUCT_ID) throw createReceiptRefusal('receipt-invalid');
  if (subscription.expiresAt <= Date.now()) throw createReceiptRefusal('receipt-expired');
  return subscription;
}

// A store's receipt id can contain characters that a document id cannot.
function getRedemptionPath(receiptId) {
  return `receipts/${createHash('sha256').update(receiptId).digest('hex')}`;
}

async function isUsedByAnotherCompany(transaction, redemptionPath, companyId) {
  const redemption = await readDocument(redemptionPath, transaction);
  if (!redemption || redemption.companyId === companyId) return false;
  // Deleting a company releases its subscription.
  const otherCompany = await readDocument(getCompanyPath(redemption.companyId), transaction);
  return otherCompany !== null;
}

/** Resolves to the id of the company that the subscription now serves. */
async function applySubscription(transaction, userId, { receiptId, expiresAt }) {
  const { company, plan } = await loadAccount(userId, transaction);
  const redemptionPath = getRedemptionPath(receiptId);
  if (await isUsedByAnotherCompany(transaction, redemptionPath, company.id)) {
    throw createReceiptRefusal('receipt-in-use');
  }
  writeDocument(transaction, redemptionPath, { companyId: company.id });

  const extendsPlan = plan === 'free' || expiresAt > (company.planExpiresAt ?? Infinity);
  if (extendsPlan) {
    const planFields = { plan: 'pro', planExpiresAt: expiresAt };
    writeDocument(transaction, getCompanyPath(company.id), planFields);
  }
  return company.id;
}

export async function redeemReceipt({ receipt }, { caller, services }) {
  const subscription = await verifyReceipt(services.receiptVerifier, receipt);
  const companyId = await runTransaction((transaction) =>
    applySubscription(transaction, caller.userId, subscription),
  );
  await refreshMessagesEnabled(companyId);
}
