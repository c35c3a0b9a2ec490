// Records which assigned proposals are cached on this device, and purges them when access ends.
//
// A record is { proposalId, opportunityId, perms, thread, openedAt }. Records outlast a restart, so
// a revocation made while the app was closed is acted on at the next start.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { getOpportunityPath, getProposalPath } from '@lib/documentPaths';
import { listPathsToPurge } from '@lib/team/cachedAccess';
import { clearViewedFiles } from '@modules/files';
import { loadDocument, purgeDocuments } from '@services/sync';

// Each record costs two listeners for the whole session.
const MAX_RETAINED_RECORD_COUNT = 25;
const NO_RECORDS = [];

// { [userId]: records }
const useRecordStore = create(() => ({}));

// One key for each record, so that two tabs never rewrite each other's.
const getKeyPrefix = (userId) => `miterline:${userId}:access:`;
const getKey = (userId, { proposalId }) => getKeyPrefix(userId) + proposalId;

export function useAccessRecords(userId) {
  return useRecordStore((recordsByUserId) => recordsByUserId[userId] ?? NO_RECORDS);
}

async function loadAccessRecords(userId) {
  const allKeys = await AsyncStorage.getAllKeys();
  const keys = allKeys.filter((key) => key.startsWith(getKeyPrefix(userId)));
  const entries = await AsyncStorage.multiGet(keys);
  // A key that was removed between the two reads has a null value.
  const records = entries.map(([, json]) => JSON.parse(json)).filter(Boolean);
  records.sort((left, right) => right.openedAt - left.openedAt);
  useRecordStore.setState({ [userId]: records });
  return records;
}

/** Loads the records, and evicts the least recently opened assignments beyond the limit. */
export async function initializeAccessRecords(userId) {
  const records = await loadAccessRecords(userId);
  const evictedRecords = records.slice(MAX_RETAINED_RECORD_COUNT);
  await Promise.all(evictedRecords.map((record) => purgeAccess(userId, record)));
}

async function saveRecord(userId, record) {
  await AsyncStorage.setItem(getKey(userId, record), JSON.stringify(record));
  await loadAccessRecords(userId);
}

/** An existing record keeps its `perms` and `thread`: they say what may already be cached. */
export async function addAccessRecord(userId, record) {
  const storedRecord = JSON.parse(await AsyncStorage.getItem(getKey(userId, record)));
  await saveRecord(userId, { ...record, ...storedRecord, openedAt: Date.now() });
}

/** Purges what `record` allowed and the assignment no longer does, then updates the record. */
export async function reconcileAccess(userId, record, { perms, thread }) {
  if (perms.join() === record.perms.join() && thread === record.thread) return;
  const paths = listPathsToPurge(record, { perms, thread });
  if (paths.length > 0) await Promise.all([...paths.map(purgeDocuments), clearViewedFiles()]);
  await saveRecord(userId, { ...record, perms, thread });
}

/** Purges the proposal and its opportunity, then removes the record. */
export async function purgeAccess(userId, record) {
  const paths = [getProposalPath(record.proposalId), getOpportunityPath(record.opportunityId)];
  await Promise.all([...paths.map(purgeDocuments), clearViewedFiles()]);
  await AsyncStorage.removeItem(getKey(userId, record));
  await loadAccessRecords(userId);
  // Another role, such as a second assignment on the job, may still allow these documents.
  await Promise.all(paths.map(loadDocument));
}

export function reportAccessRecordError(error) {
  console.warn('Access records could not be updated; the next start tries again:', error);
}
