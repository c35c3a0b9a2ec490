// How sync behaves on a network that is reported as connected and passes no data.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createConnectionMonitor } from '../../../services/sync/connectionMonitor.js';
import { installVirtualTime } from '../../support/simulation/virtualTime.js';
import { setUpSync } from './syncHarness.js';

const LINES_QUERY = { path: 'proposals/p/lines' };

test('once the network is known to hang, an unread query is unavailable at once', async (t) => {
  const { advanceTime, startEngine, waitUntilIdle } = setUpSync(t);
  const app = await startEngine({ linkState: 'hanging' });
  await waitUntilIdle();

  app.subscribeToQuery(LINES_QUERY);
  await advanceTime(0);

  assert.equal(app.getStatus(LINES_QUERY), 'unavailable');
});

test('a query that depends on an unsynced document is ready at once', async (t) => {
  const { advanceTime, startEngine } = setUpSync(t);
  const app = await startEngine({ linkState: 'hanging' });
  app.saveDocuments([{ path: 'opportunities/o', fields: { clientName: 'Robin' }, isNew: true }]);
  const query = { path: 'proposals', dependsOn: 'opportunities/o' };

  app.subscribeToQuery(query);
  await advanceTime(0);

  assert.equal(app.getStatus(query), 'ready');
});

test('a job queued on a hanging network can be cancelled', async (t) => {
  const { startEngine, waitUntilIdle } = setUpSync(t);
  const runJob = t.mock.fn(() => new Promise(() => {}));
  const app = await startEngine({ linkState: 'hanging', runJob });
  const jobId = app.enqueueTestJob('send');
  await waitUntilIdle();

  assert.equal(await app.discardJob(jobId), true);
  assert.equal(runJob.mock.callCount(), 0);
});

test('a job shows as waiting when the network hangs while it runs', async (t) => {
  const { advanceTime, startEngine, waitUntilIdle } = setUpSync(t);
  const app = await startEngine({ runJob: () => new Promise(() => {}) });
  await waitUntilIdle();
  app.setLinkState('hanging');

  app.enqueueTestJob('send');
  await advanceTime(10_000);

  assert.equal(app.getState().summary.state, 'waiting');
});

test('a job held by a hanging network runs when the server answers again', async (t) => {
  const { startEngine, waitUntilIdle } = setUpSync(t);
  const runJob = t.mock.fn(async () => {});
  const app = await startEngine({ linkState: 'hanging', runJob });
  app.enqueueTestJob('send');
  await waitUntilIdle();

  app.setLinkState('connected');
  await waitUntilIdle();

  assert.equal(runJob.mock.callCount(), 1);
});

test('listeners that stay silent after an outage are restarted', async (t) => {
  const advanceTime = installVirtualTime(t);
  const remote = { probeServer: async () => {}, restartListeners: t.mock.fn() };
  const connection = createConnectionMonitor({ remote, onChange: () => {} });
  connection.setHasNetwork(false);

  connection.setHasNetwork(true);
  await advanceTime(10_000);

  assert.equal(remote.restartListeners.mock.callCount(), 1);
});
