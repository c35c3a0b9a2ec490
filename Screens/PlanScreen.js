// The Plan route.

import { Screen } from '@components/common';

export default function PlanScreen() {
  return <Screen title="Plan" />;
}
