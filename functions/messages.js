// Pushes a new message to the others in its thread. It runs after the write, so it never blocks it.

import { decodeSnapshot } from '../lib/documentCodec.js';
import { getAssignmentsPath, getProposalPath } from '../lib/documentPaths.js';
import { buildMessagePush, listRecipientIds } from '../lib/threads.js';
import { loadAccount } from './shared/access.js';
import { readCollection, readDocument } from './shared/documents.js';
import { sendPush } from './shared/push.js';

export async function handleMessageCreate({ params, data }, services) {
  const proposal = await readDocument(getProposalPath(params.proposalId));
  if (!proposal || proposal.deleted) return;
  const { plan } = await loadAccount(proposal.ownerId);
  if (plan !== 'pro') return;

  const message = decodeSnapshot(data);
  const assignments = await readCollection({ path: getAssignmentsPath(params.proposalId) });
  const recipientIds = listRecipientIds({ message, ownerId: proposal.ownerId, assignments });
  const payload = buildMessagePush({ message, proposal });
  await Promise.all(recipientIds.map((userId) => sendPush(services, userId, payload)));
}
