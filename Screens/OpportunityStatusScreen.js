// The Offer status route.

import { Screen } from '@components/common';

export default function OpportunityStatusScreen() {
  return <Screen title="Offer status" />;
}
