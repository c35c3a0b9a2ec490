// A simulated device: the real sync engine in a process that can be killed at any storage write.

import { createSyncEngine } from '../../../services/sync/syncEngine.js';
import { createSyncStore, selectDocuments } from '../../../services/sync/syncStore.js';
import { createFaultyLink } from './faultyLink.js';
import { createMemoryStorage } from './memoryStorage.js';

const STORAGE_WRITE_METHODS = ['setItem', 'removeItem', 'multiRemove'];
const createPendingPromise = () => new Promise(() => {});

/** `onDurable` is called with the JSON of everything that reaches storage or the server. */
export function createDevice({ name, userId, remote, getNow, onDurable }) {
  const storage = createMemoryStorage();
  const opportunityQuery = {
    path: 'opportunities',
    where: [
      ['ownerId', '==', userId],
      ['deleted', '==', false],
    ],
  };
  const proposalQuery = { path: 'proposals', where: [['ownerId', '==', userId]] };
  let linkState = 'connected';
  let startCount = 0;
  let current;

  function createKillableStorage(instance) {
    const guardWrite = (method) => (key, value) => {
      instance.remainingWriteCount -= 1;
      if (instance.remainingWriteCount < 0) killProcess(instance);
      if (instance.isKilled) return createPendingPromise();
      onDurable(value ?? '');
      return storage[method](key, value);
    };
    const guardedMethods = STORAGE_WRITE_METHODS.map((method) => [method, guardWrite(method)]);
    return { ...storage, ...Object.fromEntries(guardedMethods) };
  }

  async function commitAndReportWrite(path, write) {
    const document = await remote.commitWrite(path, write);
    onDurable(JSON.stringify(write));
    return document;
  }

  function killProcess(instance) {
    if (instance.isKilled) return;
    instance.isKilled = true;
    instance.link.setState('offline');
    // This only cancels timers and listeners: a killed process's storage writes never complete.
    instance.engine.stop();
  }

  function listQueries() {
    const proposals = selectDocuments(current.store.getState(), proposalQuery);
    const lineQueries = proposals.map(({ id }) => ({ path: `proposals/${id}/lines` }));
    return [opportunityQuery, proposalQuery, ...lineQueries];
  }

  function setLinkState(state) {
    linkState = state;
    if (current.isKilled) return;
    current.link.setState(state);
    current.engine.setOnline(state !== 'offline');
  }

  async function startProcess() {
    startCount += 1;
    current = { store: createSyncStore(), remainingWriteCount: Infinity, isKilled: false };
    current.link = createFaultyLink({ ...remote, commitWrite: commitAndReportWrite }, linkState);
    current.engine = createSyncEngine({
      userId,
      writerId: `${name}${startCount}`,
      store: current.store,
      storage: createKillableStorage(current),
      remote: current.link,
      getNow,
    });
    await current.engine.start();
    setLinkState(linkState);
  }

  return {
    setLinkState,

    /** Starts the process unless it is running, and subscribes to everything that it can see. */
    async openApp() {
      if (!current || current.isKilled) await startProcess();
      listQueries().forEach(current.engine.subscribeToQuery);
    },

    /** Returns the documents that the device shows, by path. */
    readDocuments() {
      const state = current.store.getState();
      const listEntries = (query) =>
        selectDocuments(state, query).map((document) => [`${query.path}/${document.id}`, document]);
      return new Map(listQueries().flatMap(listEntries));
    },

    /** Saves `writes` and returns the stamp that the device's copy of the first one now has. */
    saveDocuments(writes) {
      current.engine.saveDocuments(writes);
      const [{ path, fields }] = writes;
      const segments = path.split('/');
      const id = segments.pop();
      const { stamps } = current.store.getState().collections[segments.join('/')][id];
      return stamps[Object.keys(fields)[0]];
    },

    killAfterWrites(writeCount) {
      current.remainingWriteCount = writeCount;
    },

    restartListeners: () => current.link.restartListeners(),
    killApp: () => killProcess(current),
    isRunning: () => !current.isKilled,
    isSynced: () => !current.isKilled && current.store.getState().summary.state === 'saved',
  };
}
