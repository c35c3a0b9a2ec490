// Retry and Discard for a job in the outbox.

import { showUndo } from '@components/common';
import { requirePro } from '@modules/plan';
import { discardJob, restoreJob, retryJob } from '@services/sync';

const PRO_FEATURES_BY_REASON = {
  'send-limit': 'sends',
  'pro-required': 'assign',
  'messages-locked': 'messages',
};

// These jobs hold the only copy of what the user typed.
const UNDO_NOTICES_BY_TYPE = {
  sendMessage: 'Message discarded.',
  submitBid: 'Submission discarded.',
};

/** Offers the upgrade first if the free plan refused the job, since it would refuse it again. */
export function retryRefusedJob({ id, failure }) {
  const feature = PRO_FEATURES_BY_REASON[failure.reason];
  if (feature) requirePro(feature, () => retryJob(id));
  else retryJob(id);
}

export async function discardQueuedJob(job) {
  const isDiscarded = await discardJob(job.id);
  const undoNotice = UNDO_NOTICES_BY_TYPE[job.type];
  if (isDiscarded && undoNotice) showUndo(undoNotice, () => restoreJob(job));
}
