// The Pricing & layout screen on a phone.

import NativeSegmentedControl from '@react-native-segmented-control/segmented-control';
import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { buildProposal } from '../../dev/seed/proposalBuilder';
import { buildStoredDocument } from '../../dev/seed/storedDocument';
import { buildUser } from '../../dev/seed/userBuilder';
import { TABLET_VIEWPORT } from '../support/viewports';
import { renderApp, setConnection } from './renderApp';
import { findButton, pressButton } from './support/buttons';
import { readServerDocument, writeServerDocument } from './support/fakeFirestore';

const TAXED_COMPANY = { taxRatePct: '8' };

async function renderPricing({ company, viewport, ...options } = {}, query = '') {
  const { user } = buildUser();
  const { proposal, documents } = buildProposal(user, options);
  const path = `/proposals/${proposal.id}/pricing${query}`;
  await renderApp({ path, user: { ...user, company }, documents, viewport });
  await screen.findByRole('button', { name: 'Preview' });
  return proposal;
}

const openTab = (name) => userEvent.press(screen.getByRole('tab', { name }));

// On iOS the segments are native views, which cannot be pressed under Jest.
function selectSegment(label) {
  const control = screen
    .UNSAFE_getAllByType(NativeSegmentedControl)
    .find(({ props }) => props.values.includes(label));
  const selectedSegmentIndex = control.props.values.indexOf(label);
  fireEvent(control, 'change', { nativeEvent: { selectedSegmentIndex } });
}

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

test('the live layout follows the method, and switching back restores the price', async () => {
  await renderPricing({ company: TAXED_COMPANY, viewport: TABLET_VIEWPORT });
  const getLayout = () => screen.getByLabelText('Live layout');
  await waitFor(() => expect(getLayout()).toHaveTextContent(/\$27,000\.00/));

  selectSegment('No price');
  await waitFor(() => expect(getLayout()).not.toHaveTextContent(/\$/));

  selectSegment('Lump');
  await waitFor(() => expect(getLayout()).toHaveTextContent(/\$27,000\.00/));
});

test('a proposal’s own tax rate replaces the company’s', async () => {
  const { id } = await renderPricing({ company: TAXED_COMPANY, prices: { lumpSum: '10000.00' } });

  await pressButton(/^Tax/);
  fireEvent.changeText(screen.getByLabelText('Tax rate for this proposal'), '8,875');

  expect(screen.getByLabelText('Running total')).toHaveTextContent(/\$10,887\.50/);
  await waitFor(() =>
    expect(readServerDocument(`proposals/${id}/prices/proposal`).taxRatePct).toBe('8.875'),
  );
});

test('an awarded bid is offered as a price, and applied only by a tap', async () => {
  const { id, sectionIds } = await renderPricing({ pricingMethod: 'per_section' });
  const bid = { kind: 'bid', label: 'Hauling', amount: '1800.00', sectionIds: [sectionIds[0]] };
  await act(async () =>
    writeServerDocument(`proposals/${id}/costs/bid-sample`, buildStoredDocument(bid)),
  );
  await findButton('Use $1,800.00');
  expect(screen.getByLabelText('Price of Demolition')).toHaveDisplayValue('');

  await pressButton('Use $1,800.00');

  expect(screen.getByLabelText('Price of Demolition')).toHaveDisplayValue('1,800.00');
});

test('a worksheet of 600 lines counts them all and renders only its first fields', async () => {
  const lines = Array.from({ length: 600 }, (_, index) => ({ freeText: `Task ${index + 1}` }));
  await renderPricing({ pricingMethod: 'per_product', sections: [{ name: 'Framing', lines }] });

  fireEvent.changeText(screen.getByLabelText('Cost of Task 1'), '250');

  expect(await screen.findByText(/599 lines without a cost/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Cost of Task/).length).toBeLessThan(80);
});

test('a payment schedule saved as a template can be used again', async () => {
  await renderPricing({ company: TAXED_COMPANY });
  await openTab('Options');
  await pressButton('Add a payment schedule');
  await pressButton(/^50 \/ 50/);
  selectSegment('$');
  fireEvent.changeText(screen.getByLabelText('Payment 1 amount'), '1000');
  await pressButton('Payment schedule actions');
  await pressButton('Save as a template');
  fireEvent.changeText(await screen.findByLabelText('Template name'), 'Small deposit');
  await pressButton('Save');
  await pressButton('Payment schedule actions');
  await pressButton('Remove the schedule');

  await pressButton('Add a payment schedule');
  await pressButton(/^Small deposit/);

  expect(screen.getByLabelText('Payment 2')).toHaveTextContent(/\$26,000\.00/);
});
