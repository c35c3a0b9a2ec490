// The Settings tab. When wide, the plan is shown beside it.

import { Screen, TwoPane } from '@components/common';
import { useIsWide } from '@hooks/useIsWide';
import { SettingsView } from '@modules/account';
import { useUnsyncedCount } from '@modules/outbox';
import { PlanRow, PlanView } from '@modules/plan';

export default function SettingsScreen() {
  const planRow = !useIsWide() && <PlanRow />;
  const unsyncedCount = useUnsyncedCount();
  return (
    <Screen title="Settings" hasBackdrop>
      <TwoPane
        primary={<SettingsView planRow={planRow} unsyncedCount={unsyncedCount} />}
        secondary={<PlanView />}
      />
    </Screen>
  );
}
