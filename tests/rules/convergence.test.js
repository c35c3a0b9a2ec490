// Runs the sync simulation through the Firestore SDK, against the emulator and the real rules.

import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { after, describe, test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, getDocFromServer, setDoc, setLogLevel } from 'firebase/firestore';

import { createFirestoreRemote } from '../../services/sync/firestoreRemote.js';
import { generateHistories } from '../support/simulation/histories.js';
import { runHistory } from '../support/simulation/runHistory.js';

// The SDK needs real timers, so a history's pauses are capped just above the edit debounce.
const MAX_PAUSE_MS = 900;

setLogLevel('silent');

const environment = await initializeTestEnvironment({
  projectId: `demo-sync-${randomUUID().slice(0, 8)}`,
  firestore: { rules: await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8') },
});

after(() => environment.cleanup());

async function runHistoryOnEmulator(history, account) {
  const { userId, companyId } = account;
  await environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), 'users', userId), { companyId }),
  );
  const connectDatabase = () => environment.authenticatedContext(userId).firestore();
  const observer = connectDatabase();

  await runHistory(history, {
    account,
    createRemote: () =>
      createFirestoreRemote({ database: connectDatabase(), getCompanyId: () => companyId }),
    fetchDocument: async (path) => (await getDocFromServer(doc(observer, path))).data(),
    advanceTime: (durationMs) => delay(Math.min(durationMs, MAX_PAUSE_MS)),
  });
}

describe('three devices converge under the real rules', { concurrency: true }, () => {
  generateHistories({ seed: 4, count: 12, hasClockSkew: true }).forEach((history, index) => {
    test(`history ${index}`, () =>
      runHistoryOnEmulator(history, { userId: `history${index}`, companyId: `company${index}` }));
  });
});
