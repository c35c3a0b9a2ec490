// Shows the upsell for a blocked action, and runs that action once the company is on Pro.

import { useEffect } from 'react';

import UpsellDialog from './components/UpsellDialog';
import { closeUpsell, useUpsellStore } from './upsellStore';
import { usePlan } from './usePlan';
import { useRenewal } from './useRenewal';

export default function UpsellHost() {
  const request = useUpsellStore((state) => state.request);
  const { isPro } = usePlan();
  useRenewal(isPro);

  useEffect(() => {
    if (!request || !isPro) return;
    closeUpsell();
    request.action?.();
  }, [request, isPro]);

  // A blocked action must not outlive the session of the user who asked for it.
  useEffect(() => closeUpsell, []);

  if (!request || isPro) return null;
  return <UpsellDialog feature={request.feature} onClose={closeUpsell} />;
}
