// One callable each for offers, assignments and the team. `action` selects the handler.

import {
  assignProposal,
  restoreAssignment,
  revokeAssignment,
  setAssignmentTerms,
} from './assignments.js';
import { leaveTeam, removeMember, setAdmin } from './members.js';
import { acceptOffer, declineOffer, makeOffer, withdrawOffer } from './offers.js';
import { acceptAssignment, submitBid } from './submissions.js';
import {
  acceptInvitation,
  cancelInvitation,
  declineInvitation,
  inviteMember,
} from './teamInvitations.js';

function createDispatcher(handlersByAction) {
  return async function dispatchAction({ action, ...input }, context) {
    await handlersByAction[action](input, context);
    // The reply is constant, so it cannot disclose whether an invited address has an account.
    return {};
  };
}

export const updateOffer = createDispatcher({
  offer: makeOffer,
  accept: acceptOffer,
  decline: declineOffer,
  withdraw: withdrawOffer,
});

export const updateAssignment = createDispatcher({
  assign: assignProposal,
  setTerms: setAssignmentTerms,
  revoke: revokeAssignment,
  restore: restoreAssignment,
  accept: acceptAssignment,
  submit: submitBid,
});

export const updateTeam = createDispatcher({
  invite: inviteMember,
  cancelInvitation,
  accept: acceptInvitation,
  decline: declineInvitation,
  setAdmin,
  remove: removeMember,
  leave: leaveTeam,
});
