// Replaces and deletes the file of a document, and removes media that nothing uses any more.
//
// A target is { file, kind, path, field }: `field` of the document at `path` holds `file`.

import { showUndo } from '@components/common';
import { isFileQueued } from '@lib/fileRetention';
import { removeDeviceFile } from '@services/deviceFiles';
import { callFunction } from '@services/firebase';
import {
  defineJob,
  deleteDocument,
  getRootPath,
  getSyncUserId,
  readJobs,
  restoreDocument,
  updateDocument,
} from '@services/sync';

import { getCachedPath, getStagedPath } from './localFiles';
import { checkFileReference, enqueueUpload, findStorageKey } from './uploads';

// Longer than an Undo offer stays on screen.
const UNDO_PERIOD_MS = 10_000;

const removalTimersByFileId = new Map();

async function removeUnusedMedia(target, { jobId, services }) {
  const { file } = target;
  const userId = getSyncUserId();
  // A send that waits, or that failed and can be retried, still needs the files that it captured.
  const otherJobs = readJobs().filter(({ id }) => id !== jobId);
  if (isFileQueued(file.id, otherJobs) || (await checkFileReference(target))) return;

  const storageKey = await findStorageKey(file);
  if (storageKey) {
    const { isInUse } = await callFunction('checkMediaUse', { storageKey });
    if (isInUse) return;
    await services.media.remove(storageKey);
  }
  await removeDeviceFile(userId, getStagedPath(file));
  await removeDeviceFile(userId, getCachedPath(file));
}

const enqueueRemovalJob = defineJob({ type: 'removeMedia', run: removeUnusedMedia });

/** Queues the removal after the undo period. It does nothing if the file is in use again by then. */
function scheduleMediaRemoval({ file, path, field }) {
  const userId = getSyncUserId();
  function enqueueRemoval() {
    removalTimersByFileId.delete(file.id);
    if (userId !== getSyncUserId()) return;
    enqueueRemovalJob({
      payload: { file, path, field },
      label: `Remove ${file.name}`,
      dependsOn: [getRootPath(path)],
    });
  }

  // A file that is deleted again after an Undo gets a full new undo period.
  clearTimeout(removalTimersByFileId.get(file.id));
  removalTimersByFileId.set(file.id, setTimeout(enqueueRemoval, UNDO_PERIOD_MS));
}

/** Stores `file`, which may be null, in place of `previousFile`, and uploads it if it is staged. */
export function saveFile({ previousFile, ...target }) {
  const { file, path, field } = target;
  updateDocument(path, { [field]: file });
  if (file && !file.storageKey) enqueueUpload(target);
  if (previousFile) scheduleMediaRemoval({ file: previousFile, path, field });
}

/** Deletes the target's document, and shows `message` with Undo. `file` may be null. */
export function deleteDocumentWithFile({ message, ...target }) {
  const { file, path } = target;
  deleteDocument(path);
  if (file) scheduleMediaRemoval(target);
  showUndo(message, () => {
    restoreDocument(path);
    // The first upload job skips a deleted document.
    if (file && !file.storageKey) enqueueUpload(target);
  });
}
