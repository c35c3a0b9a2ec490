// The Assigned proposal route.

import { Screen } from '@components/common';

export default function AssignedProposalScreen() {
  return <Screen title="Assigned proposal" />;
}
