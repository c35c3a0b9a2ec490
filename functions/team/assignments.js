// What a proposal's owner does with assignments: assign, change the terms, revoke and restore.

import { getAssignmentPath, getOpportunityPath, getProposalPath } from '../../lib/documentPaths.js';
import {
  getLiveStatus,
  hasRequiredPerms,
  isLive,
  REQUIRED_PERMS_MESSAGE,
} from '../../lib/team/assignments.js';
import { loadAccount, loadOwnedDocument, requirePro } from '../shared/access.js';
import { deleteDocument, readDocument, runTransaction } from '../shared/documents.js';
import { createRefusal } from '../shared/refusals.js';
import { saveAssignment } from './assignmentStore.js';
import { getInviteId, requireOtherAddress, sendInvite } from './invites.js';
import { buildAssignmentNotice } from './notices.js';
import { buildOwnerFields } from './ownerFields.js';

const PRO_REQUIRED_MESSAGE = 'Assigning a proposal needs Miterline Pro.';

function requireScopeForTakeoff(terms) {
  if (hasRequiredPerms(terms)) return;
  throw createRefusal('invalid-argument', REQUIRED_PERMS_MESSAGE, 'scope-required');
}

async function loadAssignableProposal(proposalId, userId, transaction) {
  const proposal = await loadOwnedDocument(getProposalPath(proposalId), userId, transaction);
  // An assignment also opens the opportunity, which an accepted offer may have given to another.
  await loadOwnedDocument(getOpportunityPath(proposal.opportunityId), userId, transaction);
  return proposal;
}

/** A submission for another purpose moves to `retainedBids`, and returns with that purpose. */
function carryOverAnswer(previous, purpose) {
  if (!previous) return { acceptedAt: null, bid: null, retainedBids: {} };
  const bidsByPurpose = { ...previous.retainedBids, [previous.purpose]: previous.bid };
  const { [purpose]: bid = null, ...retainedBids } = bidsByPurpose;
  return {
    acceptedAt: previous.purpose === purpose ? previous.acceptedAt : null,
    bid,
    retainedBids,
  };
}

/**
 * Creates or renews the assignment of `email`. Until that address has a verified account,
 * `assigneeId` is null and the assignment is stored under the id of its invite.
 */
export async function writeAssignment(
  transaction,
  { account, proposalId, email, assigneeId, terms },
) {
  const proposal = await loadAssignableProposal(proposalId, account.user.id, transaction);
  const inviteId = getInviteId({ kind: 'assignment', targetId: proposalId, email });
  const id = assigneeId ?? inviteId;
  const previous = await readDocument(getAssignmentPath(proposalId, id), transaction);
  const answer = carryOverAnswer(previous, terms.purpose);

  await saveAssignment(transaction, proposal, {
    ...terms,
    ...buildOwnerFields(account),
    id,
    assigneeId,
    assigneeEmail: email,
    // The name is filled in when they answer, so that assigning an address does not disclose it.
    assigneeName: previous?.assigneeName ?? email,
    status: getLiveStatus(answer),
    assignedAt: Date.now(),
    ...answer,
  });
  if (assigneeId) deleteDocument(transaction, getAssignmentPath(proposalId, inviteId));
}

export async function assignProposal(input, { caller, services }) {
  const { proposalId, emails, requestId, ...terms } = input;
  const proposal = await loadAssignableProposal(proposalId, caller.userId);
  const account = await loadAccount(caller.userId);
  requirePro(account, PRO_REQUIRED_MESSAGE);
  requireScopeForTakeoff(terms);
  emails.forEach((email) => requireOtherAddress(email, caller));

  const notice = buildAssignmentNotice(account, proposal, terms);
  const errors = [];
  for (const email of emails) {
    const invite = { kind: 'assignment', targetId: proposalId, email, requestId };
    const applyInvite = (transaction, assigneeId) =>
      writeAssignment(transaction, { account, proposalId, email, assigneeId, terms });
    try {
      await sendInvite(invite, { account, services, notice, applyInvite });
    } catch (error) {
      // One refused address must not block the others.
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

export async function claimAssignment(transaction, invite, userId) {
  const pendingPath = getAssignmentPath(invite.targetId, invite.id);
  const pending = await readDocument(pendingPath, transaction);
  if (!pending) return;
  if (isLive(pending)) {
    const proposal = await readDocument(getProposalPath(invite.targetId), transaction);
    await saveAssignment(transaction, proposal, { ...pending, id: userId, assigneeId: userId });
  }
  deleteDocument(transaction, pendingPath);
}

/** Applies the fields that `getChanges(assignment, account)` returns. */
function changeAssignment({ proposalId, assignmentId }, { userId }, getChanges) {
  return runTransaction(async (transaction) => {
    const proposal = await loadOwnedDocument(getProposalPath(proposalId), userId, transaction);
    const assignment = await readDocument(getAssignmentPath(proposalId, assignmentId), transaction);
    if (!assignment) {
      const message = 'This assignment has changed. Open it again.';
      throw createRefusal('not-found', message, 'no-assignment');
    }
    const changes = getChanges(assignment, await loadAccount(userId, transaction));
    await saveAssignment(transaction, proposal, { ...assignment, ...changes });
  });
}

/** After a downgrade the owner can still take a permission away, but cannot add one. */
export function setAssignmentTerms({ perms, dueAt, sectionIds, ...target }, { caller }) {
  return changeAssignment(target, caller, (assignment, account) => {
    const addsPerm = perms.some((perm) => !assignment.perms.includes(perm));
    if (addsPerm) requirePro(account, 'Sharing more of a proposal needs Miterline Pro.');
    requireScopeForTakeoff({ purpose: assignment.purpose, perms });
    return { perms, dueAt, sectionIds };
  });
}

export function revokeAssignment(target, { caller }) {
  return changeAssignment(target, caller, () => ({ status: 'revoked' }));
}

export function restoreAssignment(target, { caller }) {
  return changeAssignment(target, caller, (assignment, account) => {
    requirePro(account, PRO_REQUIRED_MESSAGE);
    return { status: getLiveStatus(assignment) };
  });
}
