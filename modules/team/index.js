// Working with others: offers, assignments, bids and the company's team.

export { useAssignments, useOwnAssignment } from './assignmentHooks';
export { answerOffer, offerOpportunity, useOfferJobs, withdrawOffer } from './offerService';
export { default as TeamHost } from './TeamHost';
export { default as TeamView } from './TeamView';
