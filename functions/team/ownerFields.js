// The facts about a proposal's owner that each assignment carries, as assignees cannot read them.

import { loadAccount } from '../shared/access.js';
import { updateInBatches } from '../shared/batches.js';
import { readCollection } from '../shared/documents.js';

export function buildOwnerFields({ user, company, plan }) {
  return {
    ownerId: user.id,
    ownerName: user.name,
    companyName: company.name,
    messagesEnabled: plan === 'pro',
    messagesExpireAt: company.planExpiresAt ?? null,
  };
}

/** Call after the plan or the company of the user `ownerId` changes. */
export async function refreshOwnerFields(ownerId) {
  const fields = buildOwnerFields(await loadAccount(ownerId));
  const where = [['ownerId', '==', ownerId]];
  const assignments = await readCollection({ collectionGroup: 'assignments', where });
  await updateInBatches(assignments, () => fields);
}

/** Call after the plan of the company `companyId` changes. */
export async function refreshMessagesEnabled(companyId) {
  const users = await readCollection({ path: 'users', where: [['companyId', '==', companyId]] });
  await Promise.all(users.map(({ id }) => refreshOwnerFields(id)));
}
