// The New opportunity route.

import { Screen } from '@components/common';

export default function NewOpportunityScreen() {
  return <Screen title="New opportunity" />;
}
