// Writes sample assignments and memberships with the server's own code, but sends no mail or push.

import { randomUUID } from 'node:crypto';

import { loadAccount } from '../../functions/shared/access.js';
import { readDocument, runTransaction } from '../../functions/shared/documents.js';
import { writeAssignment } from '../../functions/team/assignments.js';
import { acceptAssignment, submitBid } from '../../functions/team/submissions.js';
import { getMemberPath, getUserPath } from '../../lib/documentPaths.js';
import { writeDocuments } from './arrangers.js';

const DEFAULT_TERMS = { purpose: 'bid', perms: ['scope', 'photos'], dueAt: null, sectionIds: [] };
const BLANK_BID = {
  amount: null,
  inclusions: '',
  exclusions: '',
  quantities: [],
  file: null,
  scopeHash: null,
};

/** `options` is { purpose, perms, dueAt, sectionIds, isAccepted, bid }, each optional. */
export async function arrangeAssignment(owner, { id: proposalId }, assignee, options = {}) {
  const { isAccepted, bid, ...terms } = { ...DEFAULT_TERMS, ...options };
  const account = await loadAccount(owner.userId);
  await runTransaction((transaction) =>
    writeAssignment(transaction, {
      account,
      proposalId,
      email: assignee.email,
      assigneeId: assignee.userId,
      terms,
    }),
  );

  const context = { caller: assignee, services: {} };
  if (isAccepted) await acceptAssignment({ proposalId }, context);
  if (bid) {
    const completeBid = { ...BLANK_BID, sectionIds: terms.sectionIds, ...bid };
    await submitBid({ proposalId, bid: completeBid, requestId: randomUUID() }, context);
  }
}

/** Puts `user` on the team of `owner`. Resolves to the user with their new `companyId`. */
export async function arrangeMember({ companyId }, user, { admin = false } = {}) {
  const { name, email, roleTag } = await readDocument(getUserPath(user.userId));
  await writeDocuments({
    [getUserPath(user.userId)]: { companyId },
    [getMemberPath(companyId, user.userId)]: { admin, name, email, roleTag },
  });
  return { ...user, companyId };
}
