// Subscribes to the signed-in user's proposals for one opportunity.

import { useMemo } from 'react';

import { getOpportunityPath } from '@lib/documentPaths';
import { useAccount } from '@modules/account';
import { useCollection } from '@services/sync';

export function createProposalsQuery(userId, opportunityId) {
  const where = [
    ['ownerId', '==', userId],
    ['opportunityId', '==', opportunityId],
  ];
  return { path: 'proposals', where, dependsOn: getOpportunityPath(opportunityId) };
}

/** Returns { proposals, status }, newest first. */
export function useProposals(opportunityId) {
  const { userId } = useAccount();
  const query = opportunityId ? createProposalsQuery(userId, opportunityId) : null;
  const { documents, status } = useCollection(query);
  const proposals = useMemo(
    () => [...documents].sort((left, right) => right.createdAt - left.createdAt),
    [documents],
  );
  return { proposals, status };
}
