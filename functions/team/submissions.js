// What an assignee does with an assignment: accept it, and submit a bid, estimate or take-off.

import * as logger from 'firebase-functions/logger';

import { getAssignmentPath, getProposalPath, getUserPath } from '../../lib/documentPaths.js';
import { expectsSubmission, getLiveStatus, isLive } from '../../lib/team/assignments.js';
import { readDocument, runTransaction } from '../shared/documents.js';
import { queueMediaRemoval, removeQueuedMedia } from '../shared/mediaRemoval.js';
import { sendPush } from '../shared/push.js';
import { createRefusal } from '../shared/refusals.js';
import { saveAssignment } from './assignmentStore.js';
import { buildSubmissionNotice } from './notices.js';

async function loadOwnAssignment(proposalId, userId, transaction) {
  const proposal = await readDocument(getProposalPath(proposalId), transaction);
  const assignment = await readDocument(getAssignmentPath(proposalId, userId), transaction);
  if (!assignment || !isLive(assignment) || proposal.deleted) {
    const message = 'You are no longer assigned to this proposal.';
    throw createRefusal('permission-denied', message, 'not-assigned');
  }
  return { proposal, assignment };
}

/** Marks the assignment as accepted, with `bid` if there is one. Resolves to the result. */
async function saveAnswer(transaction, { proposal, assignment }, bid) {
  const user = await readDocument(getUserPath(assignment.assigneeId), transaction);
  const acceptedAt = assignment.acceptedAt ?? Date.now();
  const status = getLiveStatus({ acceptedAt, bid });
  const answered = { ...assignment, assigneeName: user.name, acceptedAt, bid, status };
  await saveAssignment(transaction, proposal, answered);
  return answered;
}

export function acceptAssignment({ proposalId }, { caller }) {
  return runTransaction(async (transaction) => {
    const own = await loadOwnAssignment(proposalId, caller.userId, transaction);
    if (own.assignment.status === 'invited') await saveAnswer(transaction, own, null);
  });
}

function requireMatchingPurpose(assignment, { amount, quantities }) {
  const isTakeoff = assignment.purpose === 'takeoff';
  const isComplete = isTakeoff ? quantities.length > 0 : amount !== null;
  if (expectsSubmission(assignment) && isComplete) return;
  const message = 'This is not what the assignment asks for now. Open it and check.';
  throw createRefusal('failed-precondition', message, 'wrong-purpose');
}

/** A later submission replaces the earlier one, whose file is removed unless it is still in use. */
export async function submitBid({ proposalId, bid, requestId }, { caller, services }) {
  const submission = await runTransaction(async (transaction) => {
    const own = await loadOwnAssignment(proposalId, caller.userId, transaction);
    const previousBid = own.assignment.bid;
    if (previousBid?.requestId === requestId) return null;
    requireMatchingPurpose(own.assignment, bid);
    const storedBid = { ...bid, requestId, submittedAt: Date.now() };
    const assignment = await saveAnswer(transaction, own, storedBid);
    if (previousBid) queueMediaRemoval(transaction, [previousBid], caller.userId);
    return { proposal: own.proposal, assignment };
  });
  if (!submission) return;

  const { proposal, assignment } = submission;
  await sendPush(services, proposal.ownerId, buildSubmissionNotice(proposal, assignment));
  await removeQueuedMedia(services, caller.userId).catch((error) =>
    logger.warn(`Media removal for user ${caller.userId} failed, and stays queued.`, error),
  );
}
