// The query for one of a proposal's subcollections.

import { getProposalPath } from '@lib/documentPaths';

export function createCollectionQuery(proposalId, collection) {
  return { path: `${getProposalPath(proposalId)}/${collection}` };
}
