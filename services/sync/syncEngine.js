// One user's sync: edit -> store -> outbox -> server -> listeners -> store.
// The storage, the server and the clock are parameters, so it runs on any platform.

import { createStamp, findNewestStamp } from '../../lib/stamps.js';
import { createDocumentCache } from './documentCache.js';
import { createEditFlusher } from './editFlusher.js';
import { createEditQueue } from './editQueue.js';
import { createJobQueue } from './jobQueue.js';
import { createJobRunner } from './jobRunner.js';
import { createOutbox } from './outbox.js';
import { getRootPath } from './paths.js';
import { createReplica } from './replica.js';
import { createSubscriptions } from './subscriptions.js';
import { summarizeSync, updateSyncStore } from './syncStore.js';

const EDIT_DEBOUNCE_MS = 800;

/** The writes of an entry share one stamp, so several writes to one path must become one. */
function mergeWritesByPath(writes) {
  const writesByPath = new Map();
  for (const write of writes) {
    const earlier = writesByPath.get(write.path);
    const fields = { ...earlier?.fields, ...write.fields };
    writesByPath.set(write.path, { ...earlier, ...write, fields });
  }
  return [...writesByPath.values()];
}

/**
 * `storage` has AsyncStorage's interface, `remote` is { commitWrite, listenToQuery }, `writerId`
 * is unique to this process or tab, and `jobHandlers` maps a job type to its definition.
 */
export function createSyncEngine({
  userId,
  writerId,
  store,
  storage,
  remote,
  jobHandlers,
  services,
  getNow = Date.now,
}) {
  const keyPrefix = `miterline:${userId}:`;
  const changedPaths = new Set();
  let newestStamp = '';
  let isOnline = true;
  let isStopped = false;

  const isActive = () => isOnline && !isStopped;
  const editQueue = createEditQueue();
  const jobQueue = createJobQueue();

  const cache = createDocumentCache({
    storage,
    keyPrefix: `${keyPrefix}cache:`,
    isPinned: (path) =>
      subscriptions.isCollectionInUse(path) || hasUnsyncedEdits(getRootPath(path)),
  });

  const replica = createReplica({
    cache,
    onChange(path, document) {
      observeStamps(Object.values(document?.stamps ?? {}));
      changedPaths.add(path);
    },
  });

  const outbox = createOutbox({
    storage,
    keyPrefix: `${keyPrefix}outbox:`,
    freeSpace: cache.evictRow,
    onAdd: indexEntry,
    onSave: removeSupersededEntries,
    onSaveFailure: publishState,
    onRemove: unindexEntry,
  });

  const subscriptions = createSubscriptions({
    editQueue,
    remote,
    replica,
    isOnline: () => isOnline,
    onChange: publishState,
  });

  const jobRunner = createJobRunner({
    editQueue,
    jobQueue,
    outbox,
    jobHandlers,
    services,
    issueStamp,
    isActive,
    onChange: publishState,
  });

  const editFlusher = createEditFlusher({
    editQueue,
    outbox,
    remote,
    replica,
    isActive,
    onCommit(paths) {
      paths.forEach((path) => changedPaths.add(path));
      publishState();
    },
    onFlushEnd() {
      subscriptions.startDeferredListeners();
      jobRunner.startReadyJobs();
    },
  });

  function observeStamps(stamps) {
    newestStamp = findNewestStamp([newestStamp, ...stamps]);
  }

  function issueStamp() {
    newestStamp = createStamp({ now: getNow(), newestStamp, writerId });
    return newestStamp;
  }

  function hasUnsyncedEdits(path) {
    return editQueue.listPathsWithin(path).length > 0;
  }

  function indexEntry(entry) {
    observeStamps([entry.id]);
    (entry.writes ? editQueue : jobQueue).addEntry(entry);
    entry.writes?.forEach(({ path }) => changedPaths.add(path));
  }

  function unindexEntry(entry) {
    jobQueue.removeEntry(entry);
    for (const { path } of entry.writes ?? []) {
      editQueue.removeWrites(path, (write) => write.entryId === entry.id);
      changedPaths.add(path);
    }
  }

  function removeSupersededEntries(savedEntry) {
    if (savedEntry.writes) editQueue.removeSupersededWrites(savedEntry).forEach(outbox.removeEntry);
    publishState();
  }

  function publishState() {
    if (isStopped) return;
    const documentsByPath = [...changedPaths].map((path) => [
      path,
      editQueue.applyWrites(path, replica.getDocument(path)),
    ]);
    changedPaths.clear();

    const editGroups = editQueue.listGroups();
    const jobs = jobQueue.listJobs();
    const isRetrying = editFlusher.isRetrying() || jobs.some(({ id }) => jobRunner.isRetrying(id));
    const summary = summarizeSync({
      editGroups,
      jobs,
      isStorageFull: outbox.isStorageFull(),
      isStalled: !isOnline || isRetrying,
    });
    const statuses = subscriptions.getStatuses();
    updateSyncStore(store, documentsByPath, { editGroups, isOnline, jobs, statuses, summary });
  }

  function publishAndFlush(delayMs = 0) {
    publishState();
    editFlusher.scheduleFlush(delayMs);
  }

  function clearJobFailures(jobId) {
    jobQueue.listFailureEntries(jobId).forEach(({ id }) => outbox.removeEntry(id));
  }

  return {
    userId,
    hasUnsyncedEdits,
    subscribeToQuery: subscriptions.subscribeToQuery,
    waitForJob: jobQueue.waitForOutcome,

    async start() {
      await cache.loadIndex();
      await outbox.reloadEntries();
      publishAndFlush();
    },

    async stop({ purgeCache = false, purgeOutbox = false } = {}) {
      isStopped = true;
      editFlusher.cancelFlush();
      jobRunner.cancelRetries();
      subscriptions.closeAll();
      await replica.close({ purgeCache });
      await outbox.saveChanges();
      if (purgeOutbox) {
        const keys = await storage.getAllKeys();
        await storage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
      }
    },

    setOnline(value) {
      isOnline = value;
      jobRunner.cancelRetries();
      outbox.saveChanges();
      publishAndFlush();
    },

    saveDocuments(writes) {
      if (writes.length === 0) return;
      outbox.addEntry({ id: issueStamp(), writes: mergeWritesByPath(writes) });
      publishAndFlush(EDIT_DEBOUNCE_MS);
    },

    retryEdits(rootPath) {
      editQueue.listPathsWithin(rootPath).forEach(editQueue.clearRefusal);
      publishAndFlush();
    },

    discardEdits(rootPath) {
      for (const path of editQueue.listPathsWithin(rootPath)) {
        editQueue.removeWrites(path, () => true).forEach(outbox.removeEntry);
        changedPaths.add(path);
      }
      publishAndFlush();
    },

    enqueueJob(job) {
      const id = issueStamp();
      outbox.addEntry({ id, job });
      publishAndFlush();
      return id;
    },

    retryJob(jobId) {
      clearJobFailures(jobId);
      jobRunner.cancelRetries();
      publishAndFlush();
    },

    /** Resolves to false if the job is running or finished, and so cannot be discarded. */
    async discardJob(jobId) {
      const job = jobQueue.listJobs().find(({ id }) => id === jobId);
      if (!job || job.status === 'running') return false;
      outbox.removeEntry(jobId);
      clearJobFailures(jobId);
      publishAndFlush();
      await jobHandlers.get(job.type).onDiscard?.(job.payload, { jobId, services });
      return true;
    },

    async purgeDocuments(path) {
      await replica.purgePath(path);
      subscriptions.restartListeners(path);
      publishState();
    },
  };
}
