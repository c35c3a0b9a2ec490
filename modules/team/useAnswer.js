// An assignee's answer to an assignment, including what is still in the outbox.

import { hideToast } from '@components/common';
import { discardJob } from '@services/sync';

import { useProposalJobs } from './assignmentHooks';
import { JOB_TYPES, submitBid } from './assignmentService';

export function useAnswer(proposal, assignment) {
  const acceptJob = useProposalJobs(JOB_TYPES.accept, proposal.id).at(-1);
  const submitJobs = useProposalJobs(JOB_TYPES.submit, proposal.id);
  const submitJob = submitJobs.at(-1);

  function replaceBid(bid) {
    // An earlier bid must not replace this one, through its Retry or the Undo of its discard.
    hideToast();
    submitJobs.forEach(({ id }) => discardJob(id));
    submitBid(proposal, bid);
  }

  return {
    acceptJob,
    submitJob,
    replaceBid,
    isAccepted: assignment.status !== 'invited' || Boolean(acceptJob),
    bid: submitJob?.payload.bid ?? assignment.bid,
  };
}
