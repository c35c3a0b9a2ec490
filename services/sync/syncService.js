// Runs the sync engine for the signed-in user, and gives modules its write, read and job calls.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { doc, getCountFromServer, getDocFromServer } from 'firebase/firestore';

import { getUserPath } from '@lib/documentPaths';

import { getDatabase } from '../firebase';
import { buildFirestoreQuery, createFirestoreRemote } from './firestoreRemote';
import { subscribeToNetworkStatus } from './networkStatus';
import { createDocumentQuery, matchesQuery } from './queries';
import { createSerialQueue } from './serialQueue';
import { subscribeToStorageChanges } from './storageChanges';
import { createKeyPrefixes, removeKeys } from './storageKeys';
import { createSyncEngine } from './syncEngine';
import { createSyncStore, selectDocument, selectDocuments, selectStatus } from './syncStore';

const WRITER_ID_LENGTH = 8;

export const syncStore = createSyncStore();

const jobHandlers = new Map();
const runInOrder = createSerialQueue();
let engine = null;
let unsubscribeFromNetwork = null;
let unsubscribeFromStorage = null;

export function createId() {
  return randomUUID();
}

async function fetchCompanyId(userId) {
  const user = readDocument(getUserPath(userId));
  if (user?.companyId) return user.companyId;
  return (await getDocFromServer(doc(getDatabase(), 'users', userId))).get('companyId');
}

export function startSync({ userId, services }) {
  return runInOrder(async () => {
    await stopEngine();
    engine = createSyncEngine({
      userId,
      writerId: createId().slice(0, WRITER_ID_LENGTH),
      store: syncStore,
      storage: AsyncStorage,
      remote: createFirestoreRemote({
        database: getDatabase(),
        userId,
        getCompanyId: () => fetchCompanyId(userId),
      }),
      jobHandlers,
      services,
    });
    await engine.start();
    unsubscribeFromNetwork = subscribeToNetworkStatus(engine.setOnline);
    unsubscribeFromStorage = subscribeToStorageChanges(engine.handleStorageChange);
  });
}

async function stopEngine(options) {
  unsubscribeFromNetwork?.();
  unsubscribeFromStorage?.();
  await engine?.stop(options);
  engine = null;
  syncStore.setState(syncStore.getInitialState());
}

/** `options` is { purgeCache, purgeOutbox }. By default both stay on the device. */
export function stopSync(options) {
  return runInOrder(() => stopEngine(options));
}

/** Purges the cache of a user for whom sync is not running. */
export function purgeStoredCache(userId) {
  return runInOrder(() => removeKeys(AsyncStorage, createKeyPrefixes(userId).cache));
}

/** Jobs run before the account has loaded, and offline even before Auth has reported its user. */
export const getSyncUserId = () => engine?.userId;

/**
 * Applies `writes` on the device at once and atomically, and queues them for the server.
 * A write is { path, fields, isNew?, dependsOn? }. `dependsOn` is the path of a document that must
 * be created first; a parent in `path` is implied.
 */
export function saveDocuments(writes) {
  engine.saveDocuments(writes);
}

export const createDocument = (path, fields) => saveDocuments([{ path, fields, isNew: true }]);
export const updateDocument = (path, fields) => saveDocuments([{ path, fields }]);
export const deleteDocument = (path) => updateDocument(path, { deleted: true });
export const restoreDocument = (path) => updateDocument(path, { deleted: false });

export const retryEdits = (rootPath) => engine.retryEdits(rootPath);
/** Returns the discarded writes, which saveDocuments restores. */
export const discardEdits = (rootPath) => engine.discardEdits(rootPath);
export const hasUnsyncedEdits = (path) => engine?.hasUnsyncedEdits(path) ?? false;

/** Tries again to store the outbox entries that full storage refused. */
export const saveOutbox = () => engine.saveOutbox();

/** Removes the document or collection at `path`, and all under it, from the screen and cache. */
export const purgeDocuments = (path) => engine.purgeDocuments(path);

export const subscribeToQuery = (query) => engine?.subscribeToQuery(query);
export const prefetchQuery = (query, revision) => engine?.prefetchQuery(query, revision);
export const readDocument = (path) => selectDocument(syncStore.getState(), path);
export const readCollection = (query) => selectDocuments(syncStore.getState(), query);

function waitForQuery(query) {
  const unsubscribeFromQuery = engine.subscribeToQuery(query);
  return new Promise((resolve) => {
    const unsubscribeFromStore = syncStore.subscribe(resolveIfSettled);
    resolveIfSettled(syncStore.getState());

    function resolveIfSettled(state) {
      const status = selectStatus(state, query);
      if (status === 'loading') return;
      unsubscribeFromStore();
      unsubscribeFromQuery();
      resolve(status);
    }
  });
}

export async function loadDocument(path) {
  const status = await waitForQuery(createDocumentQuery(path));
  return { document: status === 'ready' ? readDocument(path) : null, status };
}

/** Resolves to the device's undeleted matches for `query`, detached ones too. */
export async function loadStoredDocuments(query) {
  await waitForQuery(query);
  return Object.values(syncStore.getState().collections[query.path] ?? {})
    .filter((document) => !document.deleted && matchesQuery(document, query))
    .map(({ isDetached, ...document }) => document);
}

/** Counts the documents that `query` selects on the server, at one read for each thousand. */
export async function fetchDocumentCount(query) {
  const snapshot = await getCountFromServer(buildFirestoreQuery(getDatabase(), query));
  return snapshot.data().count;
}

/**
 * Registers a job type and returns the function that enqueues it. `run` may be called more than
 * once for a job, so it must be idempotent on `jobId`. A refusal fails the job; any other error
 * retries it. A job waits for the edits under its `dependsOn` paths and for earlier jobs on them.
 */
export function defineJob({ type, run, onDiscard, timeoutMs }) {
  jobHandlers.set(type, { run, onDiscard, timeoutMs });
  return ({ payload, label, dependsOn = [] }) =>
    engine.enqueueJob({ type, payload, label, dependsOn });
}

export const readJobs = () => syncStore.getState().jobs;
export const retryJob = (jobId) => engine.retryJob(jobId);
export const discardJob = (jobId) => engine.discardJob(jobId);
export const waitForJob = (jobId) => engine.waitForJob(jobId);

/** Queues a discarded job again, under a new id. It does not reverse the type's `onDiscard`. */
export function restoreJob({ type, payload, label, dependsOn }) {
  engine.enqueueJob({ type, payload, label, dependsOn });
}
