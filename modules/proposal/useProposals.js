// Subscribes to the signed-in user's proposals for one opportunity.

import { useMemo } from 'react';

import { useAccount } from '@modules/account';
import { useCollection } from '@services/sync';

/** Returns { proposals, status }, newest first. */
export function useProposals(opportunityId) {
  const { userId } = useAccount();
  const where = [
    ['ownerId', '==', userId],
    ['opportunityId', '==', opportunityId],
  ];
  const { documents, status } = useCollection(opportunityId ? { path: 'proposals', where } : null);
  const proposals = useMemo(
    () => [...documents].sort((left, right) => right.createdAt - left.createdAt),
    [documents],
  );
  return { proposals, status };
}
