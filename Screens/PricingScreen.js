// The Pricing & layout route.

import { PricingView } from '@modules/pricing';

export default function PricingScreen({ route: { params } }) {
  return <PricingView proposalId={params.proposalId} showProblems={Boolean(params.showProblems)} />;
}
