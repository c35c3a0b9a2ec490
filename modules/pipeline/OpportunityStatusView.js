// The screen on which a referrer follows an offer. A withdrawn offer is their own opportunity again.

import { ROUTES } from '@constants/routes';
import { getOpportunityPath } from '@lib/documentPaths';
import { isOwnWork } from '@lib/stages';
import { useAccount } from '@modules/account';
import { useDocument } from '@services/sync';
import { getTabRoute } from '@utils/navigateToTab';

import OpportunityView from './OpportunityView';
import { useOfferJob } from './useOfferJob';

const OFFER_SCREEN_PROPS = {
  title: 'Opportunity status',
  backTo: getTabRoute(ROUTES.PIPELINE, { tab: 'offered' }),
};

export default function OpportunityStatusView({ opportunityId }) {
  const { userId } = useAccount();
  const { document: opportunity } = useDocument(getOpportunityPath(opportunityId));
  const offerJob = useOfferJob(opportunityId);
  const isWithdrawn = opportunity && isOwnWork(opportunity, userId) && !offerJob;

  return (
    <OpportunityView opportunityId={opportunityId} {...(!isWithdrawn && OFFER_SCREEN_PROPS)} />
  );
}
