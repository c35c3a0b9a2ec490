// How access follows state: the plan, the stage, revocation, tombstones and missing documents.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { buildStoredDocument, ROLES } from './support/fixtures.js';
import {
  createSiblingAs,
  deleteAsServer,
  filterAllowed,
  getDocumentAs,
  listDocumentsAs,
  postMessageAs,
  setDocumentAs,
  updateDocumentAs,
  updateAsServer,
} from './support/rulesHarness.js';

const STAGES = ['offered', 'declined', 'new', 'in_progress', 'sent', 'won', 'lost'];
const MANUAL_STAGES = ['new', 'in_progress', 'won', 'lost'];

const UNPAID_PLANS = {
  'the free plan': { plan: 'free' },
  'a lapsed Pro plan': { plan: 'pro', planExpiresAt: new Date('2020-01-01') },
};

for (const [planName, planFields] of Object.entries(UNPAID_PLANS)) {
  test(`on ${planName}, a teammate cannot read a shared product`, async () => {
    await updateAsServer('companies/acme', planFields);
    await assertFails(getDocumentAs('teammate', 'products/shared'));
  });

  test(`on ${planName}, the owner still lists their products`, async () => {
    await updateAsServer('companies/acme', planFields);
    await assertSucceeds(listDocumentsAs('owner', 'products', [['ownerId', '==', 'owner']]));
  });

  test(`on ${planName}, nobody posts a message, whatever their own plan`, async () => {
    await updateAsServer('companies/acme', planFields);
    assert.deepEqual(await filterAllowed(['owner', 'scopeAssignee'], postMessageAs), []);
  });

  test(`on ${planName}, an assignee still reads earlier messages`, async () => {
    await updateAsServer('companies/acme', planFields);
    await assertSucceeds(getDocumentAs('scopeAssignee', 'proposals/draft/messages/team'));
  });
}

test('a Pro plan that expires in the future allows messages', async () => {
  await updateAsServer('companies/acme', { planExpiresAt: new Date('2100-01-01') });
  await assertSucceeds(postMessageAs('owner'));
});

test('an assignee on the free plan posts under the owner’s Pro plan', async () => {
  await updateAsServer('companies/scopeAssignee', { plan: 'free' });
  await assertSucceeds(postMessageAs('scopeAssignee'));
});

// [description, stored fields, the stages that the owner may write]
const STAGE_CHANGES = [
  ['a new opportunity', { stage: 'new' }, MANUAL_STAGES],
  ['an offered opportunity', { stage: 'offered' }, ['offered']],
  ['a declined opportunity', { stage: 'declined' }, ['declined', ...MANUAL_STAGES]],
  ['a lost opportunity that was never sent', { stage: 'lost' }, MANUAL_STAGES],
  [
    'a lost opportunity that was once sent',
    { stage: 'lost', firstSentAt: new Date() },
    ['sent', ...MANUAL_STAGES],
  ],
];

for (const [description, storedFields, expectedStages] of STAGE_CHANGES) {
  test(`the owner may set ${description} to ${expectedStages.join(', ')}`, async () => {
    const opportunity = { ...buildStoredDocument('opportunities/job'), ...storedFields };
    const allowedStages = await filterAllowed(STAGES, async (stage) => {
      await updateAsServer(`opportunities/${stage}`, opportunity);
      await updateDocumentAs('owner', `opportunities/${stage}`, { stage });
    });
    assert.deepEqual(allowedStages.toSorted(), expectedStages.toSorted());
  });
}

test('an opportunity cannot be created as offered, declined or sent', async () => {
  const createOpportunityInStage = (stage) =>
    createSiblingAs('owner', 'opportunities/job', { stage });
  assert.deepEqual(await filterAllowed(STAGES, createOpportunityInStage), MANUAL_STAGES);
});

test('an opportunity cannot be deleted while it is offered', async () => {
  await updateAsServer('opportunities/job', { stage: 'offered' });
  await assertFails(updateDocumentAs('owner', 'opportunities/job', { deleted: true }));
});

test('a proposal cannot be added while the opportunity is offered', async () => {
  await updateAsServer('opportunities/job', { stage: 'offered' });
  await assertFails(createSiblingAs('owner', 'proposals/draft'));
});

test('a revoked assignment gives no scope, even with its id left in assigneeIds', async () => {
  await updateAsServer('proposals/draft', { assigneeIds: ['revoked'] });
  await assertFails(getDocumentAs('revoked', 'proposals/draft/lines/line'));
});

test('the scope of a deleted proposal is hidden from its assignees', async () => {
  await updateAsServer('proposals/draft', { deleted: true });
  await assertFails(getDocumentAs('scopeAssignee', 'proposals/draft/lines/line'));
});

test('the photos of a deleted opportunity are hidden from its assignees', async () => {
  await updateAsServer('opportunities/job', { deleted: true });
  await assertFails(getDocumentAs('photosAssignee', 'opportunities/job/attachments/photo'));
});

test('the owner can restore a deleted proposal', async () => {
  await updateAsServer('proposals/draft', { deleted: true });
  await assertSucceeds(updateDocumentAs('owner', 'proposals/draft', { deleted: false }));
});

for (const path of [
  'opportunities/job/attachments/photo',
  'opportunities/job/attachments/plan',
  'proposals/draft/lines/line',
  'proposals/draft/prices/section',
]) {
  test(`only the owner reads the tombstone of ${path}`, async () => {
    await updateAsServer(path, { deleted: true });
    assert.deepEqual(await filterAllowed(ROLES, (role) => getDocumentAs(role, path)), ['owner']);
  });
}

test('an assignee reads a line again after its owner undoes the deletion', async () => {
  await updateAsServer('proposals/draft/lines/line', { deleted: true });
  await updateDocumentAs('owner', 'proposals/draft/lines/line', { deleted: false });
  await assertSucceeds(getDocumentAs('scopeAssignee', 'proposals/draft/lines/line'));
});

const MISSING_PATHS = [
  'products/missing',
  'presets/missing',
  'opportunities/missing',
  'opportunities/job/attachments/missing',
  'proposals/missing',
  'proposals/draft/lines/missing',
  'proposals/draft/messages/missing',
];

test('the owner can get a missing document, as sync does before each create', async () => {
  const allowedPaths = await filterAllowed(MISSING_PATHS, (path) => getDocumentAs('owner', path));
  assert.deepEqual(allowedPaths, MISSING_PATHS);
});

test('a signed-out caller cannot get a missing document', async () => {
  assert.deepEqual(
    await filterAllowed(MISSING_PATHS, (path) => getDocumentAs('signedOut', path)),
    [],
  );
});

test('an assignee can get a missing message, as sync does before posting it', async () => {
  await assertSucceeds(getDocumentAs('bidder', 'proposals/draft/messages/missing'));
});

test('a user whose account was deleted cannot create state', async () => {
  await deleteAsServer('users/owner');
  await assertFails(setDocumentAs('owner', 'users/owner/state/push-device', { value: null }));
});
