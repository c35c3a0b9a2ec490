// The state of a queued assignment or bid, with Cancel while it waits and Retry if it is refused.

import { Button, Row, StatusChip, Text } from '@components/common';
import { discardJob, retryJob, useSyncSummary } from '@services/sync';

export default function JobStatus({ job }) {
  const { isStalled } = useSyncSummary();

  if (job.status === 'failed') {
    return (
      <>
        <Text role="alert" variant="caption" color="danger">
          {job.failure.message}
        </Text>
        <Row>
          <Button variant="secondary" isCompact label="Retry" onPress={() => retryJob(job.id)} />
          <Button variant="link" label="Discard" onPress={() => discardJob(job.id)} />
        </Row>
      </>
    );
  }
  if (!isStalled) return <StatusChip tone="blue" label="Sending…" />;
  return (
    <Row wrap justify="space-between">
      <StatusChip tone="amber" icon="cloud-offline-outline" label="Waiting for connection" />
      {job.status === 'waiting' && (
        <Button variant="link" label="Cancel" onPress={() => discardJob(job.id)} />
      )}
    </Row>
  );
}
