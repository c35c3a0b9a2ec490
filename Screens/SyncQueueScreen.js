// The Sync route.

import { SyncQueueView } from '@modules/outbox';

export default function SyncQueueScreen() {
  return <SyncQueueView />;
}
