// The AssignedProposal route.

import { AssignedProposalView } from '@modules/team';

export default function AssignedProposalScreen({ route }) {
  return <AssignedProposalView proposalId={route.params.proposalId} />;
}
