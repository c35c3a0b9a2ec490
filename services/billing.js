// The Billing interface to the app stores' subscriptions, and its behavior in a build without one.

import { RefusalError } from './firebase/errors';

/**
 * A receipt is an opaque string. It changes the company's plan only once the server has verified it.
 *
 * @typedef {object} Billing
 * @property {boolean} isAvailable
 * @property {() => Promise<'free' | 'pro'>} getPlan The plan that the store account pays for.
 * @property {(productId: string) => Promise<string | null>} purchase Resolves to a receipt, or to
 *   null if the user cancels. Rejects if the purchase fails.
 * @property {() => Promise<string | null>} restore Resolves to the receipt of the store account's
 *   subscription, or to null if it has none.
 */

async function refusePurchase() {
  throw new RefusalError(
    'Purchases are not available in this version of Miterline.',
    'billing-unavailable',
  );
}

export const UNAVAILABLE_BILLING = {
  isAvailable: false,
  getPlan: async () => 'free',
  purchase: refusePurchase,
  restore: refusePurchase,
};
