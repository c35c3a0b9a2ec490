// Reads what the app shows and stores about sync.

import { expect } from '@playwright/test';

import { getButton, getHeading } from './locators.js';

// The longest backoff, then a cold start of each function that a job calls.
const SYNC_TIMEOUT_MS = 90_000;

/** `state` is 'saved', 'waiting for connection' or 'needs attention'. */
export const getSyncIndicator = (page, state) => getButton(page, `Sync: ${state}`);

export const openSyncScreen = (page) => page.getByRole('button', { name: /^Sync: / }).click();

/** Call it on the Sync screen. */
export function waitUntilSynced(page) {
  return expect(getHeading(page, 'Everything is saved')).toBeVisible({ timeout: SYNC_TIMEOUT_MS });
}

export function waitUntilStored(page, text) {
  return page.waitForFunction((expected) => JSON.stringify(localStorage).includes(expected), text);
}
