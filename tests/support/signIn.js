// Signs a browser in, by storing the session as Firebase Auth would or through the sign-in screen.

import { requestJson } from '../../dev/requestJson.js';
import { FIREBASE_CONFIG } from '../../dev/stackConfig.js';
import { getField, pressButton } from './locators.js';
import { STACK } from './stack.js';

const { apiKey } = FIREBASE_CONFIG;
const SIGN_IN_URL = `${STACK.authUrl}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${apiKey}`;
const BLANK_PAGE_URL = `${STACK.appUrl}/blank`;

async function createSessionRecord({ email, password, isVerified }) {
  const { localId, idToken, refreshToken, expiresIn } = await requestJson('POST', SIGN_IN_URL, {
    email,
    password,
  });
  const expirationTime = Date.now() + Number(expiresIn) * 1000;
  return {
    fbase_key: `firebase:authUser:${apiKey}:[DEFAULT]`,
    value: {
      uid: localId,
      email,
      emailVerified: isVerified ?? true,
      isAnonymous: false,
      stsTokenManager: { accessToken: idToken, refreshToken, expirationTime },
    },
  };
}

// Runs in the page.
function storeSessionRecord(record) {
  const storeName = 'firebaseLocalStorage';
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('firebaseLocalStorageDb', 1);
    request.onerror = () => reject(request.error);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(storeName, { keyPath: 'fbase_key' });
    request.onsuccess = () => {
      const transaction = request.result.transaction(storeName, 'readwrite');
      transaction.objectStore(storeName).put(record);
      transaction.onerror = () => reject(transaction.error);
      transaction.oncomplete = () => resolve();
    };
  });
}

// Only a document of the app's origin can write the app's storage.
async function openBlankDocument(page) {
  await page.route(BLANK_PAGE_URL, (route) => route.fulfill({ contentType: 'text/html' }));
  await page.goto(BLANK_PAGE_URL);
  await page.unroute(BLANK_PAGE_URL);
}

/** Runs `pageFunction` in a new page of the app's origin. */
export async function evaluateInOrigin(context, pageFunction, argument) {
  const blankPage = await context.newPage();
  await openBlankDocument(blankPage);
  await blankPage.evaluate(pageFunction, argument);
  await blankPage.close();
}

/** Signs `user` in for the life of the browser `context`. */
export async function storeSession(context, user) {
  await evaluateInOrigin(context, storeSessionRecord, await createSessionRecord(user));
}

/** Opens the app at `path` as `user`. The session lasts for the page's browser context. */
export async function signIn(page, user, path = '/pipeline') {
  await openBlankDocument(page);
  await page.evaluate(storeSessionRecord, await createSessionRecord(user));
  // Replacing keeps the blank document out of the page's history.
  await Promise.all([
    page.waitForEvent('load'),
    page.evaluate((url) => location.replace(url), path),
  ]);
}

export async function submitSignIn(page, { email, password }) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}
