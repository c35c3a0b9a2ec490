// The Pricing & layout screen on a phone.

import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { buildProposal } from '../../dev/seed/proposalBuilder';
import { buildUser } from '../../dev/seed/userBuilder';
import { renderApp, setConnection } from './renderApp';

async function renderPricing(options, query = '') {
  const { user } = buildUser();
  const { proposal, documents } = buildProposal(user, options);
  await renderApp({ path: `/proposals/${proposal.id}/pricing${query}`, user, documents });
  await screen.findByRole('button', { name: 'Preview' });
}

const openTab = (name) => userEvent.press(screen.getByRole('tab', { name }));

test('without a connection, section prices add up with tax', async () => {
  await renderPricing({ pricingMethod: 'per_section', prices: { taxRatePct: '8' } });
  await setConnection(false);

  fireEvent.changeText(screen.getByLabelText('Price of Demolition'), '1000');
  fireEvent.changeText(screen.getByLabelText('Price of Cabinets'), '2500,50');

  expect(screen.getByLabelText('Running total')).toHaveTextContent(/\$3,780\.54/);
});

test('a price field opens the decimal keypad', async () => {
  await renderPricing();

  expect(screen.getByLabelText('Lump sum')).toHaveProp('inputMode', 'decimal');
});

test('showProblems marks the blank price', async () => {
  await renderPricing({ prices: {} }, '?showProblems=true');

  expect(screen.getByLabelText('Lump sum')).toHaveProp('aria-invalid', true);
});

test('a reversed ballpark shows a range error', async () => {
  await renderPricing({ pricingMethod: 'ballpark', prices: { ballparkHigh: '15000.00' } });

  fireEvent.changeText(screen.getByLabelText('Low'), '20000');

  expect(screen.getByRole('alert')).toHaveTextContent(/cannot be more than the high end/);
});

test('a typed price that a suggestion replaced comes back with Undo', async () => {
  await renderPricing({ prices: { lumpSum: '25000.00' } });
  await userEvent.press(screen.getByRole('button', { name: /^Cost worksheet/ }));
  fireEvent.changeText(await screen.findByLabelText(/^Cost of Kitchen cabinets/), '400');
  await userEvent.press(await screen.findByRole('button', { name: 'Use $400.00' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(screen.getByLabelText('Lump sum')).toHaveDisplayValue('25,000.00');
});

test('a payment template lists the share of each payment', async () => {
  await renderPricing();
  await openTab('Options');

  await userEvent.press(screen.getByRole('button', { name: 'Add a payment schedule' }));

  expect(screen.getByText('50% · At start of work Balance · On completion')).toBeOnTheScreen();
});

test('a page that is switched off leaves the live layout', async () => {
  await renderPricing();
  await openTab('Pages');

  fireEvent(screen.getByLabelText('Intro page'), 'valueChange', false);
  await openTab('Layout');

  const layout = within(screen.getByLabelText('Live layout'));
  expect(await layout.findByText('Signature')).toBeOnTheScreen();
  expect(layout.queryByText('Intro page')).toBeNull();
});

test('a removed payment comes back with Undo', async () => {
  const payments = ['Deposit', 'Final'].map((label) => ({ label, basis: 'percent', value: '50' }));
  await renderPricing({ prices: { lumpSum: '1000.01', payments } });
  await openTab('Options');

  await userEvent.press(screen.getByRole('button', { name: 'Remove payment 1' }));
  expect(screen.queryByDisplayValue('Deposit')).toBeNull();
  await userEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(screen.getByLabelText('Payment 1')).toHaveTextContent(/\$500\.01/);
});
