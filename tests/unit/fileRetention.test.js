// Which staged and cached files are removed from the device.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  MAX_FILE_CACHE_BYTES,
  selectEvictedEntries,
  selectExpiredStagedEntries,
  STAGED_FILE_GRACE_PERIOD_MS,
} from '../../lib/fileRetention.js';

const stagedEntries = [
  { name: 'file-1.jpg', modifiedAt: 0 },
  { name: 'file-1.jpg.key', modifiedAt: 0 },
];
const cachedEntries = ['logo.png', 'older.jpg', 'newer.jpg'].map((name, modifiedAt) => ({
  name,
  modifiedAt,
  sizeBytes: MAX_FILE_CACHE_BYTES / 2,
}));
const AFTER_GRACE_PERIOD = STAGED_FILE_GRACE_PERIOD_MS + 1;

function listEvictedNames(pinEntries) {
  return selectEvictedEntries({ cachedEntries, pinEntries }).map(({ name }) => name);
}

test('a staged file that no job needs expires with its storage key record', () => {
  const expired = selectExpiredStagedEntries({ stagedEntries, jobs: [], now: AFTER_GRACE_PERIOD });
  assert.deepEqual(expired, stagedEntries);
});

test('a staged file is kept during the grace period', () => {
  const now = STAGED_FILE_GRACE_PERIOD_MS;
  assert.deepEqual(selectExpiredStagedEntries({ stagedEntries, jobs: [], now }), []);
});

test('a staged file is kept while any job refers to it', () => {
  const jobs = [{ payload: { document: { pages: [{ files: [{ id: 'file-1' }] }] } } }];
  assert.deepEqual(
    selectExpiredStagedEntries({ stagedEntries, jobs, now: AFTER_GRACE_PERIOD }),
    [],
  );
});

test('a full cache evicts its oldest file', () => {
  assert.deepEqual(listEvictedNames([]), ['logo.png']);
});

test('a pinned file outlasts newer unpinned files', () => {
  assert.deepEqual(listEvictedNames([{ name: 'logo.png', modifiedAt: 1 }]), ['older.jpg']);
});
