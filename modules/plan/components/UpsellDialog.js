// Says which feature needs Pro, and sells it.

import { Banner, Dialog, Text } from '@components/common';

import { PRO_FEATURES } from '../proFeatures';
import { usePurchase } from '../usePurchase';
import LegalLinks from './LegalLinks';
import ProFeatureList from './ProFeatureList';

export default function UpsellDialog({ feature, onClose }) {
  const { upgradeAction, restoreAction, errorMessage, unavailableMessage } = usePurchase();
  return (
    <Dialog
      icon="ribbon-outline"
      title="Upgrade to Pro"
      onClose={onClose}
      errorMessage={errorMessage}
      primaryAction={upgradeAction}
      secondaryAction={restoreAction}
    >
      <Text variant="header">{PRO_FEATURES[feature].blockedMessage}</Text>
      <Banner message={unavailableMessage} />
      <ProFeatureList />
      <Text variant="caption">
        Your app store shows the price before you pay. You then pick up right where you left off.
      </Text>
      <LegalLinks />
    </Dialog>
  );
}
