// Subscribes to the user's proposals that need a follow-up, with their opportunities.

import { useToday } from '@hooks/useToday';
import { findById } from '@lib/collections';
import { listFollowUps } from '@lib/pipeline/followUps';
import { useAccount } from '@modules/account';
import { useCollections } from '@services/sync';

import { createFollowUpQueries } from './pipelineQueries';

// A job that is won still needs its bids, but no longer needs the client's answer.
function isOutstanding({ kind, opportunity }) {
  if (!opportunity || opportunity.stage === 'lost') return false;
  return opportunity.stage !== 'won' || kind === 'overdueBid';
}

/** Returns [{ proposal, opportunity, kind, reason }], most urgent first. */
export function useFollowUps() {
  const { userId } = useAccount();
  const today = useToday();
  const followUps = listFollowUps(useCollections(createFollowUpQueries(userId, today)), today);
  const opportunities = useCollections(
    followUps.map(({ proposal }) => ({ path: 'opportunities', id: proposal.opportunityId })),
  );

  return followUps
    .map((followUp) => ({
      ...followUp,
      opportunity: findById(opportunities, followUp.proposal.opportunityId),
    }))
    .filter(isOutstanding);
}
