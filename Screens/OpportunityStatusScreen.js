// The OpportunityStatus route.

import { OpportunityStatusView } from '@modules/pipeline';

export default function OpportunityStatusScreen({ route }) {
  return <OpportunityStatusView opportunityId={route.params.opportunityId} />;
}
