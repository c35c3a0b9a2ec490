// The jobs in the outbox (sends, uploads, assignments), their order and their state.
//
// A failure is an outbox entry of its own, so a refused job is not run again after a restart.

const MAX_RUNNING_JOB_COUNT = 3;

export function createJobQueue() {
  const jobs = new Map();
  const failureEntries = new Map();
  const progressByRunningId = new Map();
  const resolversByJobId = new Map();

  const listFailureEntries = (jobId) =>
    [...failureEntries.values()].filter((entry) => entry.jobId === jobId);

  function describeJob({ id, job }) {
    const failure = listFailureEntries(id)[0]?.failure ?? null;
    const activeStatus = progressByRunningId.has(id) ? 'running' : 'waiting';
    const progress = progressByRunningId.get(id) ?? null;
    return { ...job, id, status: failure ? 'failed' : activeStatus, progress, failure };
  }

  function listJobs() {
    return [...jobs.keys()].sort().map((id) => describeJob(jobs.get(id)));
  }

  /** Returns the waiting jobs that pass `canStart` and follow no unfinished job on their paths. */
  function listReadyJobs(canStart) {
    const busyPaths = new Set();
    const readyJobs = [];
    for (const job of listJobs().filter(({ status }) => status !== 'failed')) {
      const isBlocked = job.dependsOn.some((path) => busyPaths.has(path));
      if (job.status === 'waiting' && !isBlocked && canStart(job)) readyJobs.push(job);
      job.dependsOn.forEach((path) => busyPaths.add(path));
    }
    return readyJobs.slice(0, MAX_RUNNING_JOB_COUNT - progressByRunningId.size);
  }

  function waitForOutcome(jobId) {
    if (!jobs.has(jobId)) return Promise.resolve({ status: 'discarded' });
    const { failure } = describeJob(jobs.get(jobId));
    if (failure) return Promise.resolve({ status: 'failed', failure });
    return new Promise((resolve) => {
      resolversByJobId.set(jobId, [...(resolversByJobId.get(jobId) ?? []), resolve]);
    });
  }

  function reportOutcome(jobId, outcome) {
    resolversByJobId.get(jobId)?.forEach((resolve) => resolve(outcome));
    resolversByJobId.delete(jobId);
  }

  function addEntry(entry) {
    if (entry.job) {
      jobs.set(entry.id, entry);
    } else {
      failureEntries.set(entry.id, entry);
      reportOutcome(entry.jobId, { status: 'failed', failure: entry.failure });
    }
  }

  function removeEntry(entry) {
    jobs.delete(entry.id);
    failureEntries.delete(entry.id);
    reportOutcome(entry.id, { status: 'discarded' });
  }

  function setProgress(jobId, progress) {
    // An attempt that timed out can still report progress.
    if (progressByRunningId.has(jobId)) progressByRunningId.set(jobId, progress);
  }

  return {
    addEntry,
    listFailureEntries,
    listJobs,
    listReadyJobs,
    removeEntry,
    reportOutcome,
    setProgress,
    waitForOutcome,
    markRunning: (jobId) => progressByRunningId.set(jobId, null),
    markStopped: (jobId) => progressByRunningId.delete(jobId),
  };
}
