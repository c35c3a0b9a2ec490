// Runs the real sync engine on three devices through seeded random histories of edits and faults.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { generateHistories } from '../../support/simulation/histories.js';
import { createMemoryServer } from '../../support/simulation/memoryServer.js';
import { runHistory } from '../../support/simulation/runHistory.js';
import { installVirtualTime } from '../../support/simulation/virtualTime.js';

async function runHistories(testContext, histories, serverOptions) {
  const advanceTime = installVirtualTime(testContext);
  for (const [index, history] of histories.entries()) {
    const server = createMemoryServer(serverOptions);
    await runHistory(history, {
      account: { userId: `history${index}`, companyId: 'company' },
      createRemote: () => server,
      fetchDocument: (path) => server.documents.get(path),
      advanceTime,
    });
  }
}

test('1,000 histories with skewed clocks end with the last write in every copy', (t) =>
  runHistories(t, generateHistories({ seed: 1, count: 1000, hasClockSkew: true })));

test('200 histories with equal clocks end with the write that was last in real time', (t) =>
  runHistories(t, generateHistories({ seed: 2, count: 200, hasClockSkew: false })));

test('the simulation fails when writes are merged without comparing stamps', async (t) => {
  const mergeWrite = (document, { fields, stamps }) => ({
    deleted: false,
    ...document,
    ...fields,
    stamps: { ...document?.stamps, ...stamps },
  });
  const histories = generateHistories({ seed: 3, count: 20, hasClockSkew: false });

  await assert.rejects(runHistories(t, histories, { mergeWrite }), { operator: 'deepStrictEqual' });
});
