// The Admin SDK's services, initialized on first use.

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

// Without options, initializeApp returns the default app when it already exists.

export function getAdminAuth() {
  return getAuth(initializeApp());
}

export function getDatabase() {
  return getFirestore(initializeApp());
}
