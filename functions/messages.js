// Notifies the others in a new message's thread. It runs after the write, so it never blocks it.

import { decodeSnapshot, encodeFields } from '../lib/documentCodec.js';
import { getAssignmentsPath, getProposalPath } from '../lib/documentPaths.js';
import { buildMessagePush, listRecipientIds } from '../lib/threads.js';
import { loadAccount } from './shared/access.js';
import { getDatabase } from './shared/admin.js';
import { readCollection, readDocument } from './shared/documents.js';
import { sendPush } from './shared/push.js';

// With this field, a list of assignments shows what is unread without reading any message.
function recordIncomingMessage(assignment, { thread, createdAt }) {
  const fields = encodeFields({ lastIncomingMessage: { thread, createdAt } });
  return getDatabase().doc(assignment.path).update(fields);
}

export async function handleMessageCreate({ params, data }, services) {
  const proposal = await readDocument(getProposalPath(params.proposalId));
  if (!proposal || proposal.deleted) return;
  const { plan } = await loadAccount(proposal.ownerId);
  if (plan !== 'pro') return;

  const message = decodeSnapshot(data);
  const assignments = await readCollection({ path: getAssignmentsPath(params.proposalId) });
  const recipientIds = listRecipientIds({ message, ownerId: proposal.ownerId, assignments });
  const payload = buildMessagePush({ message, proposal });
  const recipientAssignments = assignments.filter(({ assigneeId }) =>
    recipientIds.includes(assigneeId),
  );
  await Promise.all([
    ...recipientIds.map((userId) => sendPush(services, userId, payload)),
    ...recipientAssignments.map((assignment) => recordIncomingMessage(assignment, message)),
  ]);
}
