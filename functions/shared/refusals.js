// Refusals: errors whose message is shown to the user, and that the app does not retry unasked.

import { HttpsError } from 'firebase-functions/https';
import * as v from 'valibot';

const MALFORMED_INPUT_MESSAGE = 'This request could not be read. Update Miterline and try again.';

/** `reason` is a code on which the app can act, such as 'send-limit'. */
export function createRefusal(code, message, reason = null) {
  return new HttpsError(code, message, { reason });
}

/** Returns an error that the app's outbox retries, as it does a lost connection. */
export function createRetryableError(message, reason) {
  return new HttpsError('unavailable', message, { reason });
}

/** Returns the output of `schema` for `input`, or throws its first issue as a refusal. */
export function parseInput(schema, input) {
  const result = v.safeParse(schema, input, { abortEarly: true, message: MALFORMED_INPUT_MESSAGE });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new HttpsError('invalid-argument', issue.message, {
    reason: 'invalid-input',
    field: v.getDotPath(issue),
  });
}
