// The Sync route.

import { Screen } from '@components/common';

export default function SyncQueueScreen() {
  return <Screen title="Sync" />;
}
