// When a prefetch reads from the server, and what it leaves on the device.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setUpSync } from './syncHarness.js';

const LINES_QUERY = { path: 'proposals/p/lines' };

function setUpPrefetch(testContext) {
  const harness = setUpSync(testContext);
  harness.server.documents.set('proposals/p/lines/a', { id: 'a', text: 'Line' });

  async function runSession(revision, stopOptions) {
    const app = await harness.startEngine();
    app.prefetchQuery(LINES_QUERY, revision);
    await harness.waitUntilIdle();
    await app.stop(stopOptions);
  }
  return { ...harness, runSession, getReadCount: () => harness.server.listenedQueries.length };
}

test('a prefetched query is ready on a cold start offline', async (t) => {
  const { runSession, startEngine, waitUntilIdle } = setUpPrefetch(t);
  await runSession(1);

  const app = await startEngine({ linkState: 'offline' });
  app.subscribeToQuery(LINES_QUERY);
  await waitUntilIdle();

  assert.equal(app.getStatus(LINES_QUERY), 'ready');
  assert.deepEqual(app.listIds(LINES_QUERY), ['a']);
});

const READ_CASES = [
  { title: 'an unchanged revision is not read again', revisions: [1, 1], expectedCount: 1 },
  { title: 'a new revision is read again', revisions: [1, 2], expectedCount: 2 },
  { title: 'a null revision is always read', revisions: [null, null], expectedCount: 2 },
];

for (const { title, revisions, expectedCount } of READ_CASES) {
  test(title, async (t) => {
    const { getReadCount, runSession } = setUpPrefetch(t);

    for (const revision of revisions) await runSession(revision);

    assert.equal(getReadCount(), expectedCount);
  });
}

test('an unchanged revision is read again after the cache is purged', async (t) => {
  const { getReadCount, runSession } = setUpPrefetch(t);
  await runSession(1, { purgeCache: true });

  await runSession(1);

  assert.equal(getReadCount(), 2);
});
