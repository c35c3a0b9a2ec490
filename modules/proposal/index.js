// Proposals: the working copy, its edits, its versions and the document made from it.

export { editProposal, readWorkingCopy, TOUCH_INTERVAL_MS } from './editService';
export { default as ProposalHost } from './ProposalHost';
export { createCollectionQuery } from './proposalQueries';
export {
  copyProposal,
  copyStoredProposal,
  createProposal,
  deleteProposal,
  getDefaultPresets,
  PAGE_DEFAULTS_KEY,
} from './proposalService';
export {
  listPrintedPhotoIds,
  useDeferredDocument,
  useProposalDocument,
  useProposalOpportunity,
} from './useProposalDocument';
export { createProposalsQuery, useProposals } from './useProposals';
export { createVersionsQuery, useDraftState, useVersions } from './useVersions';
export { useWorkingCopy } from './useWorkingCopy';
