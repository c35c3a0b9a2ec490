// The Upgrade and Restore actions, as Button props, with their outcome in words.

import { showNotice } from '@components/common';
import { useServices } from '@contexts/ServicesContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useIsOnline } from '@services/sync';
import { playSuccessHaptic } from '@utils/haptics';

import { purchasePro, restorePro } from './planService';

function getUnavailableMessage(billing, isOnline) {
  if (!billing.isAvailable) return 'Purchases are not available in this version of Miterline.';
  return isOnline ? null : 'Upgrading and restoring need a connection.';
}

export function usePurchase() {
  const { billing } = useServices();
  const unavailableMessage = getUnavailableMessage(billing, useIsOnline());
  const upgrade = useAsyncAction(upgradePlan);
  const restore = useAsyncAction(restorePlan);

  async function upgradePlan() {
    restore.clearError();
    const isUpgraded = await purchasePro(billing);
    if (isUpgraded) playSuccessHaptic();
    showNotice(isUpgraded ? 'You’re on Pro.' : 'Purchase canceled. Your plan hasn’t changed.');
  }

  async function restorePlan() {
    upgrade.clearError();
    const isRestored = await restorePro(billing);
    showNotice(isRestored ? 'Pro restored.' : 'This store account has no purchases to restore.');
  }

  const createAction = (label, { run, isBusy }, otherAction) => ({
    label,
    isBusy,
    disabled: Boolean(unavailableMessage) || otherAction.isBusy,
    onPress: run,
  });

  return {
    upgradeAction: createAction('Upgrade to Pro', upgrade, restore),
    restoreAction: createAction('Restore purchases', restore, upgrade),
    errorMessage: upgrade.errorMessage ?? restore.errorMessage,
    unavailableMessage,
  };
}
