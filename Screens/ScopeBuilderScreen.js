// The Scope Builder route, with the live layout beside it when wide.

import { useIsFocused } from '@react-navigation/native';

import { OpportunityPicker } from '@modules/pipeline';
import { LiveLayout } from '@modules/pricing';
import { ScopeBuilderView } from '@modules/scope';

export default function ScopeBuilderScreen({ route }) {
  const { proposalId } = route.params;
  // Under the Pricing screen, a second live layout would be rebuilt for every typed digit.
  const isFocused = useIsFocused();
  return (
    <ScopeBuilderView
      proposalId={proposalId}
      sidePane={isFocused && <LiveLayout proposalId={proposalId} />}
      OpportunityPicker={OpportunityPicker}
    />
  );
}
