// How edits are queued, ordered, refused and kept under faults.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setUpSync } from './syncHarness.js';

const PRICE_PATH = 'proposals/p/prices/proposal';
const listOutboxKeys = (storage) => [...storage.items.keys()].filter((key) => /:outbox:/.test(key));

test('typing a price writes one document', async (t) => {
  const { advanceTime, server, startEngine, waitUntilIdle } = setUpSync(t);
  const app = await startEngine();
  await waitUntilIdle();

  for (const lumpSum of ['1', '12', '123', '1234', '12345', '123456']) {
    app.updateDocument(PRICE_PATH, { lumpSum });
    await advanceTime(300);
  }
  await waitUntilIdle();

  assert.deepEqual(server.committedPaths, [PRICE_PATH]);
  assert.equal(server.documents.get(PRICE_PATH).lumpSum, '123456');
});

test('keystrokes made offline take one outbox entry', async (t) => {
  const { advanceTime, startEngine, storage } = setUpSync(t);
  const app = await startEngine({ linkState: 'offline' });

  for (const lumpSum of ['1', '12', '123']) {
    app.updateDocument(PRICE_PATH, { lumpSum });
    await advanceTime(100);
  }

  assert.equal(listOutboxKeys(storage).length, 1);
});

test('a parent reaches the server before its children', async (t) => {
  const { server, startEngine, waitUntilIdle } = setUpSync(t);
  const app = await startEngine();

  app.saveDocuments([
    { path: 'proposals/p/lines/l', fields: { text: 'Line' }, isNew: true },
    {
      path: 'proposals/p',
      fields: { title: 'Kitchen' },
      isNew: true,
      dependsOn: 'opportunities/o',
    },
    { path: 'opportunities/o', fields: { clientName: 'Client' }, isNew: true },
  ]);
  await waitUntilIdle();

  assert.deepEqual(server.committedPaths, [
    'opportunities/o',
    'proposals/p',
    'proposals/p/lines/l',
  ]);
});

test('a refused edit stays visible and holds up nothing else', async (t) => {
  const { refusedPaths, server, startEngine, waitUntilIdle } = setUpSync(t);
  const app = await startEngine();
  refusedPaths.add('products/refused');

  app.updateDocument('products/refused', { name: 'Kept' });
  app.updateDocument('products/accepted', { name: 'Saved' });
  await waitUntilIdle();

  assert.equal(app.getState().summary.state, 'attention');
  assert.equal(app.readDocument('products/refused').name, 'Kept');
  assert.deepEqual(server.committedPaths, ['products/accepted']);
});

test('a refused edit can be retried', async (t) => {
  const { refusedPaths, server, startEngine, waitUntilIdle } = setUpSync(t);
  const app = await startEngine();
  refusedPaths.add('products/a');
  app.updateDocument('products/a', { name: 'Faucet' });
  await waitUntilIdle();

  refusedPaths.clear();
  app.retryEdits('products/a');
  await waitUntilIdle();

  assert.equal(server.documents.get('products/a').name, 'Faucet');
});

test('discarding a refused edit restores the server’s value', async (t) => {
  const { refusedPaths, startEngine, storage, waitUntilIdle } = setUpSync(t);
  const app = await startEngine();
  app.updateDocument('products/a', { name: 'Synced' });
  await waitUntilIdle();
  refusedPaths.add('products/a');
  app.updateDocument('products/a', { name: 'Refused' });
  await waitUntilIdle();

  app.discardEdits('products/a');
  await waitUntilIdle();

  assert.equal(app.readDocument('products/a').name, 'Synced');
  assert.deepEqual(listOutboxKeys(storage), []);
});

test('a hanging network shows as waiting', async (t) => {
  const { startEngine, waitUntilIdle } = setUpSync(t);
  const app = await startEngine({ linkState: 'hanging' });

  app.updateDocument('products/a', { name: 'Faucet' });
  await waitUntilIdle();

  assert.equal(app.getState().summary.state, 'waiting');
});

test('a tab flushes the edits of a tab that was closed offline', async (t) => {
  const { server, startEngine, waitUntilIdle } = setUpSync(t);
  const closedTab = await startEngine({ linkState: 'offline' });
  const openTab = await startEngine({ linkState: 'offline' });
  closedTab.updateDocument('products/a', { name: 'Faucet' });
  openTab.updateDocument('products/a', { sku: 'F-1' });
  await closedTab.stop();

  openTab.setLinkState('connected');
  await waitUntilIdle();

  const { name, sku } = server.documents.get('products/a');
  assert.deepEqual({ name, sku }, { name: 'Faucet', sku: 'F-1' });
});

test('an edit wins over an earlier one after the clock is set back', async (t) => {
  const { server, startEngine, waitUntilIdle } = setUpSync(t);
  const firstRun = await startEngine({ linkState: 'offline', getNow: () => Date.UTC(2030, 0, 1) });
  firstRun.updateDocument('products/a', { name: 'Earlier' });
  await firstRun.stop();

  const secondRun = await startEngine({ getNow: () => Date.UTC(2001, 0, 1) });
  secondRun.updateDocument('products/a', { name: 'Later' });
  await waitUntilIdle();

  assert.equal(server.documents.get('products/a').name, 'Later');
});

test('one user’s outbox is neither shown to nor sent by the next user', async (t) => {
  const { server, startEngine, waitUntilIdle } = setUpSync(t);
  const firstUser = await startEngine({ userId: 'first', linkState: 'offline' });
  firstUser.updateDocument('products/a', { name: 'Private' });
  await firstUser.stop({ purgeCache: true });

  const secondUser = await startEngine({ userId: 'second' });
  await waitUntilIdle();

  assert.equal(secondUser.readDocument('products/a'), null);
  assert.deepEqual(server.committedPaths, []);
});

test('an edit that cannot be stored is reported, and still syncs from memory', async (t) => {
  const { server, startEngine, storage, waitUntilIdle } = setUpSync(t);
  t.mock.method(console, 'warn', () => {});
  const app = await startEngine({ linkState: 'offline' });
  storage.capacity = 0;

  app.updateDocument('products/a', { name: 'Faucet' });
  await waitUntilIdle();
  assert.equal(app.getState().summary.isStorageFull, true);

  app.setLinkState('connected');
  await waitUntilIdle();
  assert.equal(server.documents.get('products/a').name, 'Faucet');
  assert.equal(app.getState().summary.state, 'saved');
});
