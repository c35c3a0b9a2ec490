// What an assignee does: accepting, and submitting a bid or a take-off.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readDocument } from '../../functions/shared/documents.js';
import { arrangeAssignment, arrangeUser, writeDocuments } from '../support/arrange.js';
import { arrangeAssignedJob, readAssignment } from '../support/teamScenarios.js';
import { assertRefusal, setUpBackend } from './support/backend.js';
import { createTeamRequests } from './support/teamRequests.js';

const { call, media, push } = setUpBackend();
const { updateAssignment } = createTeamRequests(call);

const BID = { amount: '4200.00' };

function submitBid({ assignee, proposal }, bid, overrides) {
  return updateAssignment(assignee, 'submit', { proposalId: proposal.id, bid, ...overrides });
}

test('accepting tells the owner the assignee’s name', async () => {
  const { assignee, proposal, target } = await arrangeAssignedJob();
  assert.equal((await readAssignment(proposal, assignee)).assigneeName, assignee.email);

  await updateAssignment(assignee, 'accept', target);

  const { status, assigneeName } = await readAssignment(proposal, assignee);
  assert.deepEqual([status, assigneeName], ['accepted', 'Tom Sample']);
});

test('a repeated acceptance does not undo a submission', async () => {
  const { assignee, proposal, target } = await arrangeAssignedJob({ bid: BID });

  await updateAssignment(assignee, 'accept', target);

  assert.equal((await readAssignment(proposal, assignee)).status, 'submitted');
});

test('a bid keeps its amount, inclusions, exclusions and file', async () => {
  const job = await arrangeAssignedJob();
  const file = { id: 'f', storageKey: 'k', name: 'Bid', mimeType: 'application/pdf', sizeBytes: 9 };

  await submitBid(job, { amount: '$4,200.5', inclusions: 'Rough-in', exclusions: 'Permits', file });

  const { bid } = await readAssignment(job.proposal, job.assignee);
  assert.deepEqual(
    [bid.amount, bid.inclusions, bid.exclusions, bid.file],
    ['4200.50', 'Rough-in', 'Permits', file],
  );
});

test('a take-off keeps its quantities and leaves the scope alone', async () => {
  const job = await arrangeAssignedJob({ purpose: 'takeoff' });
  const [lineId] = job.proposal.lineIds;
  const quantities = [{ lineId, quantity: '215.5', unit: 'SF' }];

  await submitBid(job, { quantities });

  assert.deepEqual((await readAssignment(job.proposal, job.assignee)).bid.quantities, quantities);
  const line = await readDocument(`proposals/${job.proposal.id}/lines/${lineId}`);
  assert.equal(line.quantity, '200');
});

test('a later bid replaces the earlier one', async () => {
  const job = await arrangeAssignedJob({ bid: BID });

  await submitBid(job, { amount: '3900' });

  assert.equal((await readAssignment(job.proposal, job.assignee)).bid.amount, '3900.00');
});

test('a later bid with another file removes the earlier file', async () => {
  const files = [await media.storeFile(), await media.storeFile()];
  const job = await arrangeAssignedJob({ bid: { ...BID, file: files[0] } });

  await submitBid(job, { ...BID, file: files[1] });

  assert.deepEqual(files.map(media.isStored), [false, true]);
});

test('a later bid with the same file keeps it', async () => {
  const file = await media.storeFile();
  const job = await arrangeAssignedJob({ bid: { ...BID, file } });

  await submitBid(job, { amount: '3900', file });

  assert.equal(media.isStored(file), true);
});

test('a replaced bid’s file is kept while an attachment refers to it', async () => {
  const file = await media.storeFile();
  const job = await arrangeAssignedJob({ bid: { ...BID, file } });
  const attachmentPath = `opportunities/${job.proposal.opportunityId}/attachments/${file.id}`;
  await writeDocuments({ [attachmentPath]: { kind: 'photo', file } });

  await submitBid(job, BID);

  assert.equal(media.isStored(file), true);
});

test('a repeated submission pushes to the owner once, and never to a rival', async () => {
  const job = await arrangeAssignedJob();
  const rival = await arrangeUser();
  await arrangeAssignment(job.owner, job.proposal, rival);

  await submitBid(job, BID, { requestId: 'request' });
  await submitBid(job, BID, { requestId: 'request' });

  const titles = push.listPayloads(job.owner.userId).map(({ title }) => title);
  assert.deepEqual(titles, ['Tom Sample submitted a bid']);
  assert.deepEqual(push.listPayloads(rival.userId), []);
});

test('nextBidDueAt moves to the next outstanding bid', async () => {
  const job = await arrangeAssignedJob({ dueAt: '2027-03-01' });
  await arrangeAssignment(job.owner, job.proposal, await arrangeUser(), { dueAt: '2027-03-14' });
  const readNextDueDate = async () =>
    (await readDocument(`proposals/${job.proposal.id}`)).nextBidDueAt;
  assert.equal(await readNextDueDate(), '2027-03-01');

  await submitBid(job, BID);

  assert.equal(await readNextDueDate(), '2027-03-14');
});

for (const [purpose, bid] of [
  ['bid', {}],
  ['takeoff', BID],
  ['consult', BID],
]) {
  test(`a ${purpose} assignment refuses the submission ${JSON.stringify(bid)}`, async () => {
    const job = await arrangeAssignedJob({ purpose });
    await assertRefusal(submitBid(job, bid), 'wrong-purpose');
  });
}

test('the owner, a stranger and a revoked assignee can neither accept nor submit', async () => {
  const { owner, assignee, target } = await arrangeAssignedJob();
  await updateAssignment(owner, 'revoke', target);

  for (const caller of [owner, await arrangeUser(), assignee]) {
    for (const action of ['accept', 'submit']) {
      const request = updateAssignment(caller, action, { ...target, bid: BID });
      await assertRefusal(request, 'not-assigned');
    }
  }
});
