// The Scope Builder route.

import { ScopeBuilderView } from '@modules/scope';

export default function ScopeBuilderScreen({ route }) {
  return <ScopeBuilderView proposalId={route.params.proposalId} />;
}
