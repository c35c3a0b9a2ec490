// Sample messages, as documents keyed by path.

import { randomUUID } from 'node:crypto';

import { getMessagesPath } from '../../lib/documentPaths.js';

/** Returns one message for each of `bodies`, oldest first and one second apart, ending now. */
export function buildMessages(proposal, author, thread, bodies) {
  const entries = bodies.map((body, index) => [
    `${getMessagesPath(proposal.id)}/${randomUUID()}`,
    {
      authorId: author.userId,
      authorName: author.name,
      thread,
      body,
      attachment: null,
      createdAt: Date.now() - (bodies.length - 1 - index) * 1000,
    },
  ]);
  return Object.fromEntries(entries);
}
