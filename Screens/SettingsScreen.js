// The Settings tab. When wide, the plan is shown beside it.

import { Screen, TwoPane } from '@components/common';
import { useIsWide } from '@hooks/useIsWide';
import { SettingsView } from '@modules/account';
import { PlanRow, PlanView } from '@modules/plan';

export default function SettingsScreen() {
  const planRow = !useIsWide() && <PlanRow />;
  return (
    <Screen title="Settings" hasBackdrop>
      <TwoPane primary={<SettingsView planRow={planRow} />} secondary={<PlanView />} />
    </Screen>
  );
}
