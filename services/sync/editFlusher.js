// Sends queued edits to the server: parents first, independent documents concurrently.

import { applyStampedWrite } from '../../lib/stamps.js';
import { attemptOperation, getRetryDelayMs } from './attempts.js';
import { createSerialQueue } from './serialQueue.js';

const COMMIT_TIMEOUT_MS = 15_000;
const COMMIT_BATCH_SIZE = 16;

function combineWrites(writes) {
  const { stamps, ...fields } = writes.reduce(applyStampedWrite, { stamps: {} });
  return { fields, stamps };
}

export function createEditFlusher({
  connection,
  editQueue,
  outbox,
  replica,
  onCommit,
  onFlushEnd,
}) {
  const runInOrder = createSerialQueue();
  let timer;
  let failureCount = 0;

  async function commitDocument(path) {
    const writes = editQueue.getWrites(path);
    const commitWrites = () => connection.commitWrite(path, combineWrites(writes));
    const { status, result, failure } = await attemptOperation(commitWrites, COMMIT_TIMEOUT_MS);
    // An edit made during the attempt may have corrected the refused value.
    if (status === 'failed' && editQueue.getWrites(path) === writes) {
      editQueue.setRefusal(path, failure);
    }
    if (status !== 'done') return { status, emptiedEntryIds: [] };

    await replica.applyAcknowledgement(path, result);
    const emptiedEntryIds = editQueue.removeWrites(path, (write) => writes.includes(write));
    return { status, emptiedEntryIds };
  }

  /** Attempts each ready document once. Stops early when a whole batch gets no answer. */
  async function commitReadyDocuments() {
    const outcomesByPath = new Map();
    while (connection.hasNetwork()) {
      const paths = editQueue
        .listReadyPaths()
        .filter((path) => !outcomesByPath.has(path))
        .slice(0, COMMIT_BATCH_SIZE);
      if (paths.length === 0) break;

      const outcomes = await Promise.all(paths.map(commitDocument));
      paths.forEach((path, index) => outcomesByPath.set(path, outcomes[index]));
      onCommit(paths);
      if (outcomes.every(({ status }) => status === 'interrupted')) break;
    }
    return [...outcomesByPath.values()];
  }

  async function flushEdits() {
    if (!connection.hasNetwork()) return;
    await outbox.reloadEntries();
    const outcomes = await commitReadyDocuments();

    // The cache must hold an edit before the outbox drops it, or an offline restart would miss it.
    await replica.saveChanges();
    outcomes.flatMap(({ emptiedEntryIds }) => emptiedEntryIds).forEach(outbox.removeEntry);

    const wasInterrupted = outcomes.some(({ status }) => status === 'interrupted');
    failureCount = wasInterrupted ? failureCount + 1 : 0;
    if (wasInterrupted) scheduleFlush(getRetryDelayMs(failureCount));
    onFlushEnd();
  }

  function scheduleFlush(delayMs) {
    clearTimeout(timer);
    if (connection.hasNetwork()) timer = setTimeout(() => runInOrder(flushEdits), delayMs);
  }

  return { scheduleFlush, isRetrying: () => failureCount > 0 };
}
