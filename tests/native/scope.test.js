// The scope builder on a phone.

import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildProposal } from '../../dev/seed/proposalBuilder';
import { buildUser } from '../../dev/seed/userBuilder';
import { renderApp, setConnection } from './renderApp';

const pressControl = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

async function renderBuilder(options) {
  const { user } = buildUser();
  const { proposal, documents } = buildProposal(user, options);
  await renderApp({ path: `/proposals/${proposal.id}/scope`, user, documents });
  await screen.findByRole('button', { name: 'Add line' });
}

async function addLineWithQuantity(quantityText) {
  await pressControl('button', 'Add line');
  fireEvent.changeText(await screen.findByLabelText('Search all trades'), 'backsplash');
  await userEvent.press(await screen.findByText('Tile and Stone – backsplash'));
  fireEvent.changeText(await screen.findByLabelText(/^Quantity of/), quantityText);
}

test('without a connection, a searched line is added with its section and exclusion', async () => {
  await renderBuilder({ sections: [] });
  await setConnection(false);

  await pressControl('button', 'Add line');
  fireEvent.changeText(await screen.findByLabelText('Search all trades'), 'backsplash');
  await userEvent.press(screen.getByText('Tile and Stone – backsplash'));
  await pressControl('button', 'Done');

  expect(screen.getByRole('button', { name: 'Add to Tile and Stone' })).toBeOnTheScreen();
  expect(screen.getByText('Tile sealing not included')).toBeOnTheScreen();
});

test('an invalid quantity that a new search discards is reported, and can be fixed', async () => {
  await renderBuilder({ sections: [] });
  await addLineWithQuantity('12x');

  fireEvent.changeText(screen.getByLabelText('Search all trades'), 'faucet');
  await screen.findByText('The quantity “12x” wasn’t saved.');
  await pressControl('button', 'Fix');

  expect(await screen.findByRole('heading', { name: 'Edit line' })).toBeOnTheScreen();
});

test('deleting a line with an invalid quantity still offers Undo', async () => {
  await renderBuilder();
  await pressControl('button', /^Kitchen cabinets/);
  fireEvent.changeText(screen.getByLabelText('Quantity'), '12x');

  await pressControl('button', 'Delete line');

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('a line can be marked as supplied by the owner', async () => {
  await renderBuilder();

  await pressControl('button', /^Kitchen cabinets/);
  await pressControl('radio', 'Owner supplies');
  await pressControl('button', 'Done');

  expect(screen.getByRole('button', { name: /^Kitchen cabinets/ })).toHaveTextContent(
    /Owner supplies/,
  );
});

test('free text over the limit stays in its field, with a message that names the limit', async () => {
  await renderBuilder();
  const text = 'a'.repeat(5001);

  await pressControl('button', /^Kitchen cabinets/);
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), text);

  expect(screen.getByText('Details can have at most 5,000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue(text);
});

test('a section whose trade module was deleted still takes a custom line', async () => {
  await renderBuilder({ sections: [{ name: 'Saunas', tradeModuleId: 'deleted' }] });

  await pressControl('button', 'Add to Saunas');
  fireEvent.changeText(screen.getByLabelText('Description'), 'Cedar bench');
  await pressControl('button', 'Add custom line');
  await pressControl('button', 'Done');

  expect(screen.getByRole('button', { name: 'Cedar bench' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /section actions/ })).toHaveLength(1);
});

test('a room shows its floor area as the lengths are typed', async () => {
  await renderBuilder();

  await pressControl('button', 'Measure Kitchen');
  fireEvent.changeText(screen.getByLabelText('Length'), '12’6”');
  fireEvent.changeText(screen.getByLabelText('Width'), '10');

  expect(screen.getByRole('group', { name: 'Floor' })).toHaveTextContent(/125 SF/);
});

test('a scope of 600 lines renders only its first rows', async () => {
  const lines = Array.from({ length: 600 }, (_, index) => ({ freeText: `Task ${index}` }));
  await renderBuilder({ sections: [{ name: 'Framing', lines }] });

  expect(screen.getAllByText(/^Task/).length).toBeLessThan(60);
});
