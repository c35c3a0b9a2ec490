// The proposals of an opportunity to which the user is assigned.

import { Card, ListRow, QueryState } from '@components/common';

import { useAssignedProposals } from '../useAssignedProposals';
import AssignmentSummary from './AssignmentSummary';

export default function AssignedProposalsCard({ opportunityId }) {
  const { proposals, status, openProposal } = useAssignedProposals(opportunityId);

  return (
    <Card title="Assigned to you" icon="clipboard-outline" isList>
      {proposals.map((proposal) => (
        <ListRow key={proposal.id} title={proposal.title} onPress={() => openProposal(proposal)}>
          <AssignmentSummary proposalId={proposal.id} />
        </ListRow>
      ))}
      {proposals.length === 0 && <QueryState status={status} subject="proposal" isMissing />}
    </Card>
  );
}
