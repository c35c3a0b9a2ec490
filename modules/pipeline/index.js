// The pipeline: the lists of opportunities, their forms, their detail and their offers.

export { default as EditOpportunityView } from './EditOpportunityView';
export { default as NewOpportunityView } from './NewOpportunityView';
export { default as OpportunityPicker } from './OpportunityPicker';
export { createOpportunity } from './opportunityService';
export { default as OpportunityStatusView } from './OpportunityStatusView';
export { default as OpportunityView } from './OpportunityView';
export { default as PipelineView } from './PipelineView';
export { default as PrefetchHost } from './PrefetchHost';
