// The Team route.

import { Screen } from '@components/common';

export default function TeamScreen() {
  return <Screen title="Team" />;
}
