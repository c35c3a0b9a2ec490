// Starts sync engines over one in-memory storage and server, on virtual time.

import { createSyncEngine } from '../../../services/sync/syncEngine.js';
import {
  createSyncStore,
  selectDocument,
  selectDocuments,
  selectStatus,
} from '../../../services/sync/syncStore.js';
import { createFaultyLink } from '../../support/simulation/faultyLink.js';
import { createMemoryServer } from '../../support/simulation/memoryServer.js';
import { createMemoryStorage } from '../../support/simulation/memoryStorage.js';
import { installVirtualTime } from '../../support/simulation/virtualTime.js';

const SETTLE_DURATION_MS = 120_000;

export function setUpSync(testContext) {
  const advanceTime = installVirtualTime(testContext);
  const storage = createMemoryStorage();
  const server = createMemoryServer();
  const refusedPaths = new Set();
  let engineCount = 0;

  async function commitUnlessRefused(path, write) {
    if (!refusedPaths.has(path)) return server.commitWrite(path, write);
    throw Object.assign(new Error(`Write to ${path} is denied.`), { code: 'permission-denied' });
  }

  /** Each call is a new process or browser tab. `runJob` handles jobs of the type "test". */
  async function startEngine({ userId = 'user', linkState = 'connected', runJob, getNow } = {}) {
    engineCount += 1;
    const store = createSyncStore();
    const link = createFaultyLink({ ...server, commitWrite: commitUnlessRefused }, linkState);
    const engine = createSyncEngine({
      userId,
      writerId: `tab${engineCount}`,
      store,
      storage,
      remote: link,
      jobHandlers: new Map([['test', { run: runJob }]]),
      getNow,
    });
    const setLinkState = (state) => {
      link.setState(state);
      engine.setOnline(state !== 'offline');
    };
    await engine.start();
    setLinkState(linkState);

    return {
      ...engine,
      setLinkState,
      getState: store.getState,
      getStatus: (query) => selectStatus(store.getState(), query),
      listIds: (query) => selectDocuments(store.getState(), query).map(({ id }) => id),
      readDocument: (path) => selectDocument(store.getState(), path),
      updateDocument: (path, fields) => engine.saveDocuments([{ path, fields }]),
      enqueueTestJob: (payload, dependsOn = []) =>
        engine.enqueueJob({ type: 'test', label: 'Test job', payload, dependsOn }),
    };
  }

  const waitUntilIdle = () => advanceTime(SETTLE_DURATION_MS);
  return { advanceTime, refusedPaths, server, startEngine, storage, waitUntilIdle };
}
