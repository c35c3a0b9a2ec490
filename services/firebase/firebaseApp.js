// Initializes the Firebase app from the settings that the entry point passes.

import { getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { createAuthPersistence } from './authPersistence';

const DEFAULT_CALL_TIMEOUT_MS = 30_000;
// The name under which functions/index.js exports the functions.
const FUNCTION_GROUP = 'api';

export function initializeFirebase({ config, emulators }) {
  // Fast Refresh runs the caller again, and Auth can be initialized only once.
  if (getApps().length > 0) return;

  const auth = initializeAuth(initializeApp(config), { persistence: createAuthPersistence() });
  if (emulators) {
    const { host, authPort, firestorePort, functionsPort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    connectFirestoreEmulator(getFirestore(), host, firestorePort);
    connectFunctionsEmulator(getFunctions(), host, functionsPort);
  }
}

export function getFirebaseAuth() {
  return getAuth();
}

export function getDatabase() {
  return getFirestore();
}

export async function callFunction(name, data, { timeoutMs = DEFAULT_CALL_TIMEOUT_MS } = {}) {
  const callable = httpsCallable(getFunctions(), `${FUNCTION_GROUP}-${name}`, {
    timeout: timeoutMs,
  });
  const response = await callable(data);
  return response.data;
}
