// Team membership: invitations, admins, removal and leaving.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readDocument } from '../../functions/shared/documents.js';
import { handleUserUpdate } from '../../functions/team/members.js';
import { arrangeMember, arrangeUser } from '../support/arrange.js';
import { arrangeTeam } from '../support/teamScenarios.js';
import { assertRefusal, setUpBackend } from './support/backend.js';
import { createTeamRequests, createUnknownEmail } from './support/teamRequests.js';
import { createUpdateEvent } from './support/updateEvent.js';

const { call, smtp } = setUpBackend();
const { updateTeam } = createTeamRequests(call);

async function arrangeInvitation(invitee) {
  const owner = await arrangeUser({ plan: 'pro' });
  await updateTeam(owner, 'invite', { email: invitee.email, requestId: 'first-request' });
  return { owner, companyId: owner.companyId };
}

async function readMembership(companyId, { userId }) {
  const user = await readDocument(`users/${userId}`);
  const member = await readDocument(`companies/${companyId}/members/${userId}`);
  return { companyId: user.companyId, admin: member?.admin ?? null };
}

test('an invitation alone does not change the invitee’s company', async () => {
  const invitee = await arrangeUser();
  const { companyId } = await arrangeInvitation(invitee);

  const expected = { companyId: invitee.companyId, admin: null };
  assert.deepEqual(await readMembership(companyId, invitee), expected);
});

test('accepting, also twice, makes the invitee a plain member', async () => {
  const invitee = await arrangeUser();
  const { companyId } = await arrangeInvitation(invitee);

  await updateTeam(invitee, 'accept', { companyId });
  await updateTeam(invitee, 'accept', { companyId });

  assert.deepEqual(await readMembership(companyId, invitee), { companyId, admin: false });
  assert.deepEqual((await readDocument(`companies/${companyId}`)).invitedEmails, []);
});

test('a repeated invitation mails once', async () => {
  const invitee = await arrangeUser();
  const { owner } = await arrangeInvitation(invitee);

  await updateTeam(owner, 'invite', { email: invitee.email, requestId: 'first-request' });

  assert.equal(smtp.listMails(invitee.email).length, 1);
});

test('a declined invitation cannot be accepted', async () => {
  const invitee = await arrangeUser();
  const { companyId } = await arrangeInvitation(invitee);

  await updateTeam(invitee, 'decline', { companyId });
  await updateTeam(invitee, 'decline', { companyId });

  await assertRefusal(updateTeam(invitee, 'accept', { companyId }), 'no-invitation');
});

test('a cancelled invitation cannot be accepted', async () => {
  const invitee = await arrangeUser();
  const { owner, companyId } = await arrangeInvitation(invitee);

  await updateTeam(owner, 'cancelInvitation', { email: invitee.email });
  await updateTeam(owner, 'cancelInvitation', { email: invitee.email });

  await assertRefusal(updateTeam(invitee, 'accept', { companyId }), 'no-invitation');
});

test('nobody joins on someone else’s invitation', async () => {
  const { companyId } = await arrangeInvitation(await arrangeUser());
  await assertRefusal(updateTeam(await arrangeUser(), 'accept', { companyId }), 'no-invitation');
});

test('a company whose owner has joined another team takes no members', async () => {
  const invitee = await arrangeUser();
  const { owner, companyId } = await arrangeInvitation(invitee);
  await arrangeMember(await arrangeUser(), owner);

  await assertRefusal(updateTeam(invitee, 'accept', { companyId }), 'no-invitation');
});

test('someone who has teammates cannot join a second team', async () => {
  const { owner, member } = await arrangeTeam();

  for (const invitee of [owner, member]) {
    const { companyId } = await arrangeInvitation(invitee);
    await assertRefusal(updateTeam(invitee, 'accept', { companyId }), 'has-team');
  }
});

test('inviting needs Pro', async () => {
  const request = updateTeam(await arrangeUser(), 'invite', { email: createUnknownEmail() });
  await assertRefusal(request, 'pro-required');
});

test('a member cannot be invited again', async () => {
  const { owner, member } = await arrangeTeam();
  await assertRefusal(updateTeam(owner, 'invite', { email: member.email }), 'already-member');
});

test('a plain member cannot change the team', async () => {
  const { member } = await arrangeTeam();
  const input = { email: createUnknownEmail(), userId: member.userId, admin: true };

  for (const action of ['invite', 'cancelInvitation', 'setAdmin', 'remove']) {
    await assertRefusal(updateTeam(member, action, input), 'not-admin');
  }
});

test('an admin of another company cannot change a member', async () => {
  const { member, companyId } = await arrangeTeam();
  const outsider = await arrangeUser({ plan: 'pro' });
  const input = { userId: member.userId, admin: true };

  await assertRefusal(updateTeam(outsider, 'setAdmin', input), 'not-member');
  await updateTeam(outsider, 'remove', input);

  assert.deepEqual(await readMembership(companyId, member), { companyId, admin: false });
});

test('an admin can make another admin', async () => {
  const { owner, member, companyId } = await arrangeTeam();

  await updateTeam(owner, 'setAdmin', { userId: member.userId, admin: true });

  assert.deepEqual(await readMembership(companyId, member), { companyId, admin: true });
});

test('the company’s owner cannot be demoted or removed, and cannot leave', async () => {
  const { owner, member: admin, companyId } = await arrangeTeam({ admin: true });
  const input = { userId: owner.userId, admin: false };

  await assertRefusal(updateTeam(admin, 'setAdmin', input), 'company-owner');
  await assertRefusal(updateTeam(admin, 'remove', input), 'company-owner');
  await assertRefusal(updateTeam(owner, 'leave', { companyId }), 'company-owner');
});

for (const [action, callerRole] of [
  ['remove', 'owner'],
  ['leave', 'member'],
]) {
  test(`${action}, also twice, returns the member to their own company`, async () => {
    const team = await arrangeTeam();
    const input = { userId: team.member.userId, companyId: team.companyId };

    await updateTeam(team[callerRole], action, input);
    await updateTeam(team[callerRole], action, input);

    const expected = { companyId: team.memberBeforeJoining.companyId, admin: null };
    assert.deepEqual(await readMembership(team.companyId, team.member), expected);
  });
}

test('a member’s new name is copied to the team’s list', async () => {
  const { member, companyId } = await arrangeTeam();

  await handleUserUpdate(
    await createUpdateEvent(`users/${member.userId}`, { name: 'Priya Example' }),
  );

  const { name } = await readDocument(`companies/${companyId}/members/${member.userId}`);
  assert.equal(name, 'Priya Example');
});
