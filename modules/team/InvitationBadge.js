// Counts the team invitations that wait for the user's answer.

import { Badge } from '@components/common';

import { useInvitations } from './teamHooks';

export default function InvitationBadge({ style }) {
  return <Badge count={useInvitations().length} style={style} />;
}
