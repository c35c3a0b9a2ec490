// The Opportunity route.

import { Screen } from '@components/common';

export default function OpportunityScreen() {
  return <Screen title="Opportunity" />;
}
