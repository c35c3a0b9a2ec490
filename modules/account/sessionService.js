// Follows Firebase Auth: starts sync for the user who signs in, and stops it when they leave.

import { onAuthStateChanged, signOut } from 'firebase/auth';

import { CACHE_DIRECTORY, removeDeviceDirectory } from '@services/deviceFiles';
import { getFirebaseAuth } from '@services/firebase';
import { purgeStoredCache, startSync, stopSync } from '@services/sync';

import { lastUserRecord } from './deviceRecords';
import { getSessionStatus, useSessionStore } from './sessionStore';

// At launch, Auth reports its stored user only after a request, which can hang for a minute.
const AUTH_START_TIMEOUT_MS = 2000;
const SIGN_OUT_TASK_TIMEOUT_MS = 3000;

const signOutTasks = new Set();
// { userId, services } from the start of a session until its end.
let activeSession = null;

function clearSessionState() {
  const status = getSessionStatus() === 'starting' ? 'starting' : 'loading';
  useSessionStore.setState({ status, identity: null, account: null, isVerified: false });
}

async function beginSession({ uid, email, emailVerified }, services) {
  useSessionStore.setState({ isEmailConfirmed: emailVerified });
  if (activeSession?.userId === uid) return;

  const previousSessionEnd = endSession();
  const session = { userId: uid, services };
  activeSession = session;
  await Promise.all([
    previousSessionEnd,
    startSync(session),
    lastUserRecord.write({ uid, email, emailVerified }),
  ]);
  if (activeSession === session) useSessionStore.setState({ identity: { userId: uid, email } });
}

async function endSession({ purgeOutbox = false } = {}) {
  const session = activeSession;
  activeSession = null;
  clearSessionState();
  if (!session) return;

  await stopSync({ purgeCache: true, purgeOutbox });
  // Files outside the cache directory are waiting for upload, so they belong with the outbox.
  if (purgeOutbox) await removeDeviceDirectory(session.userId);
  else await removeDeviceDirectory(session.userId, CACHE_DIRECTORY);
}

// A user who was deleted or revoked while the app was closed has a cache, but no session to end.
async function purgeLastUser() {
  const lastUser = await lastUserRecord.read();
  if (!lastUser) return;
  await lastUserRecord.remove();
  await purgeStoredCache(lastUser.uid);
  await removeDeviceDirectory(lastUser.uid, CACHE_DIRECTORY);
}

async function handleSignedOut() {
  await Promise.all([endSession(), purgeLastUser()]);
  if (!activeSession) useSessionStore.setState({ status: 'signedOut' });
}

/** Keeps the session in sync with Auth until the returned function is called. */
export function watchSession(services) {
  let hasAuthReported = false;

  const timer = setTimeout(async () => {
    const lastUser = await lastUserRecord.read();
    if (lastUser && !hasAuthReported) beginSession(lastUser, services);
  }, AUTH_START_TIMEOUT_MS);

  const unsubscribe = onAuthStateChanged(getFirebaseAuth(), (authUser) => {
    hasAuthReported = true;
    if (authUser) beginSession(authUser, services);
    else handleSignedOut();
  });

  return function stopWatching() {
    clearTimeout(timer);
    unsubscribe();
    activeSession = null;
    useSessionStore.setState(useSessionStore.getInitialState());
    stopSync();
  };
}

/**
 * Runs `task({ userId, services })` before each sign-out, while the user can still reach the
 * server. A task that fails or times out does not stop the sign-out. Returns `unregister`.
 */
export function registerSignOutTask(task) {
  signOutTasks.add(task);
  return function unregister() {
    signOutTasks.delete(task);
  };
}

async function runSignOutTasks(session) {
  async function runTask(task) {
    try {
      await task(session);
    } catch (error) {
      console.warn('Sign-out task failed:', error);
    }
  }

  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, SIGN_OUT_TASK_TIMEOUT_MS);
  });
  await Promise.race([Promise.all([...signOutTasks].map(runTask)), timeout]);
  clearTimeout(timer);
}

/** Purges the user's cache. Their outbox stays on the device unless `options.purgeOutbox` is set. */
export async function signOutUser(options) {
  const session = activeSession;
  if (!session) return;
  await runSignOutTasks(session);
  if (activeSession !== session) return;
  // Sync stops first, or the server would refuse its queued work as unauthenticated.
  await endSession(options);
  await signOut(getFirebaseAuth());
}
