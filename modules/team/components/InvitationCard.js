// An invitation to join another company's team, with Accept and Decline.

import { StyleSheet } from 'react-native';

import { Banner, Button, Card, Row, showNotice, Text } from '@components/common';
import { useAsyncAction } from '@hooks/useAsyncAction';

import { acceptInvitation, declineInvitation } from '../teamService';

export default function InvitationCard({ invitation }) {
  const { id: companyId, companyName, inviterName } = invitation;
  const decline = useAsyncAction(() => declineInvitation(companyId));
  const accept = useAsyncAction(async () => {
    await acceptInvitation(companyId);
    showNotice(`You joined ${companyName}`);
  });

  return (
    <Card title={`Join ${companyName}?`} icon="mail-open-outline">
      <Text>{inviterName} invited you to their team.</Text>
      <Text variant="caption">
        Your proposals will carry their company’s name and use their plan. What you have now stays
        yours. What you make for the team stays with the team if you leave.
      </Text>
      <Banner tone="danger" message={accept.errorMessage ?? decline.errorMessage} />
      <Row>
        <Button
          variant="secondary"
          label="Decline"
          isBusy={decline.isBusy}
          disabled={accept.isBusy}
          onPress={decline.run}
          style={styles.button}
        />
        <Button
          label="Accept"
          isBusy={accept.isBusy}
          disabled={decline.isBusy}
          onPress={accept.run}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
