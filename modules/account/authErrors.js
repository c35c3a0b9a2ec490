// Maps Firebase Auth's error codes to messages for users.

import { RefusalError } from '@services/sync';

const WRONG_CREDENTIALS_MESSAGE = 'Wrong e-mail or password.';
const EXPIRED_LINK_MESSAGE = 'This link has expired or was already used. Send yourself a new one.';

const MESSAGES_BY_CODE = {
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/expired-action-code': EXPIRED_LINK_MESSAGE,
  'auth/invalid-action-code': EXPIRED_LINK_MESSAGE,
  'auth/email-already-in-use': 'This e-mail already has an account. Sign in instead.',
  'auth/invalid-email':
    'Check the e-mail address. A link works only with the address it was sent to.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/weak-password': 'Choose a stronger password.',
  'auth/quota-exceeded': 'No more e-mails can be sent today. Use your password, or try tomorrow.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes and try again.',
  'auth/user-disabled': 'This account has been turned off.',
};

/** Rethrows `error`, as a RefusalError with a message for users if its code is known. */
export function rethrowAuthError(error) {
  const message = MESSAGES_BY_CODE[error.code];
  throw message ? new RefusalError(message, error.code) : error;
}
