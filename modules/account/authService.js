// Signing in and signing up, by password or by e-mail link.

import {
  createUserWithEmailAndPassword,
  isSignInWithEmailLink,
  parseActionCodeURL,
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  signInWithEmailAndPassword,
  signInWithEmailLink,
} from 'firebase/auth';
import Constants from 'expo-constants';

import { callFunction, getFirebaseAuth } from '@services/firebase';
import { RefusalError } from '@services/sync';

import { rethrowAuthError } from './authErrors';
import { linkEmailRecord, signUpDraftRecord } from './deviceRecords';
import { getPendingPath, setPendingPath } from './sessionStore';
import { refreshVerification } from './verificationService';

export async function signInWithPassword({ email, password }) {
  await signInWithEmailAndPassword(getFirebaseAuth(), email, password).catch(rethrowAuthError);
}

/** The draft is stored first, so that a sign-up that is interrupted resumes without retyping. */
export async function signUpWithPassword({ email, password, ...profile }) {
  await signUpDraftRecord.write({ email, profile });
  await createUserWithEmailAndPassword(getFirebaseAuth(), email, password).catch(rethrowAuthError);
}

export async function signUpWithLink({ email, ...profile }, appUrl) {
  await signUpDraftRecord.write({ email, profile });
  await sendSignInLink(email, appUrl);
}

export async function sendSignInLink(email, appUrl) {
  const nextPath = getPendingPath();
  const query = nextPath ? `?next=${encodeURIComponent(nextPath)}` : '';
  const { ios, android } = Constants.expoConfig;
  await sendSignInLinkToEmail(getFirebaseAuth(), email, {
    url: `${appUrl}/sign-in-link${query}`,
    handleCodeInApp: true,
    iOS: ios && { bundleId: ios.bundleIdentifier },
    android: android && { packageName: android.package },
  }).catch(rethrowAuthError);
  await linkEmailRecord.write(email);
}

// A pasted link has `next` in its continue URL. One that a browser has followed has it directly.
function getNextPath(link) {
  return new URL(parseActionCodeURL(link).continueUrl ?? link).searchParams.get('next');
}

export async function signInWithLink({ email, link }) {
  if (!link.startsWith('http') || !isSignInWithEmailLink(getFirebaseAuth(), link)) {
    throw new RefusalError('That isn’t a sign-in link. Copy the whole link from the e-mail.');
  }
  await signInWithEmailLink(getFirebaseAuth(), email, link).catch(rethrowAuthError);
  setPendingPath(getNextPath(link) ?? getPendingPath() ?? '/');
  // A link confirms the address of a user who was already signed in, and Auth reports no change.
  await Promise.all([linkEmailRecord.remove(), refreshVerification()]);
}

export async function sendPasswordReset(email, appUrl) {
  try {
    await sendPasswordResetEmail(getFirebaseAuth(), email, { url: `${appUrl}/sign-in` });
  } catch (error) {
    // An unknown address gets the same answer as a known one.
    if (error.code !== 'auth/user-not-found') rethrowAuthError(error);
  }
}

/** Resolves to the profile that was typed on Sign up for `email` on this device, or to null. */
export async function readProfileDraft(email) {
  const draft = await signUpDraftRecord.read();
  return draft?.email === email ? draft.profile : null;
}

export async function createProfile(profile) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  await callFunction('createAccount', { ...profile, timeZone });
  await signUpDraftRecord.remove();
}
