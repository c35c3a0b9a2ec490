// A queued job: running, waiting for a connection with Cancel, or failed with what to do next.

import { Banner, Button, ProgressCard } from '@components/common';
import { DELIVERY_STATES } from '@constants/deliveryStates';
import { discardJob, retryJob, useSyncSummary } from '@services/sync';

import ButtonRow from './ButtonRow';

/** `recoveryAction` replaces Retry as the main action after a failure; null leaves none. */
export default function JobStatusPanel({
  job,
  runningTitle,
  waitingDetail,
  cancelLabel,
  failureTitle,
  failureTone = 'danger',
  bannerAction,
  recoveryAction = { label: 'Retry', onPress: () => retryJob(job.id) },
}) {
  const { isStalled } = useSyncSummary();
  const discardQueuedJob = () => discardJob(job.id);

  if (job.failure) {
    return (
      <>
        <Banner
          tone={failureTone}
          title={failureTitle}
          message={job.failure.message}
          action={bannerAction}
        />
        <ButtonRow
          secondaryAction={{ label: 'Dismiss', onPress: discardQueuedJob }}
          primaryAction={recoveryAction}
        />
      </>
    );
  }
  return (
    <>
      {isStalled ? (
        <ProgressCard
          icon="cloud-offline-outline"
          title={DELIVERY_STATES.stalled.label}
          detail={waitingDetail}
        />
      ) : (
        <ProgressCard title={runningTitle} detail="You can leave this screen." />
      )}
      {(isStalled || job.status === 'waiting') && (
        <Button
          variant="secondary"
          label={cancelLabel}
          disabled={job.status === 'running'}
          onPress={discardQueuedJob}
        />
      )}
    </>
  );
}
