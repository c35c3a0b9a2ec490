// Changes to a sent version. A `target` is { proposalId, versionNumber }.

import { showNotice } from '@components/common';
import { formatLongDate, getToday } from '@lib/dates';
import { getDefaultValidUntil } from '@lib/document/defaults';
import { getProposalPath } from '@lib/documentPaths';
import { callFunction } from '@services/firebase';
import { defineJob, updateDocument, useJobs } from '@services/sync';

const ANSWER_JOB_TYPE = 'recordAnswer';

const enqueueAnswerJob = defineJob({
  type: ANSWER_JOB_TYPE,
  run: (payload) => callFunction('updateVersion', payload),
});

/**
 * Queues the client's answer, so that a signature taken without a connection is not lost.
 * `answer` has the `action` sign, recordAcceptance or recordRejection, and that action's input.
 */
export function enqueueAnswer({ target, document }, answer) {
  enqueueAnswerJob({
    payload: { ...target, ...answer },
    label: `Record ${document.client.name}’s answer to “${document.title}”`,
    dependsOn: [getProposalPath(target.proposalId)],
  });
}

export function useAnswerJob({ proposalId, versionNumber }) {
  const isForTarget = ({ payload }) =>
    payload.proposalId === proposalId && payload.versionNumber === versionNumber;
  return useJobs(ANSWER_JOB_TYPE).find(isForTarget) ?? null;
}

/** `action` is withdrawLink, restoreLink or reopen. Each needs a connection. */
export function updateVersion(target, action) {
  return callFunction('updateVersion', { ...target, action });
}

/** Makes the working copy the draft of the next version. */
export function startNextDraft({ proposalId, versionNumber }) {
  updateDocument(getProposalPath(proposalId), { editedVersion: versionNumber });
}

/** Replaces a past `validUntil`, with which the next version would be expired when it is sent. */
export function renewExpiredProposal({ id, validUntil }) {
  const today = getToday();
  if (!validUntil || validUntil >= today) return;
  const renewedDate = getDefaultValidUntil(today);
  updateDocument(getProposalPath(id), { validUntil: renewedDate });
  showNotice(`The new draft is valid until ${formatLongDate(renewedDate)}.`);
}
