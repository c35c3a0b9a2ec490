// The company's plan, what Pro adds, and the buttons that buy or restore it.

import { Banner, Button, Card, ScrollPane, Text } from '@components/common';

import LegalLinks from './components/LegalLinks';
import PlanStatusCard from './components/PlanStatusCard';
import ProFeatureList from './components/ProFeatureList';
import { usePlan } from './usePlan';
import { usePurchase } from './usePurchase';

export default function PlanView() {
  const plan = usePlan();
  const { upgradeAction, restoreAction, errorMessage, unavailableMessage } = usePurchase();

  return (
    <ScrollPane>
      <PlanStatusCard plan={plan} />
      <Card title={plan.isPro ? 'Included in your plan' : 'What Pro adds'}>
        <ProFeatureList />
        <Banner message={unavailableMessage} />
        <Banner tone="danger" message={errorMessage} />
        {!plan.isPro && <Button {...upgradeAction} />}
        <Button variant="secondary" {...restoreAction} />
      </Card>
      <Text variant="caption" align="center">
        Pro is billed by your app store, where you can cancel at any time.
      </Text>
      <LegalLinks />
    </ScrollPane>
  );
}
