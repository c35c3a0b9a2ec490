// Working with others: offers, assignments, bids and the company's team.

export { default as AssignDialog } from './AssignDialog';
export { default as AssignedProposalView } from './AssignedProposalView';
export {
  createAssignmentsQuery,
  useAssignJobs,
  useAssignments,
  useOwnAssignment,
} from './assignmentHooks';
export { default as AssignmentsPanel } from './AssignmentsPanel';
export { default as BidsView } from './BidsView';
export { default as JobStatus } from './components/JobStatus';
export { default as InvitationBadge } from './InvitationBadge';
export { discardQueuedJob, retryRefusedJob } from './jobActions';
export { answerOffer, offerOpportunity, useOfferJobs, withdrawOffer } from './offerService';
export { default as TeamHost } from './TeamHost';
export { default as TeamView } from './TeamView';
