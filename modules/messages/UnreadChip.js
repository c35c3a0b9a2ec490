// Says that an assignee has an unread message. `assignment` must have a `lastIncomingMessage`.

import { StatusChip } from '@components/common';
import { hasUnreadMessage } from '@lib/threads';

import { useReadMarkers } from './readMarkers';

export default function UnreadChip({ proposalId, assignment }) {
  const readMarkers = useReadMarkers(proposalId);
  if (!readMarkers || !hasUnreadMessage(assignment, readMarkers)) return null;

  return <StatusChip icon="chatbubbles-outline" tone="blue" label="Unread message" />;
}
