// Assignments. Assigning, accepting and submitting wait in the outbox; the rest need a connection.

import { getProposalPath } from '@lib/documentPaths';
import { UPLOAD_TIMEOUT_MS, uploadStagedFile } from '@modules/files';
import { callFunction } from '@services/firebase';
import { defineJob } from '@services/sync';

export const JOB_TYPES = { assign: 'assign', accept: 'acceptAssignment', submit: 'submitBid' };

// The server mails each assignee in turn.
const ASSIGN_TIMEOUT_MS = 55_000;

function updateAssignment(action, input, options) {
  return callFunction('updateAssignment', { action, ...input }, options);
}

/** Defines a job on a proposal. Returns enqueue(proposalId, label, input). */
function defineProposalJob(definition) {
  const enqueueJob = defineJob(definition);
  return (proposalId, label, input) =>
    enqueueJob({
      payload: { proposalId, ...input },
      label,
      dependsOn: [getProposalPath(proposalId)],
    });
}

const enqueueAssignment = defineProposalJob({
  type: JOB_TYPES.assign,
  run: (payload, { jobId }) =>
    updateAssignment('assign', { ...payload, requestId: jobId }, { timeoutMs: ASSIGN_TIMEOUT_MS }),
});

const enqueueAcceptance = defineProposalJob({
  type: JOB_TYPES.accept,
  run: (payload) => updateAssignment('accept', payload),
});

const enqueueSubmission = defineProposalJob({
  type: JOB_TYPES.submit,
  timeoutMs: UPLOAD_TIMEOUT_MS,
  async run({ proposalId, bid }, { jobId, services, reportProgress }) {
    const file = bid.file && (await uploadStagedFile(bid.file, 'other', services, reportProgress));
    await updateAssignment('submit', { proposalId, bid: { ...bid, file }, requestId: jobId });
  },
});

/** `request` is { emails, purpose, perms, dueAt, sectionIds }. Returns the job's id. */
export function assignProposal(proposalId, request) {
  return enqueueAssignment(proposalId, `Assign ${request.emails.join(', ')}`, request);
}

export function acceptAssignment(proposal) {
  return enqueueAcceptance(proposal.id, `Accept ${proposal.title}`);
}

/** `bid` is { amount, inclusions, exclusions, file, sectionIds, scopeHash }, or { quantities }. */
export function submitBid(proposal, bid) {
  return enqueueSubmission(proposal.id, `Your submission for ${proposal.title}`, { bid });
}

/** `terms` is { perms, dueAt, sectionIds }. */
export function setAssignmentTerms(proposalId, assignmentId, terms) {
  return updateAssignment('setTerms', { proposalId, assignmentId, ...terms });
}

export function revokeAssignment(proposalId, assignmentId) {
  return updateAssignment('revoke', { proposalId, assignmentId });
}

export function restoreAssignment(proposalId, assignmentId) {
  return updateAssignment('restore', { proposalId, assignmentId });
}
