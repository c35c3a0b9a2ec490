// deleteAccount: what it removes, and what it leaves to other people.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readChildren } from '../../functions/accountDeletion/queries.js';
import { getAdminAuth } from '../../functions/shared/admin.js';
import { readCollection, readDocument } from '../../functions/shared/documents.js';
import { LIBRARY_COLLECTIONS } from '../../lib/library/collections.js';
import {
  arrangeLogin,
  arrangeOpportunity,
  arrangeProposal,
  arrangeUser,
  writeDocuments,
} from '../support/arrange.js';
import { arrangeSentJob } from '../support/closingScenarios.js';
import {
  arrangeAssignedJob,
  arrangeLibraryItem,
  arrangeTeam,
  readAssignment,
} from '../support/teamScenarios.js';
import { assertRefusal, setUpBackend } from './support/backend.js';
import { createTeamRequests } from './support/teamRequests.js';

const { call, media } = setUpBackend();
const { isStored, storeFile } = media;
const { updateAssignment, updateOffer, updateTeam } = createTeamRequests(call);

const deleteAccount = (user) => call('deleteAccount', user, { email: user.email });

async function hasLogin({ userId }) {
  return (await getAdminAuth().getUsers([{ uid: userId }])).users.length > 0;
}

async function attachFile(opportunityId, { userId }, file) {
  const attachment = { kind: 'photo', file, uploadedBy: userId };
  await writeDocuments({ [`opportunities/${opportunityId}/attachments/${file.id}`]: attachment });
  return file;
}

async function arrangeLogo({ companyId }) {
  const logo = await storeFile();
  await writeDocuments({ [`companies/${companyId}`]: { logo } });
  return logo;
}

async function arrangeOffer({ isAccepted }) {
  const [referrer, contractor] = await Promise.all([arrangeUser(), arrangeUser()]);
  const { id: opportunityId } = await arrangeOpportunity(referrer, { notes: 'As referred' });
  const referrerFile = await attachFile(opportunityId, referrer, await storeFile());
  await updateOffer(referrer, 'offer', { opportunityId, email: contractor.email });
  if (isAccepted) await updateOffer(contractor, 'accept', { opportunityId });
  const path = `opportunities/${opportunityId}`;
  return { referrer, contractor, opportunityId, path, referrerFile };
}

test('deleting removes the user’s documents, links, send records and login', async () => {
  const { user, proposal, version } = await arrangeSentJob();
  const items = await Promise.all(LIBRARY_COLLECTIONS.map((id) => arrangeLibraryItem(user, id)));
  await writeDocuments({ [`users/${user.userId}/state/recentLines`]: { value: [] } });

  await deleteAccount(user);

  const paths = [
    `users/${user.userId}`,
    `companies/${user.companyId}`,
    `opportunities/${proposal.opportunityId}`,
    `proposals/${proposal.id}`,
    `links/${version.linkToken}`,
    ...items.map(({ path }) => path),
  ];
  for (const path of paths) {
    assert.deepEqual([await readDocument(path), await readChildren(path)], [null, []], path);
  }
  const where = [['userId', '==', user.userId]];
  assert.deepEqual(await readCollection({ path: 'sends', where }), []);
  assert.equal(await hasLogin(user), false);
});

test('deleting removes the user’s logo, attachments and sent PDFs', async () => {
  const { user, proposal } = await arrangeSentJob();
  const pdf = await storeFile();
  await writeDocuments({
    [`proposals/${proposal.id}/versions/1`]: { mediaKeys: [pdf.storageKey] },
  });
  const photo = await attachFile(proposal.opportunityId, user, await storeFile());
  const logo = await arrangeLogo(user);

  await deleteAccount(user);

  assert.deepEqual([pdf, photo, logo].filter(isStored), []);
});

test('deleting removes the file of a bid retained on the user’s proposal', async () => {
  const { owner, assignee, proposal } = await arrangeAssignedJob({ purpose: 'consult' });
  const file = await storeFile();
  const assignmentPath = `proposals/${proposal.id}/assignments/${assignee.userId}`;
  await writeDocuments({ [assignmentPath]: { retainedBids: { bid: { file } } } });

  await deleteAccount(owner);

  assert.equal(isStored(file), false);
});

test('a file that another user’s attachment also refers to is kept', async () => {
  const [user, otherUser] = await Promise.all([arrangeUser(), arrangeUser()]);
  const file = await storeFile();
  for (const owner of [user, otherUser]) {
    await attachFile((await arrangeOpportunity(owner)).id, owner, file);
  }

  await deleteAccount(user);

  assert.equal(isStored(file), true);
});

test('a logo that a member’s sent version uses is kept', async () => {
  const { owner, member } = await arrangeTeam();
  const logo = await arrangeLogo(owner);
  await arrangeSentJob({ owner: member });

  await deleteAccount(owner);

  assert.equal(isStored(logo), true);
});

test('when the owner is deleted, a member returns to their own company with their work', async () => {
  const { owner, member, memberBeforeJoining } = await arrangeTeam();
  const proposal = await arrangeProposal(member);
  const product = await arrangeLibraryItem(member, 'products');

  await deleteAccount(owner);

  const jobPaths = [`proposals/${proposal.id}`, `opportunities/${proposal.opportunityId}`];
  for (const path of [...jobPaths, product.path, `users/${member.userId}`]) {
    const { companyId, ownerCompanyId } = await readDocument(path);
    assert.equal(companyId ?? ownerCompanyId, memberBeforeJoining.companyId, path);
  }
});

test('when a member is deleted, their team work passes to the owner and the rest is removed', async () => {
  const { owner, member, memberBeforeJoining, companyId } = await arrangeTeam();
  const teamProposal = await arrangeProposal(member);
  const ownProposal = await arrangeProposal(memberBeforeJoining);

  await deleteAccount(member);

  assert.equal((await readDocument(`proposals/${teamProposal.id}`)).ownerId, owner.userId);
  assert.equal(await readDocument(`proposals/${ownProposal.id}`), null);
  assert.equal(await readDocument(`companies/${companyId}/members/${member.userId}`), null);
});

test('an invitation to the deleted owner’s team is withdrawn', async () => {
  const [owner, invitee] = await Promise.all([arrangeUser({ plan: 'pro' }), arrangeUser()]);
  await updateTeam(owner, 'invite', { email: invitee.email });

  await deleteAccount(owner);

  assert.deepEqual(await readCollection({ path: `users/${invitee.userId}/invitations` }), []);
});

test('a deleted bidder’s bid and its file stay with the proposal’s owner', async () => {
  const file = await storeFile();
  const { assignee, proposal } = await arrangeAssignedJob({ bid: { amount: '4200.00', file } });

  await deleteAccount(assignee);

  assert.equal((await readAssignment(proposal, assignee)).status, 'submitted');
  assert.equal(isStored(file), true);
});

test('deleting removes a replaced bid’s file that a Media failure left behind', async (t) => {
  const file = await storeFile();
  const { assignee, target } = await arrangeAssignedJob({ bid: { amount: '4200.00', file } });
  t.mock.method(media, 'remove', () => Promise.reject(new Error('Injected.')), { times: 1 });
  await updateAssignment(assignee, 'submit', { ...target, bid: { amount: '3900.00' } });

  await deleteAccount(assignee);

  assert.equal(isStored(file), false);
});

test('a deleted user’s unanswered assignment is revoked', async () => {
  const { assignee, proposal } = await arrangeAssignedJob();

  await deleteAccount(assignee);

  assert.equal((await readAssignment(proposal, assignee)).status, 'revoked');
});

test('an open offer to a deleted user is declined', async () => {
  const { contractor, path } = await arrangeOffer({ isAccepted: false });

  await deleteAccount(contractor);

  assert.equal((await readDocument(path)).stage, 'declined');
});

test('a job accepted from a deleted referrer stays with the contractor, files included', async () => {
  const { referrer, contractor, path, referrerFile } = await arrangeOffer({ isAccepted: true });

  await deleteAccount(referrer);

  assert.equal((await readDocument(path)).ownerId, contractor.userId);
  assert.equal(isStored(referrerFile), true);
});

test('a deleted contractor’s referred job returns to its referrer as it was offered', async () => {
  const offer = await arrangeOffer({ isAccepted: true });
  const contractorFile = await attachFile(offer.opportunityId, offer.contractor, await storeFile());
  await writeDocuments({ [`${offer.path}/private/details`]: { notes: 'The contractor’s notes' } });

  await deleteAccount(offer.contractor);

  const { ownerId, stage } = await readDocument(offer.path);
  assert.deepEqual({ ownerId, stage }, { ownerId: offer.referrer.userId, stage: 'declined' });
  assert.equal((await readDocument(`${offer.path}/private/details`)).notes, 'As referred');
  assert.deepEqual([offer.referrerFile, contractorFile].filter(isStored), [offer.referrerFile]);
});

test('a repeat completes a deletion that a Media failure interrupted', async (t) => {
  const user = await arrangeUser();
  const photo = await attachFile((await arrangeOpportunity(user)).id, user, await storeFile());
  t.mock.method(media, 'remove', () => Promise.reject(new Error('Injected.')), { times: 1 });
  await assert.rejects(deleteAccount(user), /Injected/);

  await deleteAccount(user);

  assert.equal(isStored(photo), false);
  assert.equal(await hasLogin(user), false);
});

test('a repeat of a completed deletion succeeds', async () => {
  const user = await arrangeUser();
  await deleteAccount(user);

  await assert.doesNotReject(deleteAccount(user));
});

test('a login without a profile is deleted', async () => {
  const user = await arrangeLogin();

  await deleteAccount(user);

  assert.equal(await hasLogin(user), false);
});

test('confirming with another user’s address deletes neither account', async () => {
  const users = await Promise.all([arrangeUser(), arrangeUser()]);
  const [caller, { email, userId }] = users;

  await assertRefusal(call('deleteAccount', caller, { email, userId }), 'invalid-input');

  assert.deepEqual(await Promise.all(users.map(hasLogin)), [true, true]);
});

test('deleting needs a signed-in caller', async () => {
  const { email } = await arrangeUser();
  await assert.rejects(call('deleteAccount', null, { email }), { code: 'unauthenticated' });
});

for (const input of [{}, { email: '' }, { email: true }]) {
  test(`deleting with the input ${JSON.stringify(input)} is refused`, async () => {
    await assertRefusal(call('deleteAccount', await arrangeUser(), input), 'invalid-input');
  });
}
