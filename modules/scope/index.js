// The scope: its builder, its read-only summary, and the dialog that starts a proposal.

export { default as NewProposalDialog } from './NewProposalDialog';
export { default as ScopeBuilderView } from './ScopeBuilderView';
export { default as ScopeSummary } from './ScopeSummary';
