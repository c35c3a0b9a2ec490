// The queued or refused offer of an opportunity, if it has one.

import { useOfferJobs } from '@modules/team';

export function useOfferJob(opportunityId) {
  return useOfferJobs().find(({ payload }) => payload.opportunityId === opportunityId);
}
