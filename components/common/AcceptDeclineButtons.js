// Decline and Accept for a request. Both handlers are asynchronous, and their errors are shown.

import { StyleSheet } from 'react-native';

import { useAsyncAction } from '@hooks/useAsyncAction';

import Banner from './Banner';
import Button from './Button';
import Row from './Row';

export default function AcceptDeclineButtons({ onAccept, onDecline }) {
  const accept = useAsyncAction(onAccept);
  const decline = useAsyncAction(onDecline);
  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
