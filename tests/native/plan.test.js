// The Plan screen and the upsell on a phone.

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { requirePro } from '@modules/plan';
import { UNAVAILABLE_BILLING } from '@services/billing';

import { buildUser } from '../../dev/seed/userBuilder';
import { renderApp, setConnection } from './renderApp';
import { writeServerDocument } from './support/fakeFirestore';

const getUpgradeButton = () => screen.getByRole('button', { name: 'Upgrade to Pro' });

async function openUpsell(options) {
  const blockedAction = jest.fn();
  const { services } = await renderApp({ path: '/settings', ...options });
  await act(async () => requirePro('assign', blockedAction));
  return { blockedAction, billing: services.billing };
}

test('Plan shows the sends used this month', async () => {
  await renderApp({ path: '/settings/plan', user: { sendCount: 2 } });

  expect(await screen.findByText('2 of 3 proposals sent this month')).toBeOnTheScreen();
});

test('a Pro plan that has expired shows as free', async () => {
  const company = { planExpiresAt: Date.UTC(2024, 2, 14) };
  await renderApp({ path: '/settings/plan', user: { plan: 'pro', company } });

  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

test('a build without Billing says so', async () => {
  await renderApp({ path: '/settings/plan', services: { billing: UNAVAILABLE_BILLING } });

  expect(screen.getByText(/Purchases are not available/)).toBeOnTheScreen();
  expect(getUpgradeButton()).toBeDisabled();
});

test('upgrading says that it needs a connection', async () => {
  await renderApp({ path: '/settings/plan' });

  await setConnection(false);

  expect(screen.getByText(/need a connection/)).toBeOnTheScreen();
});

test('the blocked action runs once after an upgrade', async () => {
  const { user } = buildUser();
  const redeemReceipt = () => writeServerDocument(`companies/${user.companyId}`, { plan: 'pro' });
  const { blockedAction } = await openUpsell({ user, callables: { redeemReceipt } });

  fireEvent.press(getUpgradeButton());

  await waitFor(() => expect(blockedAction).toHaveBeenCalledTimes(1));
});

test('the blocked action does not run after a cancelled purchase', async () => {
  const { blockedAction, billing } = await openUpsell();
  billing.purchase.mockResolvedValue(null);

  fireEvent.press(getUpgradeButton());

  await screen.findByText(/Purchase canceled/);
  expect(blockedAction).not.toHaveBeenCalled();
});

test('a store account that already pays is not charged again', async () => {
  const { billing } = await openUpsell();
  billing.getPlan.mockResolvedValue('pro');

  fireEvent.press(getUpgradeButton());

  await waitFor(() => expect(billing.restore).toHaveBeenCalled());
  expect(billing.purchase).not.toHaveBeenCalled();
});

test('a purchase that cannot be redeemed points to Restore purchases', async () => {
  const redeemReceipt = () => Promise.reject({ code: 'functions/unavailable' });
  await openUpsell({ callables: { redeemReceipt } });

  fireEvent.press(getUpgradeButton());

  expect(await screen.findByText(/Use Restore purchases/)).toBeOnTheScreen();
});

test('the upsell links to the privacy policy that the build names', async () => {
  await openUpsell({ services: { privacyPolicyUrl: 'https://example.com/privacy' } });

  expect(screen.getByRole('link')).toHaveTextContent('Privacy policy');
});
