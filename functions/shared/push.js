// Push notifications, which never fail or stall the action that caused them.

import * as logger from 'firebase-functions/logger';
import { setTimeout } from 'node:timers/promises';

const PUSH_TIMEOUT_MS = 5_000;

/** Sends `payload` ({ title, body, path }) to `userId`. Does nothing in a build without Push. */
export async function sendPush({ push }, userId, payload) {
  if (!push) return;
  try {
    const timeout = setTimeout(PUSH_TIMEOUT_MS, null, { ref: false });
    await Promise.race([push.send(userId, payload), timeout]);
  } catch (error) {
    logger.warn(`Push to user ${userId} failed.`, error);
  }
}
