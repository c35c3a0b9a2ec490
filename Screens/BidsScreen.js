// The Bids route.

import { Screen } from '@components/common';

export default function BidsScreen() {
  return <Screen title="Bids" />;
}
