// Extends a Pro plan that has run out, if the store has renewed its subscription.

import { useEffect } from 'react';

import { useServices } from '@contexts/ServicesContext';
import { useAccount } from '@modules/account';
import { useIsOnline } from '@services/sync';

import { restorePro } from './planService';

// `restore` can ask for the store password, so it is called only for a known subscription.
async function renewPlan(billing) {
  if ((await billing.getPlan()) === 'pro') await restorePro(billing);
}

export function useRenewal(isPro) {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const hasLapsed = useAccount().company.plan === 'pro' && !isPro;

  useEffect(() => {
    if (!hasLapsed || !isOnline) return;
    renewPlan(billing).catch((error) => {
      console.warn('Plan renewal failed and will be retried on the next connection:', error);
    });
  }, [billing, hasLapsed, isOnline]);
}
