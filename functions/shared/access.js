// Who a user is, which plan governs them, and what they own.

import { getCompanyPath, getMemberPath, getUserPath } from '../../lib/documentPaths.js';
import { getEffectivePlan } from '../../lib/plan.js';
import { readDocument } from './documents.js';
import { createRefusal } from './refusals.js';

/** Resolves to { user, company, plan }, where `plan` is 'free' or 'pro'. */
export async function loadAccount(userId, transaction) {
  const user = await readDocument(getUserPath(userId), transaction);
  if (!user) {
    throw createRefusal(
      'failed-precondition',
      'Finish setting up your account first.',
      'no-account',
    );
  }
  const company = await readDocument(getCompanyPath(user.companyId), transaction);
  return { user, company, plan: getEffectivePlan(company, Date.now()) };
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

export function requirePro(account, message) {
  if (account.plan !== 'pro') throw createRefusal('failed-precondition', message, 'pro-required');
}

/**
 * Resolves to the document at `path` if `userId` owns it. A missing, deleted or foreign document
 * gets the same refusal, so that a caller cannot learn which ids exist.
 */
export async function loadOwnedDocument(path, userId, transaction) {
  const document = await readDocument(path, transaction);
  if (!document || document.deleted || document.ownerId !== userId) {
    const message = 'This was deleted, or it belongs to someone else.';
    throw createRefusal('permission-denied', message, 'not-owner');
  }
  return document;
}
