// Offers. Making one waits in the outbox; answering and withdrawing need a connection.

import { getOpportunityPath } from '@lib/documentPaths';
import { callFunction } from '@services/firebase';
import { defineJob, useJobs } from '@services/sync';

const OFFER_JOB_TYPE = 'offer';

const updateOffer = (action, input) => callFunction('updateOffer', { action, ...input });

const enqueueOffer = defineJob({
  type: OFFER_JOB_TYPE,
  run: (payload, { jobId }) => updateOffer('offer', { ...payload, requestId: jobId }),
});

/** Queues the offer behind the opportunity's edits and uploads. Returns the job's id. */
export function offerOpportunity({ id: opportunityId, clientName }, email) {
  return enqueueOffer({
    payload: { opportunityId, email },
    label: `Offer ${clientName} to ${email}`,
    dependsOn: [getOpportunityPath(opportunityId)],
  });
}

/** `answer` is 'accept' or 'decline'. */
export function answerOffer(opportunityId, answer) {
  return updateOffer(answer, { opportunityId });
}

export function withdrawOffer(opportunityId) {
  return updateOffer('withdraw', { opportunityId });
}

/** Returns the queued offers. Each job's payload is { opportunityId, email }. */
export function useOfferJobs() {
  return useJobs(OFFER_JOB_TYPE);
}
