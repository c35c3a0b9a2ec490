// The Scope route.

import { Screen } from '@components/common';

export default function ScopeBuilderScreen() {
  return <Screen title="Scope" />;
}
