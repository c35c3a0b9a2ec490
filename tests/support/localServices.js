// Inspects and controls the local Push and Billing.

import { requestJson } from '../../dev/requestJson.js';
import { STACK } from './stack.js';

/** Resolves to the payloads pushed to `userId`, oldest first, whether or not they were shown. */
export async function listPushes(userId) {
  const pushes = await requestJson('GET', `${STACK.servicesUrl}/pushes/${userId}`);
  return pushes.map(({ payload }) => payload);
}

/**
 * Changes the user's account at the store, not their company. `fields` is { plan: 'free' | 'pro',
 * purchaseOutcome: 'success' | 'failure' | 'cancellation' }, each optional.
 */
export function setStoreAccount(userId, fields) {
  return requestJson('PATCH', `${STACK.servicesUrl}/store/accounts/${userId}`, fields);
}
