// Decides which copies of files to remove from the device. An entry is { name, sizeBytes, modifiedAt }.

import { BYTES_PER_MEGABYTE } from './limits.js';

export const MAX_FILE_CACHE_BYTES = 500 * BYTES_PER_MEGABYTE;

// An open form, possibly in another tab, can hold a staged file that no job refers to yet.
export const STAGED_FILE_GRACE_PERIOD_MS = 24 * 60 * 60 * 1000;

/** Returns true if the payload of any of `jobs`, whatever its shape, refers to `fileId`. */
export function isFileQueued(fileId, jobs) {
  return jobs.some((job) => JSON.stringify(job.payload).includes(fileId));
}

export function selectExpiredStagedEntries({ stagedEntries, jobs, now }) {
  return stagedEntries.filter(({ name, modifiedAt }) => {
    const [fileId] = name.split('.');
    return now - modifiedAt > STAGED_FILE_GRACE_PERIOD_MS && !isFileQueued(fileId, jobs);
  });
}

/**
 * Returns the cached entries that exceed MAX_FILE_CACHE_BYTES. Pinned files are kept before the
 * others, and the most recent first within each group. A pin has the name of its cached file.
 */
export function selectEvictedEntries({ cachedEntries, pinEntries }) {
  const pinnedAtByName = new Map(pinEntries.map(({ name, modifiedAt }) => [name, modifiedAt]));
  const getPinnedAt = ({ name }) => pinnedAtByName.get(name) ?? 0;
  const entriesByPriority = [...cachedEntries].sort(
    (left, right) => getPinnedAt(right) - getPinnedAt(left) || right.modifiedAt - left.modifiedAt,
  );

  let totalBytes = 0;
  return entriesByPriority.filter(({ sizeBytes }) => {
    totalBytes += sizeBytes;
    return totalBytes > MAX_FILE_CACHE_BYTES;
  });
}
