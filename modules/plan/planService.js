// Buys and restores Pro. The plan changes only when the server has verified the store's receipt.

import { PRO_PRODUCT_ID } from '@lib/plan';
import { callFunction, isConnectionError } from '@services/firebase';
import { RefusalError } from '@services/sync';

const STORE_FAILURE_MESSAGE = 'The store couldn’t complete this. Your plan hasn’t changed.';
const UNREDEEMED_MESSAGE =
  'The store has your subscription, but Miterline can’t be reached. Use Restore purchases when you’re back online.';

async function redeemReceipt(receipt) {
  try {
    await callFunction('redeemReceipt', { receipt });
  } catch (error) {
    throw isConnectionError(error) ? new RefusalError(UNREDEEMED_MESSAGE) : error;
  }
}

/** Resolves to true once the receipt from `requestReceipt` is redeemed, or false if there is none. */
async function activatePro(requestReceipt) {
  const receipt = await requestReceipt().catch((error) => {
    throw error instanceof RefusalError ? error : new RefusalError(STORE_FAILURE_MESSAGE);
  });
  if (receipt) await redeemReceipt(receipt);
  return Boolean(receipt);
}

/** Resolves to false if the user cancels. A store account that already pays is not charged again. */
export function purchasePro(billing) {
  return activatePro(async () =>
    (await billing.getPlan()) === 'pro' ? billing.restore() : billing.purchase(PRO_PRODUCT_ID),
  );
}

/** Resolves to false if the store account has no subscription. */
export function restorePro(billing) {
  return activatePro(() => billing.restore());
}
