// The scope builder on a phone.

import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildOpportunity } from '../../dev/seed/opportunityBuilder';
import { buildProposal } from '../../dev/seed/proposalBuilder';
import { buildUser } from '../../dev/seed/userBuilder';
import { renderApp, setConnection } from './renderApp';
import { pressButton } from './support/buttons';
import { listServerDocuments } from './support/fakeFirestore';

const ITEM_LABELS = ['Kitchen cabinets', 'Kitchen demolition'];

const pressControl = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

async function renderBuilder({ user = buildUser().user, otherDocuments, ...options } = {}) {
  const { proposal, documents } = buildProposal(user, options);
  const path = `/proposals/${proposal.id}/scope`;
  await renderApp({ path, user, documents: { ...documents, ...otherDocuments } });
  await screen.findByRole('button', { name: 'Add line' });
  return proposal;
}

/** Returns the sorted values of `field` in a subcollection's undeleted server documents. */
function readStoredValues(proposal, collection, field) {
  return listServerDocuments(`proposals/${proposal.id}/${collection}`)
    .filter(({ deleted }) => !deleted)
    .map((document) => document[field])
    .sort();
}

function expectStoredLines(proposal, field, expectedValues) {
  return waitFor(() => expect(readStoredValues(proposal, 'lines', field)).toEqual(expectedValues));
}

async function chooseAction(menuLabel, actionLabel) {
  await pressButton(menuLabel);
  await pressButton(actionLabel);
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

  expect(await screen.findByRole('button', { name: 'Add to Tile and Stone' })).toBeOnTheScreen();
  expect(screen.getByText('Tile sealing not included')).toBeOnTheScreen();
});

test('adding a removed search result again withdraws the Undo of its removal', async () => {
  await renderBuilder({ sections: [] });
  await addLineWithQuantity('30');
  await pressControl('checkbox', /Added to Tile and Stone/);
  await screen.findByRole('button', { name: 'Undo' });

  await userEvent.press(screen.getByText('Tile and Stone – backsplash'));
  await screen.findByLabelText(/^Quantity of/);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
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

test('the dropdowns advance by themselves and add several lines', async () => {
  const proposal = await renderBuilder({ sections: [] });

  await pressButton('Add line');
  await pressControl('tab', 'By trade');
  await pressControl('radio', /^Flooring/);
  await pressControl('radio', /^Luxury vinyl plank/);
  await pressControl('radio', /^glue-down/);
  fireEvent.changeText(screen.getByLabelText(/^Quantity/), '1,200');
  await pressButton('Add another');
  await pressControl('radio', /^Solid hardwood flooring/);
  await pressControl('radio', /^wide plank/);

  await expectStoredLines(proposal, 'text', [
    'Luxury vinyl plank – glue-down, 1,200 SF',
    'Solid hardwood flooring – wide plank',
  ]);
});

test('a search becomes a custom line, exactly as typed', async () => {
  const text = '36" vanity & top <owner supplies>';
  const proposal = await renderBuilder({ sections: [] });

  await pressButton('Add line');
  fireEvent.changeText(await screen.findByLabelText('Search all trades'), text);
  await pressButton(/as a custom line/);
  await pressButton('Add custom line');

  await expectStoredLines(proposal, 'text', [text]);
});

test('the blank search box offers the most recent line first', async () => {
  await renderBuilder();
  await addLineWithQuantity('30');
  await pressButton('Done');

  await pressButton('Add line');

  expect(await screen.findByRole('heading', { name: /^Recent/ })).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Tile and Stone – backsplash/);
});

test('room measurements fill in measured lines and leave a typed quantity', async () => {
  const lines = [
    { itemLabel: 'Floor tile', unit: 'SF', measure: 'floor', hasWaste: true },
    { itemLabel: 'Paint walls', unit: 'SF', measure: 'walls' },
    { itemLabel: 'Baseboard', unit: 'LF', measure: 'perimeter', quantity: '20' },
  ];
  const proposal = await renderBuilder({ sections: [{ name: 'Finishes', lines }] });

  await pressButton('Measure Kitchen');
  fireEvent.changeText(screen.getByLabelText('Length'), '12’6”');
  fireEvent.changeText(screen.getByLabelText('Width'), '8');
  fireEvent.changeText(screen.getByLabelText('Height'), '96 in');
  await pressButton('Add window');

  await expectStoredLines(proposal, 'text', [
    'Baseboard, 20 LF',
    'Floor tile, 110 SF',
    'Paint walls, 316 SF',
  ]);
});

test('a duplicated room can be renamed and moved to the top', async () => {
  await renderBuilder();

  await chooseAction('Kitchen room actions', 'Duplicate');
  await chooseAction('Kitchen 2 room actions', 'Rename');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Pantry');
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await screen.findByRole('button', { name: 'Pantry room actions' });
  await chooseAction('Proposal actions', 'Reorder rooms');
  await pressButton('Move Pantry up');
  await pressButton('Done');

  const roomHeaders = screen.getAllByRole('button', { name: /2 lines/ });
  expect(roomHeaders).toHaveLength(2);
  expect(roomHeaders[0]).toHaveTextContent(/Pantry/);
  expect(roomHeaders[1]).toHaveTextContent(/Kitchen/);
});

test('Undo restores a room whose deletion has reached the server', async () => {
  const proposal = await renderBuilder();
  await chooseAction('Kitchen room actions', 'Delete room');
  await expectStoredLines(proposal, 'itemLabel', []);

  await pressButton('Undo');

  await expectStoredLines(proposal, 'itemLabel', ITEM_LABELS);
});

test('a proposal is copied to another opportunity with its lines and price', async () => {
  const { user } = buildUser();
  const { opportunity, documents } = buildOpportunity(user, { clientName: 'Casey Sample' });
  await renderBuilder({ user, otherDocuments: documents });

  await chooseAction('Proposal actions', 'Copy to another opportunity');
  await pressButton(/Casey Sample/);

  expect(await screen.findByText('Scope · Casey Sample')).toBeOnTheScreen();
  await waitFor(() => expect(listServerDocuments('proposals')).toHaveLength(2));
  const copy = listServerDocuments('proposals').find(
    ({ opportunityId }) => opportunityId === opportunity.id,
  );
  await expectStoredLines(copy, 'itemLabel', ITEM_LABELS);
  await waitFor(() => expect(readStoredValues(copy, 'prices', 'lumpSum')).toEqual(['25000.00']));
});
