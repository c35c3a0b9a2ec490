// The proposals that need a follow-up. It renders nothing when there are none.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Card, Icon, ListRow } from '@components/common';
import { ROUTES } from '@constants/routes';

import { useFollowUps } from '../useFollowUps';

const COLLAPSED_ROW_COUNT = 2;
const ICONS = {
  overdueBid: 'alert-circle-outline',
  expiring: 'hourglass-outline',
  unanswered: 'mail-unread-outline',
};

export default function FollowUpCard() {
  const navigation = useNavigation();
  const followUps = useFollowUps();
  const [isExpanded, setIsExpanded] = useState(false);
  if (followUps.length === 0) return null;

  function openFollowUp(kind, { id: proposalId, version }) {
    if (kind === 'overdueBid') navigation.navigate(ROUTES.BIDS, { proposalId });
    else navigation.navigate(ROUTES.VERSION, { proposalId, version });
  }

  const toggleButton = followUps.length > COLLAPSED_ROW_COUNT && (
    <Button
      variant="link"
      label={isExpanded ? 'Show fewer' : `Show all ${followUps.length}`}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  const visibleFollowUps = isExpanded ? followUps : followUps.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Card title="Needs a follow-up" action={toggleButton} isList>
      {visibleFollowUps.map(({ proposal, opportunity, kind, reason }) => (
        <ListRow
          key={proposal.id}
          leading={<Icon name={ICONS[kind]} color="warning" />}
          title={opportunity.clientName}
          subtitle={reason}
          onPress={() => openFollowUp(kind, proposal)}
        />
      ))}
    </Card>
  );
}
