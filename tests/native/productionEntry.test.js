// A production build reads its settings, and says which settings and services it lacks.

import { render, screen } from '@testing-library/react-native';

import MissingSettingsView from '@components/MissingSettingsView';
import { UNAVAILABLE_BILLING } from '@services/billing';
import { describeError } from '@services/firebase';
import { UNAVAILABLE_MEDIA } from '@services/media';
import { UNAVAILABLE_PUSH } from '@services/push';
import { readSettings } from '@services/settings';

import { renderApp } from './renderApp';

beforeEach(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_APP_URL: 'https://app.example.com/',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'auth.example.com',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  });
});

test('complete settings give the Firebase config and the app URL', () => {
  expect(readSettings()).toEqual({
    appUrl: 'https://app.example.com',
    firebaseConfig: {
      apiKey: 'api-key',
      appId: 'app-id',
      authDomain: 'auth.example.com',
      projectId: 'project-id',
    },
    missingNames: [],
  });
});

test('only the unset and blank settings are named', () => {
  Reflect.deleteProperty(process.env, 'EXPO_PUBLIC_APP_URL');
  Object.assign(process.env, { EXPO_PUBLIC_FIREBASE_API_KEY: ' ' });

  render(<MissingSettingsView names={readSettings().missingNames} />);

  const names = screen.getAllByText(/^EXPO_PUBLIC_/).map((text) => text.props.children);
  expect(names).toEqual(['EXPO_PUBLIC_APP_URL', 'EXPO_PUBLIC_FIREBASE_API_KEY']);
});

test('the app starts without Billing, Push and Media', async () => {
  const services = {
    billing: UNAVAILABLE_BILLING,
    push: UNAVAILABLE_PUSH,
    media: UNAVAILABLE_MEDIA,
  };

  await renderApp({ services });

  expect(screen.getByRole('tab', { name: /Pipeline/ })).toBeSelected();
});

test.each([
  ['a purchase', UNAVAILABLE_BILLING.purchase],
  ['an upload', UNAVAILABLE_MEDIA.upload],
])('%s without its service is refused with a message for the user', async (name, request) => {
  expect(await request().catch(describeError)).toMatch(/not available in this version/);
});
