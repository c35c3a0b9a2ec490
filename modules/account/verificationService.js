// Confirmation of the signed-in user's e-mail address.

import { sendEmailVerification } from 'firebase/auth';

import { getFirebaseAuth, isConnectionError } from '@services/firebase';

import { rethrowAuthError } from './authErrors';
import { useSessionStore } from './sessionStore';

export async function sendVerificationMail(appUrl) {
  await sendEmailVerification(getFirebaseAuth().currentUser, { url: appUrl }).catch(
    rethrowAuthError,
  );
}

async function fetchIsVerified(authUser) {
  if (!authUser.emailVerified) await authUser.reload();
  if (!authUser.emailVerified) return false;
  // The server reads the claim, which changes only when the ID token is refreshed.
  const { claims } = await authUser.getIdTokenResult();
  if (!claims.email_verified) await authUser.getIdToken(true);
  return true;
}

/** Marks the session as verified if the address has been confirmed. Never rejects. */
export async function refreshVerification() {
  const authUser = getFirebaseAuth().currentUser;
  if (!authUser) return;
  try {
    const isVerified = await fetchIsVerified(authUser);
    if (isVerified && getFirebaseAuth().currentUser?.uid === authUser.uid) {
      useSessionStore.setState({ isEmailConfirmed: true, isVerified });
    }
  } catch (error) {
    if (!isConnectionError(error))
      console.warn('Verification check failed and will be retried:', error);
  }
}
