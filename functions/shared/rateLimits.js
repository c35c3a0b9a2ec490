// Fixed-window limits on the mails and prints that one user causes.

import { getUserPath } from '../../lib/documentPaths.js';
import { MAX_MAILS_PER_DAY, MAX_PRINTS_PER_HOUR } from '../../lib/limits.js';
import { readDocument, runTransaction, writeDocument } from './documents.js';
import { createRefusal } from './refusals.js';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

/** Increments the counter at `path`. Resolves to false if its window already holds `maxCount`. */
function incrementCounter(path, { maxCount, windowMs }) {
  return runTransaction(async (transaction) => {
    const now = Date.now();
    const counter = await readDocument(path, transaction);
    const { count, expiresAt } =
      counter?.expiresAt > now ? counter : { count: 0, expiresAt: now + windowMs };
    if (count >= maxCount) return false;
    writeDocument(transaction, path, { count: count + 1, expiresAt });
    return true;
  });
}

/** Counts one mail against the account's daily limit. Call it outside any other transaction. */
export async function consumeMailQuota({ user, plan }) {
  const maxCount = MAX_MAILS_PER_DAY[plan];
  const path = `${getUserPath(user.id)}/rateLimits/mail`;
  if (await incrementCounter(path, { maxCount, windowMs: DAY_MS })) return;
  const message = `You have reached the limit of ${maxCount} e-mails a day. Try again tomorrow.`;
  throw createRefusal('resource-exhausted', message, 'mail-limit');
}

export async function consumePrintQuota(userId) {
  const path = `${getUserPath(userId)}/rateLimits/print`;
  if (await incrementCounter(path, { maxCount: MAX_PRINTS_PER_HOUR, windowMs: HOUR_MS })) return;
  const message = `You have reached the limit of ${MAX_PRINTS_PER_HOUR} PDFs an hour. Try again later.`;
  throw createRefusal('resource-exhausted', message, 'print-limit');
}
