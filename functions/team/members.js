// Changes to the members of a company: making an admin, removing a member, and leaving.

import {
  getCompanyPath,
  getMemberPath,
  getMembersPath,
  getUserPath,
} from '../../lib/documentPaths.js';
import { loadAccount, loadAdminAccount } from '../shared/access.js';
import { getDatabase } from '../shared/admin.js';
import {
  readCollection,
  readDocument,
  runTransaction,
  writeDocument,
  writeStampedDocument,
} from '../shared/documents.js';
import { createRefusal } from '../shared/refusals.js';
import { refreshOwnerFields } from './ownerFields.js';
import { retainTeamWork, transferTeamWork } from './workTransfer.js';

function requireNonOwner(company, userId) {
  if (company.ownerId !== userId) return;
  const message = 'The company’s owner always stays on the team as an admin.';
  throw createRefusal('failed-precondition', message, 'company-owner');
}

export function setAdmin({ userId, admin }, { caller }) {
  return runTransaction(async (transaction) => {
    const { company } = await loadAdminAccount(caller.userId, transaction);
    requireNonOwner(company, userId);
    const path = getMemberPath(company.id, userId);
    if (!(await readDocument(path, transaction))) {
      throw createRefusal('not-found', 'This person is no longer on the team.', 'not-member');
    }
    writeDocument(transaction, path, { admin });
  });
}

/** Returns `userId` to their own company, after `moveWork` has dealt with their team work. */
async function endMembership(company, userId, moveWork = transferTeamWork) {
  requireNonOwner(company, userId);
  const memberPath = getMemberPath(company.id, userId);
  if (!(await readDocument(memberPath))) return;
  const where = [['ownerId', '==', userId]];
  const [ownCompany] = await readCollection({ path: 'companies', where });

  await moveWork({ userId, company, ownCompanyId: ownCompany.id });
  await runTransaction(async (transaction) => {
    const user = await readDocument(getUserPath(userId), transaction);
    if (user.companyId !== company.id) return;
    writeStampedDocument(transaction, getUserPath(userId), user, { companyId: ownCompany.id });
  });
  await refreshOwnerFields(userId);
  // The membership ends last. A repeat then completes an interrupted departure, and the user's open
  // app has moved to their own company before its listeners on this one are denied.
  await getDatabase().doc(memberPath).delete();
}

export async function removeMember({ userId }, { caller }) {
  const { company } = await loadAdminAccount(caller.userId);
  await endMembership(company, userId);
}

export async function leaveTeam({ companyId }, { caller }) {
  const company = await readDocument(getCompanyPath(companyId));
  if (company) await endMembership(company, caller.userId);
}

/** Returns every member but the owner to their own company, with all that they own. */
export async function dissolveTeam(company) {
  for (const { id } of await readCollection({ path: getMembersPath(company.id) })) {
    if (id !== company.ownerId) await endMembership(company, id, retainTeamWork);
  }
}

/** Teammates and assignees cannot read a user's document, so a new name is copied to them. */
export async function handleUserUpdate({ data: { before, after } }) {
  if (before.get('name') === after.get('name')) return;
  await runTransaction(async (transaction) => {
    const { user } = await loadAccount(after.id, transaction);
    writeDocument(transaction, getMemberPath(user.companyId, user.id), { name: user.name });
  });
  await refreshOwnerFields(after.id);
}
