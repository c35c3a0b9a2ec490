// Accept and Decline for an offer made to the user. Both need a connection.

import { StyleSheet } from 'react-native';

import { Banner, Button, Row, showNotice } from '@components/common';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { getOpportunityPath } from '@modules/proposal';
import { answerOffer } from '@modules/team';
import { purgeDocuments } from '@services/sync';

export default function OfferAnswerButtons({ opportunity, onDeclined }) {
  const { id, clientName, referrerName } = opportunity;
  const acceptance = useAsyncAction(async () => {
    await answerOffer(id, 'accept');
    showNotice(`${clientName} is now in your pipeline.`);
  });
  const refusal = useAsyncAction(async () => {
    await answerOffer(id, 'decline');
    onDeclined?.();
    showNotice(`Declined. ${referrerName} will see your answer.`);
    await purgeDocuments(getOpportunityPath(id));
  });

  return (
    <>
      <Banner tone="danger" message={acceptance.errorMessage ?? refusal.errorMessage} />
      <Row>
        <Button
          variant="secondary"
          label="Decline"
          isBusy={refusal.isBusy}
          disabled={acceptance.isBusy}
          onPress={refusal.run}
          style={styles.button}
        />
        <Button
          label="Accept"
          isBusy={acceptance.isBusy}
          disabled={refusal.isBusy}
          onPress={acceptance.run}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
