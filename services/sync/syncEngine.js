// One user's sync: edit -> store -> outbox -> server -> listeners -> store.
// The storage, the server and the clock are parameters, so it runs on any platform.

import { findById } from '../../lib/collections.js';
import { createStamp, findNewestStamp } from '../../lib/stamps.js';
import { createConnectionMonitor } from './connectionMonitor.js';
import { createDocumentCache } from './documentCache.js';
import { createEditFlusher } from './editFlusher.js';
import { createEditQueue, mergeWritesByPath } from './editQueue.js';
import { createJobQueue } from './jobQueue.js';
import { createJobRunner } from './jobRunner.js';
import { createOutbox } from './outbox.js';
import { getRootPath } from './paths.js';
import { createPrefetcher } from './prefetcher.js';
import { createReplica } from './replica.js';
import { createKeyPrefixes, removeKeys } from './storageKeys.js';
import { createSubscriptions } from './subscriptions.js';
import { summarizeSync, updateSyncStore } from './syncStore.js';

const EDIT_DEBOUNCE_MS = 800;
// The tab that queued an entry sends it, unless that tab has been closed.
const TAB_FAILOVER_DELAY_MS = 15_000;

/**
 * `storage` has AsyncStorage's interface, `remote` that of createFirestoreRemote, `writerId`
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
  const keyPrefixes = createKeyPrefixes(userId);
  const changedPaths = new Set();
  let newestStamp = '';
  let isStopped = false;
  let failoverTimer;

  const editQueue = createEditQueue();
  const jobQueue = createJobQueue();

  const connection = createConnectionMonitor({
    remote,
    onChange() {
      jobRunner.cancelRetries();
      publishStateAndFlush();
    },
  });

  const cache = createDocumentCache({
    storage,
    keyPrefix: keyPrefixes.cache,
    isPinned: (path) =>
      subscriptions.isCollectionInUse(path) || hasUnsyncedEdits(getRootPath(path)),
  });

  const replica = createReplica({
    cache,
    hasUnsyncedEdits,
    onChange(path, document) {
      observeStamps(Object.values(document?.stamps ?? {}));
      changedPaths.add(path);
    },
  });

  const outbox = createOutbox({
    storage,
    keyPrefix: keyPrefixes.outbox,
    freeSpace: cache.evictRow,
    beforeExternalRemove: (entries) =>
      replica.reloadDocuments(entries.flatMap(({ writes = [] }) => writes.map(({ path }) => path))),
    onAdd: indexEntry,
    onSave: removeSupersededEntries,
    onSaveFailure: publishState,
    // The failed save evicted the whole cache.
    onSaveRecovery: replica.markAllUnsaved,
    onRemove: unindexEntry,
  });

  const subscriptions = createSubscriptions({
    connection,
    editQueue,
    replica,
    onChange: publishState,
  });

  const jobRunner = createJobRunner({
    connection,
    editQueue,
    jobQueue,
    outbox,
    jobHandlers,
    services,
    issueStamp,
    onChange: publishState,
  });

  const editFlusher = createEditFlusher({
    connection,
    editQueue,
    outbox,
    replica,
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

    const isOnline = connection.isOnline();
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

  function publishStateAndFlush(delayMs = 0) {
    publishState();
    editFlusher.scheduleFlush(delayMs);
  }

  function clearJobFailures(jobId) {
    jobQueue.listFailureEntries(jobId).forEach(({ id }) => outbox.removeEntry(id));
  }

  return {
    userId,
    hasUnsyncedEdits,
    prefetchQuery: createPrefetcher({ replica, subscriptions, onLoad: publishState }),
    saveOutbox: outbox.saveChanges,
    setOnline: connection.setHasNetwork,
    subscribeToQuery: subscriptions.subscribeToQuery,
    waitForJob: jobQueue.waitForOutcome,

    async start() {
      await cache.loadIndex();
      await outbox.reloadEntries();
      publishStateAndFlush();
    },

    async stop({ purgeCache = false, purgeOutbox = false } = {}) {
      isStopped = true;
      clearTimeout(failoverTimer);
      connection.setHasNetwork(false);
      subscriptions.closeAll();
      await replica.closeReplica({ purgeCache });
      await outbox.saveChanges();
      if (purgeOutbox) await removeKeys(storage, keyPrefixes.user);
    },

    /** Call when another tab has changed the storage `key`. */
    async handleStorageChange(key) {
      if (!key.startsWith(keyPrefixes.outbox)) return;
      clearTimeout(failoverTimer);
      failoverTimer = setTimeout(publishStateAndFlush, TAB_FAILOVER_DELAY_MS);
      await outbox.reloadEntries();
      subscriptions.startDeferredListeners();
      publishState();
    },

    saveDocuments(writes) {
      if (writes.length === 0) return;
      outbox.addEntry({ id: issueStamp(), writes: mergeWritesByPath(writes) });
      publishStateAndFlush(EDIT_DEBOUNCE_MS);
    },

    retryEdits(rootPath) {
      editQueue.listPathsWithin(rootPath).forEach(editQueue.clearRefusal);
      publishStateAndFlush();
    },

    /** Returns the discarded writes, oldest first. */
    discardEdits(rootPath) {
      const paths = editQueue.listPathsWithin(rootPath);
      const writes = paths.flatMap(editQueue.getWrites);
      for (const path of paths) {
        editQueue.removeWrites(path, () => true).forEach(outbox.removeEntry);
        changedPaths.add(path);
      }
      publishStateAndFlush();
      return writes;
    },

    enqueueJob(job) {
      const id = issueStamp();
      outbox.addEntry({ id, job });
      publishStateAndFlush();
      return id;
    },

    retryJob(jobId) {
      clearJobFailures(jobId);
      jobRunner.cancelRetries();
      publishStateAndFlush();
    },

    /** Resolves to false if the job is running or finished, and so cannot be discarded. */
    async discardJob(jobId) {
      const job = findById(jobQueue.listJobs(), jobId);
      if (!job || job.status === 'running') return false;
      outbox.removeEntry(jobId);
      clearJobFailures(jobId);
      publishStateAndFlush();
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
