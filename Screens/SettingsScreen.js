// The Settings tab. When wide, the plan is shown beside it.

import { Screen, TwoPane } from '@components/common';
import { SettingsView } from '@modules/account';
import { PlanRow, PlanView } from '@modules/plan';

export default function SettingsScreen() {
  return (
    <Screen title="Settings" hasBackdrop>
      <TwoPane primary={<SettingsView planRow={<PlanRow />} />} secondary={<PlanView />} />
    </Screen>
  );
}
