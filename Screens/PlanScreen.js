// The Plan route.

import { Screen } from '@components/common';
import { ROUTES } from '@constants/routes';
import { PlanView } from '@modules/plan';
import { getTabRoute } from '@utils/navigateToTab';

export default function PlanScreen() {
  return (
    <Screen title="Plan" backTo={getTabRoute(ROUTES.SETTINGS)}>
      <PlanView />
    </Screen>
  );
}
