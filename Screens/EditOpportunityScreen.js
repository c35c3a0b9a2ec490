// The Edit opportunity route.

import { Screen } from '@components/common';

export default function EditOpportunityScreen() {
  return <Screen title="Edit opportunity" />;
}
