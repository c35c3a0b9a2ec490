// The queries for a proposal's subcollections.

import { getProposalPath } from '@lib/documentPaths';
import { listPermittedCollections } from '@lib/team/assignments';

export function createCollectionQuery(proposalId, collection) {
  return { path: `${getProposalPath(proposalId)}/${collection}` };
}

/** Returns the query that the rules allow an assignee with `perms`, or null if there is none. */
export function createAssigneeQuery(proposalId, collection, perms) {
  if (!listPermittedCollections(perms).includes(collection)) return null;
  return { ...createCollectionQuery(proposalId, collection), where: [['deleted', '==', false]] };
}
