// Timeouts, failure classification and backoff for attempts to reach the server.

import { describeError, isConnectionError, isRefusal } from '../firebase/errors.js';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

async function classifyOutcome(operation) {
  try {
    return { status: 'done', result: await operation() };
  } catch (error) {
    if (isRefusal(error)) {
      const failure = { message: describeError(error), reason: error.details?.reason ?? null };
      return { status: 'failed', failure };
    }
    if (!isConnectionError(error)) console.warn('Sync attempt failed and will be retried:', error);
    return { status: 'interrupted' };
  }
}

/**
 * Runs `operation` and resolves to { status: 'done', result }, { status: 'failed', failure } for
 * a refusal, or { status: 'interrupted' } for any other error or after `timeoutMs`.
 */
export async function attemptOperation(operation, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve({ status: 'interrupted' }), timeoutMs);
  });
  const outcome = await Promise.race([classifyOutcome(operation), timeout]);
  clearTimeout(timer);
  return outcome;
}

export function getRetryDelayMs(failureCount) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
