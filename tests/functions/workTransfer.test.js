// What passes to the company's owner when a member leaves, and what stays theirs.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readDocument } from '../../functions/shared/documents.js';
import {
  arrangeAssignment,
  arrangeOpportunity,
  arrangeProposal,
  arrangeUser,
} from '../support/arrange.js';
import { arrangeLibraryItem, arrangeTeam, readAssignment } from '../support/teamScenarios.js';
import { setUpBackend } from './support/backend.js';
import { createTeamRequests, createUnknownEmail } from './support/teamRequests.js';

const { call } = setUpBackend();
const { updateOffer, updateTeam } = createTeamRequests(call);

const leaveTeam = (member) => updateTeam(member, 'leave', { companyId: member.companyId });
const getOwnership = ({ userId, companyId }) => ({ ownerId: userId, companyId });

async function readOwnership(path) {
  const { ownerId, companyId, ownerCompanyId } = await readDocument(path);
  return { ownerId, companyId: companyId ?? ownerCompanyId };
}

async function arrangeWorkPaths(user) {
  const proposal = await arrangeProposal(user);
  const product = await arrangeLibraryItem(user, 'products');
  const preset = await arrangeLibraryItem(user, 'presets');
  const jobPaths = [`proposals/${proposal.id}`, `opportunities/${proposal.opportunityId}`];
  return [...jobPaths, product.path, preset.path];
}

test('what a member made for the team passes to the company’s owner', async () => {
  const { owner, member } = await arrangeTeam();
  const paths = await arrangeWorkPaths(member);

  await leaveTeam(member);

  for (const path of paths) assert.deepEqual(await readOwnership(path), getOwnership(owner));
});

test('what a member had before joining stays theirs', async () => {
  const { member, memberBeforeJoining } = await arrangeTeam();
  const paths = await arrangeWorkPaths(memberBeforeJoining);

  await leaveTeam(member);

  const expected = getOwnership(memberBeforeJoining);
  for (const path of paths) assert.deepEqual(await readOwnership(path), expected);
});

test('a proposal added to an earlier opportunity stays with that opportunity', async () => {
  const { member, memberBeforeJoining } = await arrangeTeam();
  const opportunity = await arrangeOpportunity(memberBeforeJoining);
  const { id } = await arrangeProposal(member, { opportunity });

  await leaveTeam(member);

  assert.deepEqual(await readOwnership(`proposals/${id}`), getOwnership(memberBeforeJoining));
});

test('an earlier product that was shared with the team stays theirs, and is private', async () => {
  const { member, memberBeforeJoining } = await arrangeTeam();
  const { id, path } = await arrangeLibraryItem(memberBeforeJoining, 'products');
  await call('shareProducts', member, { productIds: [id], shared: true });

  await leaveTeam(member);

  assert.deepEqual(await readOwnership(path), getOwnership(memberBeforeJoining));
  assert.equal((await readDocument(path)).shared, false);
});

test('a bidder keeps their bid on a proposal that passes on, under its new owner', async () => {
  const { owner, member } = await arrangeTeam();
  const [proposal, bidder] = await Promise.all([arrangeProposal(member), arrangeUser()]);
  await arrangeAssignment(member, proposal, bidder, { bid: { amount: '10.00' } });

  await leaveTeam(member);

  const { status, ownerId, ownerName } = await readAssignment(proposal, bidder);
  assert.deepEqual([status, ownerId, ownerName], ['submitted', owner.userId, owner.name]);
});

test('the company’s owner stops being an assignee of a proposal that passes to them', async () => {
  const { owner, member } = await arrangeTeam();
  const proposal = await arrangeProposal(member);
  await arrangeAssignment(member, proposal, owner);

  await leaveTeam(member);

  assert.deepEqual((await readDocument(`opportunities/${proposal.opportunityId}`)).assigneeIds, []);
});

test('an open offer passes on with its referrer’s role', async () => {
  const { owner, member } = await arrangeTeam();
  const { id: opportunityId } = await arrangeOpportunity(member);
  await updateOffer(member, 'offer', { opportunityId, email: createUnknownEmail() });

  await leaveTeam(member);

  assert.equal((await readDocument(`opportunities/${opportunityId}`)).referrerId, owner.userId);
});

test('messages on a retained proposal follow the member’s own free plan', async () => {
  const { member, memberBeforeJoining } = await arrangeTeam();
  const proposal = await arrangeProposal(memberBeforeJoining);
  const bidder = await arrangeUser();
  await arrangeAssignment(member, proposal, bidder);

  await leaveTeam(member);

  assert.equal((await readAssignment(proposal, bidder)).messagesEnabled, false);
});
