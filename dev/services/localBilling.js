// Billing against the local store, in which each signed-in user has a store account.

import { getFirebaseAuth } from '@services/firebase';

import { requestJson } from '../requestJson';

export function createLocalBilling(servicesUrl) {
  const getAccountUrl = () => `${servicesUrl}/store/accounts/${getFirebaseAuth().currentUser.uid}`;

  async function restore() {
    const { receipt } = await requestJson('GET', getAccountUrl());
    return receipt;
  }

  async function purchase(productId) {
    const { receipt } = await requestJson('POST', `${getAccountUrl()}/purchases`, { productId });
    return receipt;
  }

  async function getPlan() {
    return (await restore()) ? 'pro' : 'free';
  }

  return { isAvailable: true, getPlan, purchase, restore };
}
