// The Pricing & layout route.

import { Screen } from '@components/common';

export default function PricingScreen() {
  return <Screen title="Pricing & layout" />;
}
