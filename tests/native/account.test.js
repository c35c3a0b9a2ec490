// The sign-in, sign-up, Settings and Company profile screens on a phone.

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../dev/seed/userBuilder';
import { renderApp } from './renderApp';
import { authModule, setCurrentUser } from './support/fakeAuth';

const EMAIL = 'robin@example.com';

const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const pressButtonAndFlush = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test.each([
  ['auth/invalid-credential', 'Wrong e-mail or password.'],
  ['auth/user-not-found', 'Wrong e-mail or password.'],
  ['auth/network-request-failed', /Check your connection and try again/],
])('Sign in words the error %s', async (code, expectedMessage) => {
  authModule.signInWithEmailAndPassword.mockRejectedValueOnce({ code });
  await renderApp({ user: null });
  fillField('E-mail', EMAIL);
  fillField('Password', 'sample password');

  await pressButtonAndFlush('Sign in');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a requested link is set to open the installed app', async () => {
  await renderApp({ user: null });
  fillField('E-mail', EMAIL);

  await pressButtonAndFlush('E-mail me a link');

  expect(await screen.findByLabelText('Paste your link')).toBeOnTheScreen();
  expect(authModule.sendSignInLinkToEmail.mock.lastCall[2]).toMatchObject({
    handleCodeInApp: true,
    iOS: { bundleId: 'com.miterline.app' },
    android: { packageName: 'com.miterline.app' },
  });
});

test('the link inside an Auth universal link is used to sign in', async () => {
  const link = 'https://auth.example.com/__/auth/action?mode=signIn&oobCode=sample&apiKey=key';
  // Firebase escapes only these two characters, so the path has a second question mark.
  const escapedLink = link.replace(/[=&]/g, encodeURIComponent);
  await renderApp({ user: null, path: `/__/auth/links?link=${escapedLink}` });
  fillField('E-mail', EMAIL);

  await pressButtonAndFlush('Sign in');

  expect(authModule.signInWithEmailLink).toHaveBeenLastCalledWith(expect.anything(), EMAIL, link);
});

test('Sign up shows each missing field’s error', async () => {
  await renderApp({ user: null, path: '/sign-up' });

  await pressButtonAndFlush('Create account');

  expect(screen.getByText('Your name is required.')).toBeOnTheScreen();
  expect(screen.getByText('Company name is required.')).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test('Reset password gives an unknown address the usual answer', async () => {
  authModule.sendPasswordResetEmail.mockRejectedValueOnce({ code: 'auth/user-not-found' });
  await renderApp({ user: null, path: '/reset-password' });
  fillField('E-mail', EMAIL);

  await pressButtonAndFlush('Send reset link');

  expect(await screen.findByText(/a link is on its way/)).toBeOnTheScreen();
});

test('a user without a profile is asked for one', async () => {
  const createAccount = jest.fn();
  await renderApp({ user: null, callables: { createAccount } });
  await act(async () => setCurrentUser(buildUser().user));
  await screen.findByText('Finish signing up');
  fillField('Your name', ' Robin Sample ');
  fillField('Company name', 'Sample Tile');

  await pressButtonAndFlush('Continue');

  expect(createAccount).toHaveBeenCalledWith({
    name: 'Robin Sample',
    companyName: 'Sample Tile',
    roleTag: 'contractor',
    timeZone: expect.any(String),
  });
});

test('Settings changes the user’s name', async () => {
  await renderApp({ path: '/settings', user: { name: 'Sam Sample' } });
  await pressButtonAndFlush(/Sam Sample/);
  fillField('Your name', 'Robin Sample');

  await pressButtonAndFlush('Save');

  expect(await screen.findByText('Robin Sample')).toBeOnTheScreen();
});

test('leaving an edited company profile asks first', async () => {
  await renderApp({ path: '/settings/company' });
  fillField('Terms', 'Net 10');

  await pressButtonAndFlush('Back');
  await pressButtonAndFlush('Keep editing');

  await waitFor(() => expect(screen.getByLabelText('Terms')).toHaveDisplayValue('Net 10'));
});

test('the company profile is read-only for a member who is not the owner', async () => {
  await renderApp({ path: '/settings/company', user: { company: { ownerId: 'another-user' } } });

  expect(screen.getByLabelText('Company name')).toHaveProp('readOnly', true);
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
