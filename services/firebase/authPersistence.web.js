// Keeps the signed-in user in IndexedDB in browsers.

import { indexedDBLocalPersistence } from 'firebase/auth';

export function createAuthPersistence() {
  return indexedDBLocalPersistence;
}
