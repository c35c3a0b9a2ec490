// Runs ready jobs through their handlers, and retries interrupted ones with backoff.

import { attemptOperation, getRetryDelayMs } from './attempts.js';

const DEFAULT_JOB_TIMEOUT_MS = 60_000;

export function createJobRunner({
  connection,
  editQueue,
  jobQueue,
  outbox,
  jobHandlers,
  services,
  issueStamp,
  onChange,
}) {
  const failureCounts = new Map();
  const retryTimers = new Map();

  function canStart(job) {
    const hasUnsyncedEdits = job.dependsOn.some(
      (path) => editQueue.listPathsWithin(path).length > 0,
    );
    return !hasUnsyncedEdits && !retryTimers.has(job.id);
  }

  function scheduleRetry(jobId) {
    const failureCount = (failureCounts.get(jobId) ?? 0) + 1;
    failureCounts.set(jobId, failureCount);
    const retryJob = async () => {
      // Another tab may have finished or cancelled the job in the meantime.
      await outbox.reloadEntries();
      retryTimers.delete(jobId);
      startReadyJobs();
    };
    retryTimers.set(jobId, setTimeout(retryJob, getRetryDelayMs(failureCount)));
  }

  function recordOutcome(jobId, outcome) {
    if (outcome.status === 'done') {
      failureCounts.delete(jobId);
      jobQueue.reportOutcome(jobId, outcome);
      outbox.removeEntry(jobId);
      return;
    }
    // After sign-out a request carries another identity, so its refusal says nothing about the job.
    if (!connection.hasNetwork()) return;
    if (outcome.status === 'failed') {
      failureCounts.delete(jobId);
      outbox.addEntry({ id: issueStamp(), jobId, failure: outcome.failure });
    } else {
      scheduleRetry(jobId);
    }
  }

  async function runJob({ id: jobId, type, payload }) {
    const { run, timeoutMs = DEFAULT_JOB_TIMEOUT_MS } = jobHandlers.get(type);
    const reportProgress = (progress) => {
      jobQueue.setProgress(jobId, progress);
      onChange();
    };
    jobQueue.markRunning(jobId);
    connection.expectResponse();
    const runHandler = async () => {
      // A job must be stored before it has an effect, so that a restart resumes it under its id.
      await outbox.saveChanges();
      return run(payload, { jobId, services, reportProgress });
    };
    const outcome = await attemptOperation(runHandler, timeoutMs);
    jobQueue.markStopped(jobId);
    recordOutcome(jobId, outcome);
    startReadyJobs();
  }

  function startReadyJobs() {
    // A running job cannot be cancelled, so none starts on a network that may hang.
    if (connection.isReachable()) jobQueue.listReadyJobs(canStart).forEach(runJob);
    onChange();
  }

  function cancelRetries() {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
  }

  return { cancelRetries, startReadyJobs, isRetrying: (jobId) => failureCounts.has(jobId) };
}
