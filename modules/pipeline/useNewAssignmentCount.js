// Counts the assignments that the user has not accepted yet.

import { getAssignmentPath } from '@lib/documentPaths';
import { useAccount } from '@modules/account';
import { createDocumentQuery, useCollection, useCollections } from '@services/sync';

import { createAssignedProposalsQuery, createListQuery } from './pipelineQueries';

// Each opportunity costs three reads at every start. Assigning moves one to the top of the list.
const MAX_OPPORTUNITY_COUNT = 5;

export function useNewAssignmentCount() {
  const account = useAccount();
  const { userId } = account;
  const { documents: opportunities } = useCollection(
    createListQuery(account, { tab: 'assigned', limit: MAX_OPPORTUNITY_COUNT }),
  );
  const proposals = useCollections(
    opportunities.map(({ id }) => createAssignedProposalsQuery(userId, id)),
  );
  const assignments = useCollections(
    proposals.map(({ id }) => createDocumentQuery(getAssignmentPath(id, userId))),
  );
  return assignments.filter(({ status }) => status === 'invited').length;
}
