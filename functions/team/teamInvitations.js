// Invitations to join a company. `invitedEmails` on the company lists the open ones.

import {
  getCompanyPath,
  getInvitationPath,
  getMemberPath,
  getMembersPath,
  getUserPath,
} from '../../lib/documentPaths.js';
import { loadAccount, loadAdminAccount, requirePro } from '../shared/access.js';
import {
  deleteDocument,
  readCollection,
  readDocument,
  runTransaction,
  writeDocument,
  writeStampedDocument,
} from '../shared/documents.js';
import { createRefusal } from '../shared/refusals.js';
import { getInvitePath, isInviteSent, sendInvite } from './invites.js';
import { buildTeamNotice } from './notices.js';
import { refreshOwnerFields } from './ownerFields.js';

const listInvitedEmails = (company) => company?.invitedEmails ?? [];

function addInvitedEmail(transaction, company, email) {
  const invitedEmails = [...new Set([...listInvitedEmails(company), email])];
  writeStampedDocument(transaction, getCompanyPath(company.id), company, { invitedEmails });
}

function removeInvitedEmail(transaction, company, email) {
  const invitedEmails = listInvitedEmails(company).filter((other) => other !== email);
  writeStampedDocument(transaction, getCompanyPath(company.id), company, { invitedEmails });
}

function writeInvitation(transaction, { userId, company, inviterName }) {
  const fields = { companyName: company.name, inviterName, createdAt: Date.now() };
  writeDocument(transaction, getInvitationPath(userId, company.id), fields);
}

async function requireNonMember(company, email) {
  const query = { path: getMembersPath(company.id), where: [['email', '==', email]] };
  if ((await readCollection(query)).length === 0) return;
  throw createRefusal('already-exists', `${email} is already on your team.`, 'already-member');
}

export async function inviteMember({ email, requestId }, { caller, services }) {
  const account = await loadAdminAccount(caller.userId);
  const invite = { kind: 'team', targetId: account.company.id, email, requestId };
  // By the time of a repeat, the invitee may have joined.
  if (await isInviteSent(invite)) return;
  requirePro(account, 'Inviting teammates needs Miterline Pro.');
  await requireNonMember(account.company, email);

  async function applyInvite(transaction, userId) {
    const company = await readDocument(getCompanyPath(invite.targetId), transaction);
    addInvitedEmail(transaction, company, email);
    if (userId) writeInvitation(transaction, { userId, company, inviterName: account.user.name });
  }
  await sendInvite(invite, { account, services, notice: buildTeamNotice(account), applyInvite });
}

export async function claimInvitation(transaction, { targetId, email, inviterName }, userId) {
  const company = await readDocument(getCompanyPath(targetId), transaction);
  if (!listInvitedEmails(company).includes(email)) return;
  writeInvitation(transaction, { userId, company, inviterName });
}

export function cancelInvitation({ email }, { caller }) {
  return runTransaction(async (transaction) => {
    const { company } = await loadAdminAccount(caller.userId, transaction);
    const invitePath = getInvitePath({ kind: 'team', targetId: company.id, email });
    const recipientId = (await readDocument(invitePath, transaction))?.recipientId;
    removeInvitedEmail(transaction, company, email);
    if (recipientId) deleteDocument(transaction, getInvitationPath(recipientId, company.id));
  });
}

export function declineInvitation({ companyId }, { caller }) {
  const invitationPath = getInvitationPath(caller.userId, companyId);
  return runTransaction(async (transaction) => {
    if (!(await readDocument(invitationPath, transaction))) return;
    const company = await readDocument(getCompanyPath(companyId), transaction);
    if (company) removeInvitedEmail(transaction, company, caller.email);
    deleteDocument(transaction, invitationPath);
  });
}

async function loadInvitingCompany(companyId, userId, transaction) {
  const invitation = await readDocument(getInvitationPath(userId, companyId), transaction);
  const company = invitation && (await readDocument(getCompanyPath(companyId), transaction));
  const owner = company && (await readDocument(getUserPath(company.ownerId), transaction));
  // A company whose owner has since joined another team takes no members.
  if (owner?.companyId !== companyId) {
    throw createRefusal('not-found', 'This invitation is no longer open.', 'no-invitation');
  }
  return company;
}

async function requireNoTeammates({ user, company }, transaction) {
  const query = { path: getMembersPath(company.id), limit: 2 };
  if ((await readCollection(query, transaction)).length === 1) return;
  const message =
    company.ownerId === user.id
      ? `Remove the other members of ${company.name} before you join another team.`
      : `Leave ${company.name} before you join another team.`;
  throw createRefusal('failed-precondition', message, 'has-team');
}

/** The user keeps their own company and their membership of it, and returns to it on leaving. */
export async function acceptInvitation({ companyId }, { caller }) {
  await runTransaction(async (transaction) => {
    const account = await loadAccount(caller.userId, transaction);
    if (account.company.id === companyId) return;
    const company = await loadInvitingCompany(companyId, caller.userId, transaction);
    await requireNoTeammates(account, transaction);

    const { id: userId, name, email, roleTag } = account.user;
    const member = { admin: false, name, email, roleTag };
    writeDocument(transaction, getMemberPath(companyId, userId), member);
    writeStampedDocument(transaction, getUserPath(userId), account.user, { companyId });
    removeInvitedEmail(transaction, company, email);
    deleteDocument(transaction, getInvitationPath(userId, companyId));
  });
  await refreshOwnerFields(caller.userId);
}
