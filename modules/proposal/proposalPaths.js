// The Firestore paths of a proposal and its opportunity.

export const getProposalPath = (proposalId) => `proposals/${proposalId}`;
export const getOpportunityPath = (opportunityId) => `opportunities/${opportunityId}`;

export function createCollectionQuery(proposalId, collection) {
  return { path: `${getProposalPath(proposalId)}/${collection}` };
}
