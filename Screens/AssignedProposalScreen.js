// The AssignedProposal route.

import { useUnreadCount } from '@modules/messages';
import { AssignedProposalView, useOwnAssignment } from '@modules/team';

export default function AssignedProposalScreen({ route }) {
  const { proposalId } = route.params;
  const { assignment } = useOwnAssignment(proposalId);
  // A listener started without an assignment would stay denied after access is granted.
  const unreadCount = useUnreadCount(assignment ? proposalId : null);
  return <AssignedProposalView proposalId={proposalId} unreadCount={unreadCount} />;
}
