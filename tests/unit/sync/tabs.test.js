// What one browser tab does with the outbox entries of another.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createKeyPrefixes } from '../../../services/sync/storageKeys.js';
import { setUpSync } from './syncHarness.js';

const OUTBOX_KEY = `${createKeyPrefixes('user').outbox}entry`;

/** The first tab has made an edit offline, and the second has been notified of it. */
async function setUpTabs(testContext, secondLinkState) {
  const harness = setUpSync(testContext);
  const firstTab = await harness.startEngine({ linkState: 'offline' });
  const secondTab = await harness.startEngine({ linkState: secondLinkState });
  await harness.waitUntilIdle();
  firstTab.updateDocument('products/a', { name: 'Faucet' });
  await harness.waitUntilIdle();
  await secondTab.handleStorageChange(OUTBOX_KEY);
  return { ...harness, firstTab, secondTab };
}

test('an offline edit shows in the other tab', async (t) => {
  const { secondTab } = await setUpTabs(t, 'offline');

  assert.equal(secondTab.readDocument('products/a').name, 'Faucet');
});

test('an edit stays in the other tab after the first has synced it', async (t) => {
  const { firstTab, secondTab, waitUntilIdle } = await setUpTabs(t, 'offline');

  firstTab.setLinkState('connected');
  await waitUntilIdle();
  await secondTab.handleStorageChange(OUTBOX_KEY);

  assert.equal(secondTab.getState().summary.state, 'saved');
  assert.equal(secondTab.readDocument('products/a').name, 'Faucet');
});

test('an idle tab sends the edit of a tab that was closed', async (t) => {
  const { firstTab, server, waitUntilIdle } = await setUpTabs(t, 'connected');

  await firstTab.stop();
  await waitUntilIdle();

  assert.deepEqual(server.committedPaths, ['products/a']);
});
