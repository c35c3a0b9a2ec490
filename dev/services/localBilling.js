// Billing against the local store, in which each signed-in user has a store account.

import { getFirebaseAuth } from '@services/firebase';

import { requestJson } from '../requestJson';

export function createLocalBilling(servicesUrl) {
  const getAccountUrl = () => `${servicesUrl}/store/accounts/${getFirebaseAuth().currentUser.uid}`;

  async function restoreReceipt() {
    const { receipt } = await requestJson('GET', getAccountUrl());
    return receipt;
  }

  async function purchaseProduct(productId) {
    const { receipt } = await requestJson('POST', `${getAccountUrl()}/purchases`, { productId });
    return receipt;
  }

  async function getPlan() {
    return (await restoreReceipt()) ? 'pro' : 'free';
  }

  return { isAvailable: true, getPlan, purchase: purchaseProduct, restore: restoreReceipt };
}
