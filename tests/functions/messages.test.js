// The trigger that pushes a new message to the others in its thread.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildMessages } from '../../dev/seed/messageBuilder.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { getDatabase } from '../../functions/shared/admin.js';
import { arrangeAssignment, arrangeUser, writeDocuments } from '../support/arrange.js';
import { arrangeAssignedJob, readAssignment } from '../support/teamScenarios.js';
import { setUpBackend } from './support/backend.js';

const { call, push, services } = setUpBackend();
const { handleMessageCreate } = createFunctions(services);

const countPushes = (users) => users.map(({ userId }) => push.listPayloads(userId).length);

async function addAssignee({ owner, proposal }, purpose) {
  const user = await arrangeUser();
  await arrangeAssignment(owner, proposal, user, { purpose });
  return user;
}

async function postMessage(proposal, author, thread) {
  const documents = buildMessages(proposal, author, thread, ['Is the wall load-bearing?']);
  await writeDocuments(documents);
  const data = await getDatabase().doc(Object.keys(documents)[0]).get();
  await handleMessageCreate.run({ params: { proposalId: proposal.id }, data });
}

test('a push has the author, the text and the path of the thread', async () => {
  const { owner, assignee, proposal } = await arrangeAssignedJob({ purpose: 'estimate' });

  await postMessage(proposal, owner, 'team');

  assert.deepEqual(push.listPayloads(assignee.userId), [
    {
      title: `${owner.name} · ${proposal.title}`,
      body: 'Is the wall load-bearing?',
      path: `/proposals/${proposal.id}/messages?thread=team`,
    },
  ]);
});

test('a team message is pushed to the rest of the team, and not to its author or a bidder', async () => {
  const job = await arrangeAssignedJob({ purpose: 'estimate' });
  const consultant = await addAssignee(job, 'consult');
  const bidder = await addAssignee(job, 'bid');

  await postMessage(job.proposal, job.assignee, 'team');

  assert.deepEqual(countPushes([job.owner, consultant, job.assignee, bidder]), [1, 1, 0, 0]);
});

test('a bidder’s message is pushed only to the owner', async () => {
  const job = await arrangeAssignedJob({ purpose: 'bid' });
  const rival = await addAssignee(job, 'bid');
  const estimator = await addAssignee(job, 'estimate');

  await postMessage(job.proposal, job.assignee, job.assignee.userId);

  assert.deepEqual(countPushes([job.owner, rival, estimator]), [1, 0, 0]);
});

test('a message is recorded on the assignments of its recipients alone', async () => {
  const job = await arrangeAssignedJob({ purpose: 'estimate' });
  const users = [await addAssignee(job, 'consult'), job.assignee, await addAssignee(job, 'bid')];

  await postMessage(job.proposal, job.assignee, 'team');

  const assignments = await Promise.all(users.map((user) => readAssignment(job.proposal, user)));
  const threads = assignments.map(({ lastIncomingMessage }) => lastIncomingMessage?.thread);
  assert.deepEqual(threads, ['team', undefined, undefined]);
});

test('a revoked assignee gets no push', async () => {
  const { owner, assignee, proposal, target } = await arrangeAssignedJob({ purpose: 'estimate' });
  await call('updateAssignment', owner, { action: 'revoke', ...target });
  const countsBefore = countPushes([assignee]);

  await postMessage(proposal, owner, 'team');

  assert.deepEqual(countPushes([assignee]), countsBefore);
});

test('a thread named after an unassigned user pushes nothing to that user', async () => {
  const { owner, proposal } = await arrangeAssignedJob();
  const unrelatedUser = await arrangeUser();

  await postMessage(proposal, owner, unrelatedUser.userId);

  assert.deepEqual(countPushes([unrelatedUser]), [0]);
});

test('nothing is pushed once the owner’s plan has expired', async () => {
  const { owner, assignee, proposal } = await arrangeAssignedJob({ purpose: 'estimate' });
  await writeDocuments({ [`companies/${owner.companyId}`]: { planExpiresAt: Date.now() - 1 } });

  await postMessage(proposal, owner, 'team');

  assert.deepEqual(countPushes([assignee]), [0]);
});

test('a failed push does not stop the push to another recipient', async () => {
  const job = await arrangeAssignedJob({ purpose: 'estimate' });
  const consultant = await addAssignee(job, 'consult');
  push.setFailure(job.assignee.userId);

  await postMessage(job.proposal, job.owner, 'team');

  assert.deepEqual(countPushes([consultant]), [1]);
});
