// Checks that a caller is an admin of their company.

import { getMemberPath } from '../../lib/documentPaths.js';
import { loadAccount } from '../shared/access.js';
import { readDocument } from '../shared/documents.js';
import { createRefusal } from '../shared/refusals.js';

/** Resolves to the account of `userId` if they are an admin of their company. */
export async function loadAdminAccount(userId, transaction) {
  const account = await loadAccount(userId, transaction);
  const member = await readDocument(getMemberPath(account.company.id, userId), transaction);
  if (!member.admin) {
    throw createRefusal('permission-denied', 'Only an admin can change the team.', 'not-admin');
  }
  return account;
}
