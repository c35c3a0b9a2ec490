// Invites to unknown and unverified addresses, claiming them, and mail failures and limits.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readCollection, readDocument } from '../../functions/shared/documents.js';
import { readAssignments } from '../../functions/team/assignmentStore.js';
import { MAX_MAILS_PER_DAY } from '../../lib/limits.js';
import { arrangeOpportunity, arrangeUser, writeDocuments } from '../support/arrange.js';
import { arrangeJob } from '../support/teamScenarios.js';
import { assertRefusal, setUpBackend } from './support/backend.js';
import { createTeamRequests, createUnknownEmail } from './support/teamRequests.js';

const { call, smtp, push } = setUpBackend();
const { assignProposal, updateAssignment, updateOffer, updateTeam } = createTeamRequests(call);

const SIGN_IN_LINK_PATTERN = /mode=signIn.*oobCode=/;

async function readAssigneeIds(proposal) {
  return (await readDocument(`proposals/${proposal.id}`)).assigneeIds ?? [];
}

async function signUpAndClaim(email) {
  const user = await arrangeUser({ email });
  await call('claimInvites', user, {});
  return user;
}

function setMailCount({ userId }, count) {
  const counter = { count, expiresAt: Date.parse('2100-01-01') };
  return writeDocuments({ [`users/${userId}/rateLimits/mail`]: counter });
}

test('the reply is the same for a verified, an unverified and an unknown address', async () => {
  const { owner, assignee, proposal } = await arrangeJob();
  const unverified = await arrangeUser({ isVerified: false });

  for (const recipient of [assignee, unverified, { email: createUnknownEmail() }]) {
    assert.deepEqual(await assignProposal(owner, proposal, [recipient]), {});
  }
});

test('a verified user is mailed a link to the proposal, not a sign-in link', async () => {
  const { owner, assignee, proposal } = await arrangeJob();

  await assignProposal(owner, proposal, [assignee], { dueAt: '2027-03-14' });

  const [{ text }] = smtp.listMails(assignee.email);
  assert.ok(text.includes(`https://app.example.com/proposals/${proposal.id}/assigned`));
  assert.match(text, /Due: March 14, 2027/);
  assert.doesNotMatch(text, SIGN_IN_LINK_PATTERN);
});

test('an unverified account gets a sign-in link, but no access and no push', async () => {
  const { owner, proposal } = await arrangeJob();
  const unverified = await arrangeUser({ isVerified: false });

  await assignProposal(owner, proposal, [unverified]);

  assert.match(smtp.listMails(unverified.email)[0].text, SIGN_IN_LINK_PATTERN);
  await assertRefusal(call('claimInvites', unverified, {}), 'unverified');
  assert.deepEqual(await readAssigneeIds(proposal), []);
  assert.deepEqual(push.listPayloads(unverified.userId), []);
});

test('a verified sign-in activates a pending assignment once', async () => {
  const { owner, proposal } = await arrangeJob();
  const email = createUnknownEmail();
  await assignProposal(owner, proposal, [{ email }]);

  const user = await signUpAndClaim(email);
  await call('claimInvites', user, {});

  const assignments = await readAssignments(proposal.id);
  assert.deepEqual(
    assignments.map(({ id, thread }) => ({ id, thread })),
    [{ id: user.userId, thread: user.userId }],
  );
  assert.deepEqual(await readAssigneeIds(proposal), [user.userId]);
});

test('another verified user claims nothing', async () => {
  const { owner, assignee: otherUser, proposal } = await arrangeJob();
  const email = createUnknownEmail();
  await assignProposal(owner, proposal, [{ email }]);

  await call('claimInvites', otherUser, { email });

  assert.deepEqual(await readAssigneeIds(proposal), []);
});

test('an assignment that is revoked before sign-up does not activate', async () => {
  const { owner, proposal } = await arrangeJob();
  const email = createUnknownEmail();
  await assignProposal(owner, proposal, [{ email }]);
  const [{ id: assignmentId }] = await readAssignments(proposal.id);
  await updateAssignment(owner, 'revoke', { proposalId: proposal.id, assignmentId });

  await signUpAndClaim(email);

  assert.deepEqual(await readAssigneeIds(proposal), []);
});

for (const isWithdrawn of [false, true]) {
  test(`sign-up ${isWithdrawn ? 'skips a withdrawn' : 'delivers an open'} offer`, async () => {
    const referrer = await arrangeUser();
    const { id: opportunityId } = await arrangeOpportunity(referrer);
    const email = createUnknownEmail();
    await updateOffer(referrer, 'offer', { opportunityId, email });
    if (isWithdrawn) await updateOffer(referrer, 'withdraw', { opportunityId });

    const { userId } = await signUpAndClaim(email);

    const { offeredTo } = await readDocument(`opportunities/${opportunityId}`);
    assert.equal(offeredTo, isWithdrawn ? null : userId);
  });

  test(`sign-up ${isWithdrawn ? 'skips a cancelled' : 'delivers an open'} invitation`, async () => {
    const owner = await arrangeUser({ plan: 'pro' });
    const email = createUnknownEmail();
    await updateTeam(owner, 'invite', { email });
    if (isWithdrawn) await updateTeam(owner, 'cancelInvitation', { email });

    const { userId } = await signUpAndClaim(email);

    const invitations = await readCollection({ path: `users/${userId}/invitations` });
    assert.equal(invitations.length, isWithdrawn ? 0 : 1);
  });
}

test('a refused address is not assigned, and does not hold up the others', async () => {
  const { owner, assignee, proposal } = await arrangeJob();
  const refused = await arrangeUser();
  smtp.setFault(refused.email, 'refuse-address');

  await assertRefusal(assignProposal(owner, proposal, [refused, assignee]), 'address-refused');

  assert.deepEqual(await readAssigneeIds(proposal), [assignee.userId]);
});

test('a retry after a mail failure mails only those who were missed', async () => {
  const { owner, assignee, proposal } = await arrangeJob();
  const missed = await arrangeUser();
  const sendRequest = () => assignProposal(owner, proposal, [missed, assignee], { requestId: 'r' });
  smtp.setFault(missed.email, 'refuse-message');
  await assertRefusal(sendRequest(), 'mail-failed');
  smtp.clearFault(missed.email);

  await sendRequest();

  assert.equal(smtp.listMails(missed.email).length, 1);
  assert.equal(smtp.listMails(assignee.email).length, 1);
});

test('a mail that may have arrived still makes its assignment', async () => {
  const { owner, assignee, proposal } = await arrangeJob();
  smtp.setFault(assignee.email, 'drop-after-message');

  await assignProposal(owner, proposal, [assignee]);

  assert.deepEqual(await readAssigneeIds(proposal), [assignee.userId]);
});

test('a repeat that overtakes the first request does not mail again', async () => {
  const { owner, assignee, proposal } = await arrangeJob();
  const heldReply = smtp.holdNextReply(assignee.email);
  const firstRequest = assignProposal(owner, proposal, [assignee], { requestId: 'request' });
  const sendReply = await heldReply;

  await assignProposal(owner, proposal, [assignee], { requestId: 'request' });
  sendReply();
  await firstRequest;

  assert.equal(smtp.listMails(assignee.email).length, 1);
});

test('the Pro mail limit holds within one request', async () => {
  const { owner, assignee, proposal } = await arrangeJob();
  const overLimit = await arrangeUser();
  await setMailCount(owner, MAX_MAILS_PER_DAY.pro - 1);

  await assertRefusal(assignProposal(owner, proposal, [assignee, overLimit]), 'mail-limit');

  assert.deepEqual(await readAssigneeIds(proposal), [assignee.userId]);
  assert.deepEqual(smtp.listMails(overLimit.email), []);
});

test('the free mail limit holds for offers', async () => {
  const referrer = await arrangeUser();
  const { id: opportunityId } = await arrangeOpportunity(referrer);
  await setMailCount(referrer, MAX_MAILS_PER_DAY.free);

  const input = { opportunityId, email: createUnknownEmail() };
  await assertRefusal(updateOffer(referrer, 'offer', input), 'mail-limit');

  assert.equal((await readDocument(`opportunities/${opportunityId}`)).stage, 'new');
});
