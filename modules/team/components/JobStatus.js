// The state of a queued job, with Cancel while it waits and Retry if it is refused.

import { Button, FailureNotice, Row, StatusChip } from '@components/common';
import { DELIVERY_STATES } from '@constants/deliveryStates';
import { useSyncSummary } from '@services/sync';

import { discardQueuedJob, retryRefusedJob } from '../jobActions';

/** `children` are further buttons for a refused job. */
export default function JobStatus({ job, children }) {
  const { isStalled } = useSyncSummary();

  if (job.status === 'failed') {
    return (
      <FailureNotice
        message={job.failure.message}
        onRetry={() => retryRefusedJob(job)}
        onDiscard={() => discardQueuedJob(job)}
      >
        {children}
      </FailureNotice>
    );
  }
  if (!isStalled) return <StatusChip {...DELIVERY_STATES.sending} />;
  return (
    <Row wrap justify="space-between">
      <StatusChip icon="cloud-offline-outline" {...DELIVERY_STATES.stalled} />
      {job.status === 'waiting' && (
        <Button variant="link" label="Cancel" onPress={() => discardQueuedJob(job)} />
      )}
    </Row>
  );
}
