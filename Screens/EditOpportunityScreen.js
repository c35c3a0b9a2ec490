// The EditOpportunity route.

import { EditOpportunityView } from '@modules/pipeline';

export default function EditOpportunityScreen({ route }) {
  return <EditOpportunityView opportunityId={route.params.opportunityId} />;
}
