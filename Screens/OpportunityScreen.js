// The Opportunity route.

import { OpportunityView } from '@modules/pipeline';

export default function OpportunityScreen({ route }) {
  return <OpportunityView opportunityId={route.params.opportunityId} />;
}
