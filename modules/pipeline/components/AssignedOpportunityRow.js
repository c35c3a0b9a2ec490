// A row of "Assigned to me". With one assigned proposal, it opens that proposal directly.

import { memo } from 'react';

import { useAssignedProposals } from '../useAssignedProposals';
import AssignmentSummary from './AssignmentSummary';
import OpportunityRow from './OpportunityRow';

function AssignedOpportunityRow({ opportunity, onOpen, ...rowProps }) {
  const { proposals, openProposal } = useAssignedProposals(opportunity.id);
  const openRow = () => (proposals.length === 1 ? openProposal(proposals[0]) : onOpen(opportunity));

  return (
    <OpportunityRow opportunity={opportunity} onOpen={openRow} {...rowProps}>
      {proposals.map(({ id }) => (
        <AssignmentSummary key={id} proposalId={id} />
      ))}
    </OpportunityRow>
  );
}

export default memo(AssignedOpportunityRow);
