// Offers: making, accepting, declining, withdrawing and making one again.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readDocument } from '../../functions/shared/documents.js';
import { arrangeOpportunity, arrangeProposal, arrangeUser } from '../support/arrange.js';
import { assertRefusal, setUpBackend } from './support/backend.js';
import { createTeamRequests, createUnknownEmail } from './support/teamRequests.js';

const { call, smtp, push } = setUpBackend();
const { updateOffer } = createTeamRequests(call);

async function arrangeLead() {
  const [referrer, contractor] = await Promise.all([
    arrangeUser({ name: 'Lena Sample' }),
    arrangeUser({ name: 'Dana Sample' }),
  ]);
  const { id: opportunityId } = await arrangeOpportunity(referrer, { notes: 'Side gate' });
  const path = `opportunities/${opportunityId}`;
  const input = { opportunityId, email: contractor.email, requestId: 'first-request' };
  return { referrer, contractor, opportunityId, path, input };
}

async function arrangeOffer() {
  const lead = await arrangeLead();
  await updateOffer(lead.referrer, 'offer', lead.input);
  return lead;
}

async function readStages(path) {
  return (await readDocument(path)).stageHistory.map(({ stage }) => stage);
}

test('an offer names its recipient and stays the referrer’s', async () => {
  const { referrer, contractor, path } = await arrangeOffer();

  const { stage, ownerId, referrerId, offeredTo } = await readDocument(path);
  assert.deepEqual(
    [stage, ownerId, referrerId, offeredTo],
    ['offered', referrer.userId, referrer.userId, contractor.userId],
  );
});

test('a repeated offer mails and pushes once', async () => {
  const { referrer, contractor, input } = await arrangeOffer();

  await updateOffer(referrer, 'offer', input);

  const subjects = smtp.listMails(contractor.email).map(({ subject }) => subject);
  assert.deepEqual(subjects, ['Lena Sample offered you a job']);
  assert.equal(push.listPayloads(contractor.userId).length, 1);
});

test('accepting moves ownership and keeps the referrer on the card', async () => {
  const { referrer, contractor, opportunityId, path } = await arrangeOffer();

  await updateOffer(contractor, 'accept', { opportunityId });

  const { stage, ownerId, ownerCompanyId, referrerId } = await readDocument(path);
  assert.deepEqual(
    [stage, ownerId, ownerCompanyId, referrerId],
    ['new', contractor.userId, contractor.companyId, referrer.userId],
  );
  assert.equal((await readDocument(`${path}/private/details`)).notes, 'Side gate');
});

test('an offer that is repeated after its acceptance changes nothing', async () => {
  const { referrer, contractor, opportunityId, path, input } = await arrangeOffer();
  await updateOffer(contractor, 'accept', { opportunityId });

  await updateOffer(referrer, 'offer', input);

  assert.deepEqual(await readStages(path), ['new', 'offered', 'new']);
});

for (const [action, expectedStage, expectedTitle] of [
  ['accept', 'new', 'Dana Sample accepted your offer'],
  ['decline', 'declined', 'Dana Sample declined your offer'],
]) {
  test(`a repeated ${action} is recorded and pushed once`, async () => {
    const { referrer, contractor, opportunityId, path } = await arrangeOffer();

    await updateOffer(contractor, action, { opportunityId });
    await updateOffer(contractor, action, { opportunityId });

    assert.deepEqual(await readStages(path), ['new', 'offered', expectedStage]);
    const titles = push.listPayloads(referrer.userId).map(({ title }) => title);
    assert.deepEqual(titles, [expectedTitle]);
  });

  test(`only the recipient can ${action}`, async () => {
    const { referrer, opportunityId } = await arrangeOffer();

    for (const caller of [referrer, await arrangeUser()]) {
      await assertRefusal(updateOffer(caller, action, { opportunityId }), 'offer-closed');
    }
  });
}

test('declining ends the decliner’s access', async () => {
  const { contractor, opportunityId, path } = await arrangeOffer();

  await updateOffer(contractor, 'decline', { opportunityId });

  assert.equal((await readDocument(path)).offeredTo, null);
  await assertRefusal(updateOffer(contractor, 'accept', { opportunityId }), 'offer-closed');
});

test('a declined opportunity can be offered to someone else', async () => {
  const { referrer, contractor, opportunityId, path } = await arrangeOffer();
  const otherContractor = await arrangeUser();
  await updateOffer(contractor, 'decline', { opportunityId });

  await updateOffer(referrer, 'offer', { opportunityId, email: otherContractor.email });

  assert.equal((await readDocument(path)).offeredTo, otherContractor.userId);
});

test('a withdrawn offer cannot be accepted', async () => {
  const { referrer, contractor, opportunityId } = await arrangeOffer();

  await updateOffer(referrer, 'withdraw', { opportunityId });

  await assertRefusal(updateOffer(contractor, 'accept', { opportunityId }), 'offer-closed');
});

test('a repeated withdrawal is recorded once', async () => {
  const { referrer, opportunityId, path } = await arrangeOffer();

  await updateOffer(referrer, 'withdraw', { opportunityId });
  await updateOffer(referrer, 'withdraw', { opportunityId });

  assert.deepEqual(await readStages(path), ['new', 'offered', 'new']);
});

test('an accepted offer cannot be withdrawn', async () => {
  const { referrer, contractor, opportunityId } = await arrangeOffer();
  await updateOffer(contractor, 'accept', { opportunityId });

  await assertRefusal(updateOffer(referrer, 'withdraw', { opportunityId }), 'not-owner');
});

test('only the owner can offer an opportunity', async () => {
  const { input } = await arrangeLead();
  await assertRefusal(updateOffer(await arrangeUser(), 'offer', input), 'not-owner');
});

test('an open offer cannot be made to a second person', async () => {
  const { referrer, opportunityId } = await arrangeOffer();
  const input = { opportunityId, email: createUnknownEmail() };
  await assertRefusal(updateOffer(referrer, 'offer', input), 'already-offered');
});

test('an accepted offer cannot be passed on', async () => {
  const { contractor, opportunityId } = await arrangeOffer();
  await updateOffer(contractor, 'accept', { opportunityId });

  const input = { opportunityId, email: createUnknownEmail() };
  await assertRefusal(updateOffer(contractor, 'offer', input), 'already-referred');
});

test('an opportunity with a proposal cannot be offered', async () => {
  const { referrer, contractor, opportunityId, input } = await arrangeLead();
  await arrangeProposal(referrer, { opportunity: { id: opportunityId } });

  await assertRefusal(updateOffer(referrer, 'offer', input), 'has-proposals');
  assert.deepEqual(smtp.listMails(contractor.email), []);
});

test('an offer to oneself is refused', async () => {
  const { referrer, opportunityId } = await arrangeLead();
  const input = { opportunityId, email: referrer.email.toUpperCase() };
  await assertRefusal(updateOffer(referrer, 'offer', input), 'own-address');
});
