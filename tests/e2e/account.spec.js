// Signing up, in and out, and the company profile.

import { buildUser } from '../../dev/seed/userBuilder.js';
import { readCollection, readDocument } from '../../functions/shared/documents.js';
import { arrangeUser } from '../support/arrange.js';
import { expect, test } from '../support/fixtures.js';
import { listMails, waitForMail } from '../support/inbox.js';
import { getButton, getField, getHeading, openTab, pressButton } from '../support/locators.js';
import { pickFiles } from '../support/pickFiles.js';
import { createRedPng } from '../support/printSamples.js';
import { signIn, submitSignIn } from '../support/signIn.js';
import { STACK } from '../support/stack.js';

const readCompany = (user) => readDocument(`companies/${user.companyId}`);

async function waitForLink({ email }, subjectPattern) {
  return (await waitForMail(email, subjectPattern)).links[0];
}

async function requestSignInLink(page, user, path = '/') {
  await page.goto(path);
  await getField(page, 'E-mail').fill(user.email);
  await pressButton(page, 'E-mail me a link');
  await expect(getHeading(page, 'Check your inbox')).toBeVisible();
  return waitForLink(user, /^Sign in/);
}

async function fillSignUp(page) {
  const { user } = buildUser();
  await page.goto('/sign-up');
  await getField(page, 'Your name').fill(user.name);
  await getField(page, 'Company name').fill('Sample Tile');
  await getField(page, 'E-mail').fill(` ${user.email.toUpperCase()} `);
  await getField(page, 'Password').fill(user.password);
  return user;
}

async function renameCompany(page, name) {
  await page.getByRole('button', { name: /^Company profile/ }).click();
  await getField(page, 'Company name').fill(name);
  await pressButton(page, 'Save');
}

test('account: signing up with a password opens the pipeline', async ({ page }) => {
  const { email } = await fillSignUp(page);
  await pressButton(page, 'Your role: Contractor');
  await page.getByRole('radio', { name: 'Lead provider' }).click();
  await pressButton(page, 'Create account');

  await expect(getHeading(page, 'Pipeline')).toBeVisible();
  const users = await readCollection({ path: 'users', where: [['email', '==', email]] });
  expect(users).toMatchObject([{ roleTag: 'lead_provider' }]);
});

test('account: the banner goes once the address is confirmed elsewhere', async ({ page }) => {
  const user = await arrangeUser({ isVerified: false });
  await signIn(page, user, '/settings');
  await pressButton(page, 'Resend');
  const tokenRefresh = page.waitForResponse(/securetoken/);

  await fetch(await waitForLink(user, /^Verify/), { redirect: 'manual' });

  await expect(getButton(page, 'Resend')).toBeHidden();
  expect((await tokenRefresh).ok()).toBe(true);
});

test('account: signing up by link keeps the typed profile', async ({ page }) => {
  const user = await fillSignUp(page);
  await page.getByRole('switch', { name: 'Use an e-mail link instead' }).check();
  await pressButton(page, 'Create account');
  await expect(getHeading(page, 'Check your inbox')).toBeVisible();

  await page.goto(await waitForLink(user, /^Sign in/));

  await openTab(page, 'Settings');
  await expect(getHeading(page, 'Sample Tile')).toBeVisible();
});

test('account: a sign-up interrupted before its profile resumes on reload', async ({ page }) => {
  await page.route(/createAccount/, (route) => route.abort());
  await fillSignUp(page);
  await pressButton(page, 'Create account');
  await expect(page.getByRole('alert')).toContainText('can’t be reached');

  await page.unrouteAll();
  await page.reload();

  await expect(getHeading(page, 'Pipeline')).toBeVisible();
});

test('account: a link opened on another device leads to the page first asked for', async ({
  page,
  openPage,
}) => {
  const user = await arrangeUser();
  const otherPage = await openPage(null, await requestSignInLink(page, user, '/settings/plan'));

  await getField(otherPage, 'E-mail').fill(user.email);
  await pressButton(otherPage, 'Sign in');

  await expect(getHeading(otherPage, 'Free plan')).toBeVisible();
});

test('account: a pasted link works once, and then a new one is offered', async ({
  page,
  openPage,
  allowConsoleError,
}) => {
  allowConsoleError(/signInWithEmailLink/);
  const user = await arrangeUser();
  const link = await requestSignInLink(page, user);
  await getField(page, 'Paste your link').fill(` <${link}> `);
  await pressButton(page, 'Sign in');
  await expect(getHeading(page, 'Pipeline')).toBeVisible();

  const otherPage = await openPage(null, `/sign-in-link${new URL(link).search}`);
  await getField(otherPage, 'E-mail').fill(user.email);
  await pressButton(otherPage, 'Sign in');
  await expect(otherPage.getByRole('alert')).toContainText('expired or was already used');

  await pressButton(otherPage, 'Send a new link');
  await expect.poll(() => listMails(user.email)).toHaveLength(2);
});

test('account: a forgotten password can be reset', async ({
  page,
  openPage,
  allowConsoleError,
}) => {
  allowConsoleError(/signInWithPassword/);
  const user = { ...(await arrangeUser()), password: 'a new password' };
  await page.goto('/');
  await submitSignIn(page, user);
  await expect(page.getByRole('alert')).toContainText('Wrong e-mail or password.');

  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send reset link');
  const resetPage = await openPage(null, await waitForLink(user, /^Reset/));
  await resetPage.getByLabel('New password').fill(user.password);
  await pressButton(resetPage, 'Save');
  await expect(getButton(resetPage, 'Save')).toBeHidden();

  await pressButton(page, 'Back to sign in');
  await submitSignIn(page, user);
  await expect(getHeading(page, 'Pipeline')).toBeVisible();
});

test('account: a deep link survives signing in, and Back leads to its parent', async ({ page }) => {
  await page.goto('/settings/company');
  await submitSignIn(page, await arrangeUser());
  await expect(page).toHaveTitle('Company profile · Miterline');

  await pressButton(page, 'Back');

  await expect(page).toHaveURL('/settings');
});

test('account: a signed-in user starts from the device while Firebase hangs', async ({ page }) => {
  await signIn(page, await arrangeUser({ company: { name: 'Sample Tile' } }), '/settings');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Sample Tile'));

  await page.route(
    (url) => url.origin !== STACK.appUrl,
    () => {},
  );
  await page.reload();

  await expect(getHeading(page, 'Sample Tile')).toBeVisible();
});

test('account: unsynced work is counted at sign-out and sent at the next sign-in', async ({
  page,
  context,
}) => {
  const user = await arrangeUser();
  await signIn(page, user, '/settings');
  await expect(getHeading(page, 'Settings')).toBeVisible();
  await context.setOffline(true);
  await renameCompany(page, 'Renamed Offline');

  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText(/\d changes? ha(s|ve)n’t synced/);
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getHeading(page, 'Sign in')).toBeVisible();
  await context.setOffline(false);
  await submitSignIn(page, user);

  await expect.poll(() => readCompany(user)).toMatchObject({ name: 'Renamed Offline' });
});

test('account: the next user gets nothing of the one who signed out', async ({ page }) => {
  const firstUser = await arrangeUser({ company: { name: 'First Sample' } });
  const secondUser = await arrangeUser({ company: { name: 'Second Sample' } });
  await signIn(page, firstUser, '/settings');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('First Sample'));

  await pressButton(page, 'Sign out');
  await submitSignIn(page, secondUser);
  await expect(getHeading(page, 'Pipeline')).toBeVisible();
  await openTab(page, 'Settings');

  await expect(getHeading(page, 'Second Sample')).toBeVisible();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toContain('First Sample');
  expect(storedText).not.toContain(firstUser.email);
});

test('account: the company profile and its logo reach the server', async ({ page }) => {
  const user = await arrangeUser();
  await signIn(page, user, '/settings/company');
  await getField(page, 'License number').fill('SAMPLE-123');
  await getField(page, 'Tax rate').fill('8,875 %');
  await getField(page, 'Terms').fill('Net 10 <sample>');
  await page.getByRole('radio', { name: 'Teal' }).click();
  await pickFiles(page, 'Files', [
    { name: 'logo.png', mimeType: 'image/png', buffer: await createRedPng(240, 80) },
  ]);
  await expect(page.getByRole('img', { name: 'Company logo' })).toBeVisible();

  await pressButton(page, 'Save');

  await expect
    .poll(() => readCompany(user))
    .toMatchObject({
      licenseNumber: 'SAMPLE-123',
      taxRatePct: '8.875',
      termsText: 'Net 10 <sample>',
      brandColor: '#0F766E',
      logo: { storageKey: expect.any(String) },
    });
});
