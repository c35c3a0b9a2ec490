// Small per-user values, such as preferences, that follow the user across devices.

import { useCallback } from 'react';

import { getUserStatePath } from '@lib/documentPaths';
import { readDocument, updateDocument, useDocument } from '@services/sync';

import { useSessionStore } from './sessionStore';

function getStatePath(key) {
  return getUserStatePath(useSessionStore.getState().identity.userId, key);
}

/** Returns what the device holds. A mounted useUserState for `key` keeps that current. */
export function getUserState(key, defaultValue) {
  return readDocument(getStatePath(key))?.value ?? defaultValue;
}

export function setUserState(key, value) {
  updateDocument(getStatePath(key), { value });
}

/** Returns [value, setValue, status]. */
export function useUserState(key, defaultValue) {
  const { document, status } = useDocument(getStatePath(key));
  const setValue = useCallback((value) => setUserState(key, value), [key]);
  return [document?.value ?? defaultValue, setValue, status];
}
