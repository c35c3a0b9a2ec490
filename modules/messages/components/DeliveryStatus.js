// The state of a message that is still in the outbox, with Retry and Discard if it was refused.

import { Button, Icon, Row, Text } from '@components/common';
import { DELIVERY_STATES } from '@constants/deliveryStates';
import { discardQueuedJob, retryRefusedJob } from '@modules/team';
import { useSyncSummary } from '@services/sync';

export default function DeliveryStatus({ job }) {
  const { failure, progress } = job;
  const { isStalled } = useSyncSummary();

  if (failure) {
    return (
      <>
        <Text role="alert" variant="caption" color="danger" align="right">
          Not sent. {failure.message}
        </Text>
        <Row>
          <Button variant="link" label="Discard" onPress={() => discardQueuedJob(job)} />
          <Button variant="link" label="Retry" onPress={() => retryRefusedJob(job)} />
        </Row>
      </>
    );
  }
  if (isStalled && !progress) {
    return (
      <Row gap="xs">
        <Icon name="cloud-offline-outline" size={14} />
        <Text variant="label">{DELIVERY_STATES.stalled.label}</Text>
      </Row>
    );
  }
  return <Text variant="label">Sending{progress ? ` ${Math.round(progress * 100)}%` : '…'}</Text>;
}
