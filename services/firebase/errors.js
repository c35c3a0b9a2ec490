// Classifies errors as refusals or connection failures, and maps them to messages for users.

const REFUSAL_CODES = new Set([
  'permission-denied',
  'invalid-argument',
  'functions/already-exists',
  'functions/failed-precondition',
  'functions/invalid-argument',
  'functions/not-found',
  'functions/permission-denied',
  'functions/resource-exhausted',
]);

// The SDK reports a callable that it cannot reach as "functions/internal".
const CONNECTION_CODES = new Set([
  'auth/network-request-failed',
  'auth/timeout',
  'cancelled',
  'deadline-exceeded',
  'unavailable',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
]);

/** A permanent failure. `message` is shown to the user; `reason` is a code for the caller. */
export class RefusalError extends Error {
  constructor(message, reason = null) {
    super(message);
    this.name = 'RefusalError';
    this.details = { reason };
  }
}

/** Returns true if repeating the request that threw `error` would give the same result. */
export function isRefusal(error) {
  return error instanceof RefusalError || REFUSAL_CODES.has(error.code);
}

export function isConnectionError(error) {
  return CONNECTION_CODES.has(error.code);
}

export function describeError(error) {
  if (isConnectionError(error)) {
    return 'Miterline can’t be reached. Check your connection and try again.';
  }
  if (error.code === 'permission-denied' || error.code === 'invalid-argument') {
    return 'This change was not accepted. It may belong to someone else now.';
  }
  // The Functions SDK appends the HTTP status to the server's message.
  if (isRefusal(error)) return error.message.replace(/ \[\d{3}\]$/, '');
  return 'Something went wrong. Please try again.';
}
