// Runs one history on three devices, ends every fault, and asserts that all copies converge.

import assert from 'node:assert/strict';

import { createDevice } from './device.js';
import { createEditModel } from './editModel.js';

const DEVICE_NAMES = ['a', 'b', 'c'];
const START_INSTANT = Date.UTC(2027, 0, 1);
const SETTLE_INTERVAL_MS = 2000;
const MAX_SETTLE_ROUND_COUNT = 90;
const LISTENER_RESTART_ROUND_COUNT = 10;
const EDITED_FIELDS = {
  opportunities: ['clientName', 'address'],
  proposals: ['title', 'duration'],
  lines: ['freeText', 'unit'],
};

const getCollectionName = (path) => path.split('/').at(-2);
const pickByIndex = (values, index) => values[index % values.length];

function buildNewProposalWrites(id, { userId, companyId }) {
  const opportunityPath = `opportunities/${id}`;
  const card = { ownerId: userId, ownerCompanyId: companyId, createdBy: userId, stage: 'new' };
  const proposal = { ownerId: userId, companyId, opportunityId: id, title: id };
  return [
    { path: `proposals/${id}/lines/${id}`, fields: { freeText: id }, isNew: true },
    { path: `proposals/${id}`, fields: proposal, isNew: true, dependsOn: opportunityPath },
    { path: opportunityPath, fields: { ...card, clientName: id }, isNew: true },
  ];
}

/** Returns the writes of an editing action, or none if the device shows nothing to apply it to. */
function buildWrites(action, { visiblePaths, uniqueValue, account }) {
  if (action.type === 'createProposal') return buildNewProposalWrites(uniqueValue, account);

  const isTarget = (path) => action.type !== 'addLine' || getCollectionName(path) === 'proposals';
  const path = pickByIndex(visiblePaths.filter(isTarget), action.targetIndex);
  if (!path) return [];
  if (action.type === 'addLine') {
    const fields = { freeText: uniqueValue };
    return [{ path: `${path}/lines/${uniqueValue}`, fields, isNew: true }];
  }
  if (action.type === 'deleteDocument') return [{ path, fields: { deleted: true } }];
  const field = EDITED_FIELDS[getCollectionName(path)][action.fieldIndex];
  return [{ path, fields: { [field]: uniqueValue } }];
}

/** Reduces documents to their edited fields, leaving out what is deleted or under a deletion. */
function selectVisibleFields(documents) {
  const isDeleted = (path) => documents.get(path)?.deleted === true;
  const isVisible = ([path]) => !isDeleted(path) && !isDeleted(path.split('/', 2).join('/'));
  const selectFields = ([path, document]) => [
    path,
    EDITED_FIELDS[getCollectionName(path)].map((field) => document?.[field]),
  ];
  return Object.fromEntries([...documents].filter(isVisible).map(selectFields));
}

/**
 * `createRemote()` returns a device's connection, `fetchDocument(path)` reads the server's copy,
 * and `advanceTime(durationMs)` lets timers and requests run.
 */
export async function runHistory(history, { account, createRemote, fetchDocument, advanceTime }) {
  const model = createEditModel({ hasClockSkew: new Set(history.clockOffsetsMs).size > 1 });
  let now = START_INSTANT;
  const devices = DEVICE_NAMES.map((name, index) =>
    createDevice({
      name,
      userId: account.userId,
      remote: createRemote(),
      getNow: () => now + history.clockOffsetsMs[index],
      onDurable: model.recordDurable,
    }),
  );

  function applyEdit(device, action) {
    const documents = device.readDocuments();
    const uniqueValue = `${account.userId}-${now - START_INSTANT}`;
    const writes = buildWrites(action, {
      visiblePaths: [...documents.keys()],
      uniqueValue,
      account,
    });
    if (writes.length === 0) return;

    const stamp = device.saveDocuments(writes);
    const earlierStamps = Object.values(documents.get(writes[0].path)?.stamps ?? {});
    assert.ok(!earlierStamps.includes(stamp), `Edit of ${writes[0].path} lost to a value it saw.`);
    model.recordEdit(stamp, writes);
  }

  async function runStep({ deviceIndex, action, pauseMs }) {
    const device = devices[deviceIndex];
    await device.openApp();
    await advanceTime(0);
    if (action.type === 'setLinkState') device.setLinkState(action.linkState);
    else if (action.type === 'killAfterWrites') device.killAfterWrites(action.writeCount);
    else if (action.type === 'killApp') device.killApp();
    // A background storage write may have killed the process since it was opened.
    else if (device.isRunning()) applyEdit(device, action);
    now += pauseMs;
    await advanceTime(pauseMs);
  }

  async function assertConverged() {
    const expectedDocuments = model.getExpectedDocuments();
    const expected = selectVisibleFields(expectedDocuments);
    for (const device of devices) {
      assert.ok(device.isSynced(), 'A device still has unsynced work.');
      assert.deepEqual(selectVisibleFields(device.readDocuments()), expected);
    }
    const fetchEntry = async (path) => [path, await fetchDocument(path)];
    const serverEntries = await Promise.all([...expectedDocuments.keys()].map(fetchEntry));
    assert.deepEqual(selectVisibleFields(new Map(serverEntries)), expected);
  }

  async function waitUntilConverged(roundCount = 1) {
    for (const device of devices) await device.openApp();
    await advanceTime(SETTLE_INTERVAL_MS);
    try {
      await assertConverged();
    } catch (error) {
      if (roundCount === MAX_SETTLE_ROUND_COUNT) throw error;
      // The Firestore emulator never tells a listener of a commit made while it was registering.
      if (roundCount % LISTENER_RESTART_ROUND_COUNT === 0) {
        devices.forEach((device) => device.restartListeners());
      }
      await waitUntilConverged(roundCount + 1);
    }
  }

  try {
    await runStep({ deviceIndex: 0, action: { type: 'createProposal' }, pauseMs: 1000 });
    await waitUntilConverged();
    for (const step of history.steps) await runStep(step);
    for (const device of devices) {
      device.killAfterWrites(Infinity);
      device.setLinkState('connected');
    }
    await waitUntilConverged();
  } finally {
    devices.forEach((device) => device.killApp());
  }
}
