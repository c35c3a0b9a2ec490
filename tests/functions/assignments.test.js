// What an owner does with assignments, and the access fields that must follow.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readDocument } from '../../functions/shared/documents.js';
import { handleProposalUpdate } from '../../functions/team/assignmentStore.js';
import { refreshMessagesEnabled } from '../../functions/team/ownerFields.js';
import {
  arrangeAssignment,
  arrangeOpportunity,
  arrangeProposal,
  arrangeUser,
  writeDocuments,
} from '../support/arrange.js';
import { arrangeAssignedJob, arrangeJob, readAssignment } from '../support/teamScenarios.js';
import { assertRefusal, setUpBackend } from './support/backend.js';
import { createTeamRequests } from './support/teamRequests.js';
import { createUpdateEvent } from './support/updateEvent.js';

const { call, smtp, push } = setUpBackend();
const { assignProposal, updateAssignment } = createTeamRequests(call);

const NO_ACCESS = { hasProposal: false, hasCard: false, grantedPerms: null };
const DEFAULT_ACCESS = { hasProposal: true, hasCard: true, grantedPerms: ['scope', 'photos'] };

async function readAccess({ id, opportunityId }, { userId }) {
  const isListed = async (path) =>
    Boolean((await readDocument(path)).assigneeIds?.includes(userId));
  const grant = await readDocument(`opportunities/${opportunityId}/grants/${userId}`);
  return {
    hasProposal: await isListed(`proposals/${id}`),
    hasCard: await isListed(`opportunities/${opportunityId}`),
    grantedPerms: grant?.perms ?? null,
  };
}

function downgradePlan({ companyId }) {
  return writeDocuments({ [`companies/${companyId}`]: { plan: 'free' } });
}

async function setProposalDeleted(proposal, deleted) {
  await handleProposalUpdate(await createUpdateEvent(`proposals/${proposal.id}`, { deleted }));
}

test('assigning several people gives each the proposal, the card and a grant', async () => {
  const { owner, assignee, proposal } = await arrangeJob();
  const rival = await arrangeUser();

  await assignProposal(owner, proposal, [assignee, rival]);

  assert.deepEqual(await readAccess(proposal, assignee), DEFAULT_ACCESS);
  assert.deepEqual(await readAccess(proposal, rival), DEFAULT_ACCESS);
});

test('a bidder’s mail, push and assignment say nothing of a rival', async () => {
  const { owner, assignee, proposal } = await arrangeJob();
  const rival = await arrangeUser({ name: 'Gail Sample' });
  await arrangeAssignment(owner, proposal, rival, { bid: { amount: '987.65' } });

  await assignProposal(owner, proposal, [rival, assignee]);

  const [{ headerLines, text, html }] = smtp.listMails(assignee.email);
  const [payload] = push.listPayloads(assignee.userId);
  const received = [headerLines, text, html, payload, await readAssignment(proposal, assignee)];
  assert.equal(payload.path, `/proposals/${proposal.id}/assigned`);
  assert.doesNotMatch(JSON.stringify(received), new RegExp(`${rival.email}|Gail|987\\.65`));
});

test('a bidder has a private thread, and anyone else the team’s', async () => {
  const { owner, assignee, proposal } = await arrangeJob();
  const estimator = await arrangeUser();

  await assignProposal(owner, proposal, [assignee], { purpose: 'bid' });
  await assignProposal(owner, proposal, [estimator], { purpose: 'estimate' });

  assert.equal((await readAssignment(proposal, assignee)).thread, assignee.userId);
  assert.equal((await readAssignment(proposal, estimator)).thread, 'team');
});

test('a repeated request mails and pushes once', async () => {
  const { owner, assignee, proposal } = await arrangeJob();

  await assignProposal(owner, proposal, [assignee], { requestId: 'request' });
  await assignProposal(owner, proposal, [assignee], { requestId: 'request' });

  assert.equal(smtp.listMails(assignee.email).length, 1);
  assert.equal(push.listPayloads(assignee.userId).length, 1);
});

test('a repeated request does not undo a revocation', async () => {
  const { owner, assignee, proposal, target } = await arrangeJob();
  await assignProposal(owner, proposal, [assignee], { requestId: 'request' });
  await updateAssignment(owner, 'revoke', target);

  await assignProposal(owner, proposal, [assignee], { requestId: 'request' });

  assert.deepEqual(await readAccess(proposal, assignee), NO_ACCESS);
});

test('a failed push does not fail the assignment', async () => {
  const { owner, assignee, proposal } = await arrangeJob();
  push.setFailure(assignee.userId);

  await assignProposal(owner, proposal, [assignee]);

  assert.deepEqual(await readAccess(proposal, assignee), DEFAULT_ACCESS);
});

for (const [purpose, expectedStatus] of [
  ['bid', 'submitted'],
  ['consult', 'invited'],
]) {
  test(`assigning someone who has bid to ${purpose} leaves them ${expectedStatus}`, async () => {
    const { owner, assignee, proposal } = await arrangeAssignedJob({ bid: { amount: '10.00' } });

    await assignProposal(owner, proposal, [assignee], { purpose });

    assert.equal((await readAssignment(proposal, assignee)).status, expectedStatus);
  });
}

test('a bid survives an assignment for another purpose', async () => {
  const { owner, assignee, proposal } = await arrangeAssignedJob({ bid: { amount: '10.00' } });
  await assignProposal(owner, proposal, [assignee], { purpose: 'consult' });

  await assignProposal(owner, proposal, [assignee], { purpose: 'bid' });

  assert.equal((await readAssignment(proposal, assignee)).bid.amount, '10.00');
});

test('assigning needs Pro', async () => {
  const { owner, assignee, proposal } = await arrangeJob();
  await downgradePlan(owner);
  await assertRefusal(assignProposal(owner, proposal, [assignee]), 'pro-required');
});

test('a take-off needs the scope permission', async () => {
  const { owner, assignee, proposal } = await arrangeJob();
  const terms = { purpose: 'takeoff', perms: ['photos'] };
  await assertRefusal(assignProposal(owner, proposal, [assignee], terms), 'scope-required');
});

test('a proposal cannot open an opportunity that now belongs to someone else', async () => {
  const { owner, assignee } = await arrangeJob();
  const opportunity = await arrangeOpportunity(await arrangeUser());
  const proposal = await arrangeProposal(owner, { opportunity });

  await assertRefusal(assignProposal(owner, proposal, [assignee]), 'not-owner');
});

test('neither an assignee nor an admin can act for the owner', async () => {
  const { owner, assignee, target } = await arrangeAssignedJob();
  const admin = await arrangeUser({ companyId: owner.companyId, admin: true });
  const input = { ...target, emails: [owner.email], purpose: 'bid', perms: ['pricing'] };

  for (const action of ['assign', 'setTerms', 'revoke', 'restore']) {
    await assertRefusal(updateAssignment(assignee, action, input), 'not-owner');
    await assertRefusal(updateAssignment(admin, action, input), 'not-owner');
  }
});

test('changing the permissions changes the grant', async () => {
  const { owner, assignee, proposal, target } = await arrangeAssignedJob();

  await updateAssignment(owner, 'setTerms', { ...target, perms: ['files'] });

  assert.deepEqual((await readAccess(proposal, assignee)).grantedPerms, ['files']);
});

test('after a downgrade a permission can be removed but not added', async () => {
  const { owner, target } = await arrangeAssignedJob();
  await downgradePlan(owner);

  await updateAssignment(owner, 'setTerms', { ...target, perms: ['scope'] });

  const input = { ...target, perms: ['scope', 'photos'] };
  await assertRefusal(updateAssignment(owner, 'setTerms', input), 'pro-required');
});

test('revoking ends all access, also when repeated and after a downgrade', async () => {
  const { owner, assignee, proposal, target } = await arrangeAssignedJob();
  await downgradePlan(owner);

  await updateAssignment(owner, 'revoke', target);
  await updateAssignment(owner, 'revoke', target);

  assert.deepEqual(await readAccess(proposal, assignee), NO_ACCESS);
});

test('restoring a revoked assignment brings back its access and its bid', async () => {
  const job = await arrangeAssignedJob({ bid: { amount: '10.00' } });
  await updateAssignment(job.owner, 'revoke', job.target);

  await updateAssignment(job.owner, 'restore', job.target);

  assert.deepEqual(await readAccess(job.proposal, job.assignee), DEFAULT_ACCESS);
  assert.equal((await readAssignment(job.proposal, job.assignee)).status, 'submitted');
});

test('a grant is the union of the live assignments on the opportunity', async () => {
  const { owner, assignee, proposal, target } = await arrangeAssignedJob({ perms: ['photos'] });
  const alternative = await arrangeProposal(owner, { opportunity: proposal.opportunity });

  await assignProposal(owner, alternative, [assignee], { perms: ['files'] });
  assert.deepEqual((await readAccess(proposal, assignee)).grantedPerms, ['photos', 'files']);

  await updateAssignment(owner, 'revoke', target);
  assert.deepEqual((await readAccess(proposal, assignee)).grantedPerms, ['files']);
});

test('deleting a proposal ends access to the card and its files', async () => {
  const { assignee, proposal } = await arrangeAssignedJob();

  await setProposalDeleted(proposal, true);

  assert.deepEqual(await readAccess(proposal, assignee), { ...NO_ACCESS, hasProposal: true });
});

test('restoring a deleted proposal gives the access back', async () => {
  const { assignee, proposal } = await arrangeAssignedJob();
  await setProposalDeleted(proposal, true);

  await setProposalDeleted(proposal, false);

  assert.deepEqual(await readAccess(proposal, assignee), DEFAULT_ACCESS);
});

test('messagesEnabled follows the owner’s plan', async () => {
  const { owner, assignee, proposal } = await arrangeAssignedJob();
  assert.equal((await readAssignment(proposal, assignee)).messagesEnabled, true);

  await downgradePlan(owner);
  await refreshMessagesEnabled(owner.companyId);

  assert.equal((await readAssignment(proposal, assignee)).messagesEnabled, false);
});
