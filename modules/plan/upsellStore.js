// Requires Pro for an action, and defers the action while the upsell is open.

import { create } from 'zustand';

import { getEffectivePlan } from '@lib/plan';
import { getAccount } from '@modules/account';

export const useUpsellStore = create(() => ({ request: null }));

/** Runs `action` now on Pro, and otherwise after an upgrade. `feature` is a key of PRO_FEATURES. */
export function requirePro(feature, action) {
  if (getEffectivePlan(getAccount().company, Date.now()) === 'pro') action?.();
  else useUpsellStore.setState({ request: { feature, action } });
}

export function closeUpsell() {
  useUpsellStore.setState({ request: null });
}
