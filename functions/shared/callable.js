// Wraps a plain handler as a callable that requires a signed-in caller and valid input.

import { onCall } from 'firebase-functions/https';

import { createRefusal, parseInput } from './refusals.js';

function getCaller(auth) {
  if (!auth) throw createRefusal('unauthenticated', 'Sign in to continue.');
  return {
    userId: auth.uid,
    email: auth.token.email.toLowerCase(),
    isVerified: auth.token.email_verified === true,
  };
}

/**
 * Returns createCallable(schema, handler, options). The handler is called with the output of
 * `schema` and { caller, services }. `options` are those of `onCall`.
 */
export function createCallableFactory(services) {
  return function createCallable(schema, handler, options = {}) {
    return onCall(options, async ({ auth, data }) => {
      const caller = getCaller(auth);
      return handler(parseInput(schema, data ?? {}), { caller, services });
    });
  };
}
