// The NewOpportunity route.

import { NewOpportunityView } from '@modules/pipeline';

export default function NewOpportunityScreen({ route }) {
  return <NewOpportunityView isOffer={Boolean(route.params?.isOffer)} />;
}
