// Proposals: the working copy, its edits, its versions and the document made from it.

export { editProposal, readWorkingCopy } from './editService';
export { default as ProposalHost } from './ProposalHost';
export { getOpportunityPath, getProposalPath } from './proposalPaths';
export {
  copyProposal,
  createProposal,
  deleteProposal,
  getDefaultPresets,
  PAGE_DEFAULTS_KEY,
} from './proposalService';
export { useProposalDocument, useProposalOpportunity } from './useProposalDocument';
export { useProposals } from './useProposals';
export { useDraftState, useVersions } from './useVersions';
export { useWorkingCopy } from './useWorkingCopy';
