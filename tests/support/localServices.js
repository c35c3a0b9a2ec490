// Controls the local Billing.

import { requestJson } from '../../dev/requestJson.js';
import { STACK } from './stack.js';

/**
 * Changes the user's account at the store, not their company. `fields` is { plan: 'free' | 'pro',
 * purchaseOutcome: 'success' | 'failure' | 'cancellation' }, each optional.
 */
export function setStoreAccount(userId, fields) {
  return requestJson('PATCH', `${STACK.servicesUrl}/store/accounts/${userId}`, fields);
}
