// What queries show online, offline and after the cache is evicted or purged.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setUpSync } from './syncHarness.js';

const LINES_QUERY = { path: 'proposals/p/lines' };

/** Returns a harness whose device has read one line of a proposal, and then closed the app. */
async function setUpCachedLine(testContext) {
  const harness = setUpSync(testContext);
  harness.server.documents.set('proposals/p/lines/a', { id: 'a', text: 'x'.repeat(1000) });
  const app = await harness.startEngine();
  app.subscribeToQuery(LINES_QUERY);
  await harness.waitUntilIdle();
  await app.stop();

  async function openLines(options) {
    const reopenedApp = await harness.startEngine(options);
    reopenedApp.subscribeToQuery(LINES_QUERY);
    await harness.waitUntilIdle();
    return reopenedApp;
  }
  return { ...harness, openLines };
}

test('a query read before is ready on a cold start offline', async (t) => {
  const { openLines } = await setUpCachedLine(t);

  const app = await openLines({ linkState: 'offline' });

  assert.equal(app.getStatus(LINES_QUERY), 'ready');
  assert.deepEqual(app.listIds(LINES_QUERY), ['a']);
});

for (const linkState of ['offline', 'hanging']) {
  test(`a query never read is unavailable when the network is ${linkState}`, async (t) => {
    const { startEngine, waitUntilIdle } = setUpSync(t);
    const app = await startEngine({ linkState });

    app.subscribeToQuery(LINES_QUERY);
    await waitUntilIdle();

    assert.equal(app.getStatus(LINES_QUERY), 'unavailable');
  });
}

test('a query under a document created offline is ready', async (t) => {
  const { startEngine, waitUntilIdle } = setUpSync(t);
  const app = await startEngine({ linkState: 'offline' });
  app.saveDocuments([{ path: 'proposals/p', fields: { title: 'Kitchen' }, isNew: true }]);

  app.subscribeToQuery(LINES_QUERY);
  await waitUntilIdle();

  assert.equal(app.getStatus(LINES_QUERY), 'ready');
});

test('a cached document that the server no longer has is dropped', async (t) => {
  const { openLines, server } = await setUpCachedLine(t);
  server.documents.clear();

  const app = await openLines();

  assert.deepEqual(app.listIds(LINES_QUERY), []);
});

test('an acknowledged edit is not undone by a listener that lags behind', async (t) => {
  const { openLines, advanceTime, server } = await setUpCachedLine(t);
  const app = await openLines();

  app.updateDocument('proposals/p/lines/a', { text: 'Edited' });
  await advanceTime(750);
  await server.commitWrite('proposals/p/lines/b', { fields: {}, stamps: {} });
  await advanceTime(140);

  assert.deepEqual(app.listIds(LINES_QUERY), ['a', 'b']);
  assert.equal(app.getState().summary.state, 'saved');
  assert.equal(app.readDocument('proposals/p/lines/a').text, 'Edited');
});

test('full storage evicts synced data to store an edit', async (t) => {
  const { startEngine, storage, waitUntilIdle } = await setUpCachedLine(t);
  storage.capacity = 1200;
  const app = await startEngine({ linkState: 'offline' });
  app.updateDocument('products/a', { name: 'y'.repeat(200) });
  await waitUntilIdle();
  await app.stop();

  const reopenedApp = await startEngine({ linkState: 'offline' });

  assert.equal(reopenedApp.readDocument('products/a').name.length, 200);
});

test('a purged document leaves nothing under it in storage', async (t) => {
  const { startEngine, storage, waitUntilIdle } = await setUpCachedLine(t);
  const app = await startEngine({ linkState: 'offline' });

  await app.purgeDocuments('proposals/p');
  await waitUntilIdle();

  assert.doesNotMatch([...storage.items.values()].join(), /xxx/);
});

test('signing out purges the cache and keeps the outbox', async (t) => {
  const { openLines, storage } = await setUpCachedLine(t);
  const app = await openLines({ linkState: 'offline' });
  app.updateDocument('products/a', { name: 'Faucet' });

  await app.stop({ purgeCache: true });

  const keyKinds = [...storage.items.keys()].map((key) => key.split(':')[2]);
  assert.deepEqual(keyKinds, ['outbox']);
});

test('a dropped document is hidden but kept while its proposal has unsynced edits', async (t) => {
  const { openLines, refusedPaths, server, waitUntilIdle } = await setUpCachedLine(t);
  const app = await openLines({ linkState: 'offline' });
  app.updateDocument('proposals/p', { title: 'Edited' });
  refusedPaths.add('proposals/p');
  server.documents.clear();

  app.setLinkState('connected');
  await waitUntilIdle();

  assert.deepEqual(app.listIds(LINES_QUERY), []);
  assert.equal(app.getState().collections[LINES_QUERY.path].a.isDetached, true);
});

test('the cache that full storage evicted is stored again once there is space', async (t) => {
  const { openLines, storage, waitUntilIdle } = await setUpCachedLine(t);
  const app = await openLines({ linkState: 'offline' });
  storage.capacity = 0;
  app.updateDocument('products/a', { name: 'Faucet' });
  await waitUntilIdle();

  storage.capacity = Infinity;
  await app.saveOutbox();
  await app.stop();

  const reopenedApp = await openLines({ linkState: 'offline' });
  assert.deepEqual(reopenedApp.listIds(LINES_QUERY), ['a']);
});

test('a cache row that cannot be read is fetched again', async (t) => {
  t.mock.method(console, 'warn', () => {});
  const { openLines, storage } = await setUpCachedLine(t);
  storage.items.set(`miterline:user:cache:row:${LINES_QUERY.path}`, '{"documents":[');

  const app = await openLines();

  assert.deepEqual(app.listIds(LINES_QUERY), ['a']);
});
