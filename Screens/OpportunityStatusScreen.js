// The OpportunityStatus route, on which a referrer follows an offer.

import { ROUTES } from '@constants/routes';
import { OpportunityView } from '@modules/pipeline';
import { getTabRoute } from '@utils/navigateToTab';

export default function OpportunityStatusScreen({ route }) {
  return (
    <OpportunityView
      opportunityId={route.params.opportunityId}
      title="Opportunity status"
      backTo={getTabRoute(ROUTES.PIPELINE, { tab: 'offered' })}
    />
  );
}
