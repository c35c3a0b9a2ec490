// The Bids route.

import { BidsView } from '@modules/team';

export default function BidsScreen({ route }) {
  return <BidsView proposalId={route.params.proposalId} />;
}
