// The state of a queued job, with Cancel while it waits and Retry if it is refused.

import { Button, FailureNotice, Row, StatusChip } from '@components/common';
import { DELIVERY_STATES } from '@constants/deliveryStates';
import { requirePro } from '@modules/plan';
import { discardJob, retryJob, useSyncSummary } from '@services/sync';

const PRO_FEATURES_BY_REASON = { 'send-limit': 'sends', 'pro-required': 'assign' };

// Without an upgrade, a job that the free plan refused would be refused again.
function retryRefusedJob({ id, failure }) {
  const feature = PRO_FEATURES_BY_REASON[failure.reason];
  if (feature) requirePro(feature, () => retryJob(id));
  else retryJob(id);
}

/** `children` are further buttons for a refused job. */
export default function JobStatus({ job, children }) {
  const { isStalled } = useSyncSummary();

  if (job.status === 'failed') {
    return (
      <FailureNotice
        message={job.failure.message}
        onRetry={() => retryRefusedJob(job)}
        onDiscard={() => discardJob(job.id)}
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
        <Button variant="link" label="Cancel" onPress={() => discardJob(job.id)} />
      )}
    </Row>
  );
}
