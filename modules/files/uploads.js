// Uploads staged files to Media, directly or as outbox jobs that then store the key in a document.

import { getFileCategory } from '@lib/files';
import {
  copyToDeviceFile,
  getDeviceFileUri,
  readDeviceFileText,
  writeDeviceFile,
} from '@services/deviceFiles';
import {
  defineJob,
  getRootPath,
  getSyncUserId,
  loadDocument,
  readDocument,
  updateDocument,
} from '@services/sync';

import {
  createNotUploadedError,
  getCachedPath,
  getStagedPath,
  getStorageKeyPath,
} from './localFiles';

export const UPLOAD_JOB_TYPE = 'upload';

// A large video uploads slowly on a weak signal, so the short timeout measures only inactivity.
export const UPLOAD_TIMEOUT_MS = 60 * 60_000;
const IDLE_TIMEOUT_MS = 45_000;

const activeUploadsByFileId = new Map();

function uploadWithIdleTimeout(media, file, kind, onProgress) {
  let timer;
  return new Promise((resolve, reject) => {
    function reportProgress(progress) {
      clearTimeout(timer);
      const error = new Error(`Upload of ${file.id} made no progress in ${IDLE_TIMEOUT_MS} ms.`);
      timer = setTimeout(() => reject(error), IDLE_TIMEOUT_MS);
      onProgress?.(progress);
    }
    reportProgress(0);
    media.upload(file, kind, { onProgress: reportProgress }).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

/** Resolves to the storage key of `file`, which may be a copy made before its upload, or null. */
export async function findStorageKey(file) {
  return file.storageKey ?? readDeviceFileText(getSyncUserId(), getStorageKeyPath(file));
}

async function uploadFileOnce(file, kind, { media }, onProgress) {
  const userId = getSyncUserId();
  const existingKey = await findStorageKey(file);
  if (existingKey) return existingKey;

  const uri = await getDeviceFileUri(userId, getStagedPath(file));
  if (!uri) throw createNotUploadedError(file);
  const storageKey = await uploadWithIdleTimeout(media, { ...file, uri }, kind, onProgress);
  await writeDeviceFile(userId, getStorageKeyPath(file), storageKey);
  if (getFileCategory(file) !== 'video') await copyToDeviceFile(userId, getCachedPath(file), uri);
  return storageKey;
}

/** Resolves to `file` with its storage key. Repeated and concurrent calls share one upload. */
export async function uploadStagedFile(file, kind, services, onProgress) {
  if (!activeUploadsByFileId.has(file.id)) {
    const upload = uploadFileOnce(file, kind, services, onProgress);
    activeUploadsByFileId.set(
      file.id,
      upload.finally(() => activeUploadsByFileId.delete(file.id)),
    );
  }
  return { ...file, storageKey: await activeUploadsByFileId.get(file.id) };
}

/** Resolves to true if `field` of the undeleted document at `path` refers to `file`. */
export async function checkFileReference({ file, path, field }) {
  const { document, status } = await loadDocument(path);
  if (status === 'unavailable') throw new Error(`Document ${path} is unavailable.`);
  return document?.[field]?.id === file.id;
}

async function runUpload(target, { services, reportProgress }) {
  const { file, kind, path, field } = target;
  const userId = getSyncUserId();
  if (!(await checkFileReference(target))) return;
  const uploadedFile = await uploadStagedFile(file, kind, services, reportProgress);

  // During the upload, the user can replace the file or sign out.
  const isStillReferenced = readDocument(path)?.[field]?.id === file.id;
  if (userId !== getSyncUserId()) throw new Error(`User ${userId} signed out during an upload.`);
  if (isStillReferenced) updateDocument(path, { [field]: uploadedFile });
}

async function clearFileReference(target) {
  if (await checkFileReference(target)) updateDocument(target.path, target.discardFields);
}

const enqueueUploadJob = defineJob({
  type: UPLOAD_JOB_TYPE,
  run: runUpload,
  onDiscard: clearFileReference,
  timeoutMs: UPLOAD_TIMEOUT_MS,
});

/**
 * Queues the upload of the staged `file`, which `field` of the document at `path` refers to.
 * `discardFields` are written to that document if the user discards the upload.
 */
export function enqueueUpload({ file, kind, path, field, discardFields = { [field]: null } }) {
  return enqueueUploadJob({
    payload: { file, kind, path, field, discardFields },
    label: `Upload ${file.name}`,
    dependsOn: [getRootPath(path)],
  });
}
