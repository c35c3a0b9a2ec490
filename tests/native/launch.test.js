// The app starts on a phone, signed in or out, and opens the link that launched it.

import { screen } from '@testing-library/react-native';

import { TABLET_VIEWPORT } from '../support/viewports';
import { renderApp } from './renderApp';

test('a signed-out launch shows the sign-in form', async () => {
  await renderApp({ user: null });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a link opens its screen for a signed-in user', async () => {
  await renderApp({ path: '/settings', user: { name: 'Robin Sample' } });

  expect(screen.getByRole('tab', { name: /Settings/ })).toBeSelected();
  expect(screen.getByText('Robin Sample')).toBeOnTheScreen();
});

test('a tablet shows the company in the rail', async () => {
  await renderApp({ user: { company: { name: 'Sample Tile' } }, viewport: TABLET_VIEWPORT });

  expect(screen.getByText('Sample Tile')).toBeOnTheScreen();
});
