// The device's copies of files: staged ones that await their upload, and a bounded cache.
//
// A FileRef is { id, storageKey, name, mimeType, sizeBytes }. `storageKey` is null until uploaded.

import { Image } from 'expo-image';

import { selectEvictedEntries, selectExpiredStagedEntries } from '@lib/fileRetention';
import { getStoredFileName } from '@lib/files';
import {
  CACHE_DIRECTORY,
  copyToDeviceFile,
  getDeviceFileUri,
  listDeviceFiles,
  removeDeviceFile,
  writeDeviceFile,
} from '@services/deviceFiles';
import { createId, getSyncUserId, readJobs, RefusalError } from '@services/sync';
import { readUriBytes } from '@utils/readUriBytes';

// Like the outbox, staged files outlive a sign-out.
const STAGED_DIRECTORY = 'staged';
const CACHED_DIRECTORY = `${CACHE_DIRECTORY}/files`;
const PINS_DIRECTORY = `${CACHE_DIRECTORY}/pins`;

export const getStagedPath = (file) => `${STAGED_DIRECTORY}/${getStoredFileName(file)}`;
export const getCachedPath = (file) => `${CACHED_DIRECTORY}/${getStoredFileName(file)}`;

/** The storage key is recorded here once a staged file is uploaded, so that it uploads once. */
export const getStorageKeyPath = (file) => `${getStagedPath(file)}.key`;

/** Copies a picked file out of the picker's temporary storage, and resolves to its FileRef. */
export async function stageFile({ uri, name, mimeType, sizeBytes }) {
  const file = { id: createId(), storageKey: null, name, mimeType, sizeBytes };
  await copyToDeviceFile(getSyncUserId(), getStagedPath(file), uri);
  return file;
}

/** Resolves to the URI of the device's copy of `file`, or else to its URL in Media. */
export async function resolveFileUri(file, { media }) {
  const userId = getSyncUserId();
  const localUri =
    (await getDeviceFileUri(userId, getCachedPath(file))) ??
    (await getDeviceFileUri(userId, getStagedPath(file)));
  if (localUri) return localUri;
  if (file.storageKey) return media.getUrl(file.storageKey);
  throw createNotUploadedError(file);
}

export function createNotUploadedError(file) {
  const message = `“${file.name}” hasn’t been uploaded from the device that added it.`;
  return new RefusalError(message, 'file-not-uploaded');
}

export async function readFileBytes(file, services) {
  return readUriBytes(await resolveFileUri(file, services));
}

/** Caches `file` for offline use, to be evicted last. Resolves to the URI of that copy. */
export async function pinFile(file, services) {
  const userId = getSyncUserId();
  const cachedPath = getCachedPath(file);
  if (!(await getDeviceFileUri(userId, cachedPath))) {
    await copyToDeviceFile(userId, cachedPath, await resolveFileUri(file, services));
  }
  await writeDeviceFile(userId, `${PINS_DIRECTORY}/${getStoredFileName(file)}`, '');
  return getDeviceFileUri(userId, cachedPath);
}

/** Removes the staged files that no job needs, and the cached files beyond the cache's limit. */
export async function removeUnusedFiles() {
  const userId = getSyncUserId();
  const jobs = readJobs();
  const [stagedEntries, cachedEntries, pinEntries] = await Promise.all(
    [STAGED_DIRECTORY, CACHED_DIRECTORY, PINS_DIRECTORY].map((directory) =>
      listDeviceFiles(userId, directory),
    ),
  );
  for (const { name } of selectExpiredStagedEntries({ stagedEntries, jobs, now: Date.now() })) {
    await removeDeviceFile(userId, `${STAGED_DIRECTORY}/${name}`);
  }
  for (const { name } of selectEvictedEntries({ cachedEntries, pinEntries })) {
    await removeDeviceFile(userId, `${PINS_DIRECTORY}/${name}`);
    await removeDeviceFile(userId, `${CACHED_DIRECTORY}/${name}`);
  }
}

/** Empties the image cache, which is the only store of files that were merely viewed. */
export function clearViewedFiles() {
  return Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
