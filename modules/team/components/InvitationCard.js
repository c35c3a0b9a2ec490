// An invitation to join another company's team, with Accept and Decline.

import { AcceptDeclineButtons, Card, showNotice, Text } from '@components/common';

import { acceptInvitation, declineInvitation } from '../teamService';

export default function InvitationCard({ invitation }) {
  const { id: companyId, companyName, inviterName } = invitation;

  async function joinTeam() {
    await acceptInvitation(companyId);
    showNotice(`You joined ${companyName}.`);
  }

  return (
    <Card title={`Join ${companyName}?`} icon="mail-open-outline">
      <Text>{inviterName} invited you to their team.</Text>
      <Text variant="caption">
        Your proposals will carry their company’s name and use their plan. What you have now stays
        yours. What you make for the team stays with the team if you leave.
      </Text>
      <AcceptDeclineButtons onAccept={joinTeam} onDecline={() => declineInvitation(companyId)} />
    </Card>
  );
}
