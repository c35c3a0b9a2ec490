// How jobs are ordered, retried, failed and cancelled.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { RefusalError } from '../../../services/firebase/errors.js';
import { setUpSync } from './syncHarness.js';

const listPayloads = (runJob) => runJob.mock.calls.map((call) => call.arguments[0]);
const refuseJob = () => Promise.reject(new RefusalError('Limit reached.', 'send-limit'));

test('a job waits for the edits under its path', async (t) => {
  const { server, startEngine, waitUntilIdle } = setUpSync(t);
  const app = await startEngine({ runJob: async () => [...server.committedPaths] });

  app.updateDocument('proposals/p/lines/l', { text: 'Line' });
  const outcome = app.waitForJob(app.enqueueTestJob('send', ['proposals/p']));
  await waitUntilIdle();

  assert.deepEqual(await outcome, { status: 'done', result: ['proposals/p/lines/l'] });
});

test('jobs queued offline run once and in order after a restart', async (t) => {
  const { startEngine, waitUntilIdle } = setUpSync(t);
  const runJob = t.mock.fn(async () => {});
  const firstRun = await startEngine({ linkState: 'offline', runJob });
  ['upload', 'assign', 'send'].forEach((name) => firstRun.enqueueTestJob(name, ['proposals/p']));
  await firstRun.stop();

  await startEngine({ runJob });
  await waitUntilIdle();

  assert.deepEqual(listPayloads(runJob), ['upload', 'assign', 'send']);
});

test('a job that hangs is retried under the same id', async (t) => {
  const { startEngine, waitUntilIdle } = setUpSync(t);
  const runJob = t.mock.fn(async () => {});
  runJob.mock.mockImplementationOnce(() => new Promise(() => {}));
  const app = await startEngine({ runJob });

  const jobId = app.enqueueTestJob('send');
  await waitUntilIdle();

  const jobIds = runJob.mock.calls.map((call) => call.arguments[1].jobId);
  assert.deepEqual(jobIds, [jobId, jobId]);
});

test('a refused job keeps its reason and is not run again after a restart', async (t) => {
  const { startEngine, waitUntilIdle } = setUpSync(t);
  const runJob = t.mock.fn(refuseJob);
  const firstRun = await startEngine({ runJob });
  firstRun.enqueueTestJob('send');
  await waitUntilIdle();
  await firstRun.stop();

  const secondRun = await startEngine({ runJob });
  await waitUntilIdle();

  const [{ failure }] = secondRun.getState().jobs;
  assert.deepEqual(failure, { message: 'Limit reached.', reason: 'send-limit' });
  assert.equal(runJob.mock.callCount(), 1);
});

test('a refused job does not hold up the next job on its path', async (t) => {
  const { startEngine, waitUntilIdle } = setUpSync(t);
  const runJob = t.mock.fn(async () => {});
  runJob.mock.mockImplementationOnce(refuseJob);
  const app = await startEngine({ runJob });

  ['assign', 'send'].forEach((name) => app.enqueueTestJob(name, ['proposals/p']));
  await waitUntilIdle();

  assert.deepEqual(listPayloads(runJob), ['assign', 'send']);
});

test('a refused job can be retried', async (t) => {
  const { startEngine, waitUntilIdle } = setUpSync(t);
  const runJob = t.mock.fn(async () => {});
  runJob.mock.mockImplementationOnce(refuseJob);
  const app = await startEngine({ runJob });
  const jobId = app.enqueueTestJob('send');
  await waitUntilIdle();

  app.retryJob(jobId);
  await waitUntilIdle();

  assert.deepEqual(app.getState().jobs, []);
});

test('a job cancelled in one tab is not run by another', async (t) => {
  const { startEngine, waitUntilIdle } = setUpSync(t);
  const runJob = t.mock.fn(async () => {});
  const firstTab = await startEngine({ linkState: 'offline', runJob });
  const jobId = firstTab.enqueueTestJob('send');
  await waitUntilIdle();
  const secondTab = await startEngine({ linkState: 'offline', runJob });

  await firstTab.discardJob(jobId);
  secondTab.setLinkState('connected');
  await waitUntilIdle();

  assert.equal(runJob.mock.callCount(), 0);
});
