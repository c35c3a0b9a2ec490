// Reads a company's members, and checks that a caller administers the team.

import { loadAccount } from '../shared/access.js';
import { readDocument } from '../shared/documents.js';
import { createRefusal } from '../shared/refusals.js';

export function getMemberPath(companyId, userId) {
  return `companies/${companyId}/members/${userId}`;
}

/** Resolves to the account of `userId` if they are an admin of their company. */
export async function loadAdminAccount(userId, transaction) {
  const account = await loadAccount(userId, transaction);
  const member = await readDocument(getMemberPath(account.company.id, userId), transaction);
  if (!member.admin) {
    throw createRefusal('permission-denied', 'Only an admin can change the team.', 'not-admin');
  }
  return account;
}
