// The sync indicator, its list and banners, and Export and Delete, on a phone.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { loadDocument, updateDocument } from '@services/sync';

import { buildProposal } from '../../dev/seed/proposalBuilder';
import { buildUser } from '../../dev/seed/userBuilder';
import { renderApp, setConnection } from './renderApp';
import { findButton, pressButton } from './support/buttons';
import { firestoreModule, readServerDocument } from './support/fakeFirestore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONFIRMATION_LABEL = 'Type your e-mail address to confirm';

const { user } = buildUser();
const { proposal, documents } = buildProposal(user);

const readLumpSum = () => readServerDocument(`proposals/${proposal.id}/prices/proposal`).lumpSum;

async function editPriceOffline() {
  await renderApp({ path: `/proposals/${proposal.id}/pricing`, user, documents });
  const field = await screen.findByLabelText('Lump sum');
  await setConnection(false);
  fireEvent.changeText(field, '31000');
}

/** Resolves to the spy that refuses every write until it is restored. */
async function openRefusedEdit() {
  await editPriceOffline();
  const denial = Object.assign(new Error('Injected denial.'), { code: 'permission-denied' });
  const transactionSpy = jest.spyOn(firestoreModule, 'runTransaction').mockRejectedValue(denial);
  await setConnection(true);
  await pressButton('Sync: needs attention');
  await screen.findByText(/This change was not accepted/);
  return transactionSpy;
}

async function confirmDeletion(email) {
  const deleteAccount = jest.fn(() => null);
  await renderApp({ path: '/settings/delete-account', user, callables: { deleteAccount } });
  fireEvent.changeText(await screen.findByLabelText(CONFIRMATION_LABEL), email);
  await pressButton('Delete my account for good');
  return deleteAccount;
}

test('an offline edit is listed under its client and proposal until it syncs', async () => {
  await editPriceOffline();

  await pressButton('Sync: waiting for connection');

  expect(await screen.findByText('Changes for Jordan Sample')).toBeOnTheScreen();
  expect(screen.getByText(proposal.title)).toBeOnTheScreen();
  await setConnection(true);
  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
});

test('Sign out counts the edits to a job and its proposal as one change, as Sync does', async () => {
  await renderApp({ path: '/settings', user, documents });
  const proposalPath = `proposals/${proposal.id}`;
  await act(() => loadDocument(proposalPath));
  await setConnection(false);
  await act(async () => {
    updateDocument(proposalPath, { title: 'Pantry' });
    updateDocument(`opportunities/${proposal.opportunityId}`, { clientName: 'Robin Sample' });
  });

  await pressButton('Sign out');

  expect(await screen.findByText(/^1 change hasn’t synced/)).toBeOnTheScreen();
});

test('the indicator does not change during typing', async () => {
  await renderApp({ path: `/proposals/${proposal.id}/pricing`, user, documents });

  fireEvent.changeText(await screen.findByLabelText('Lump sum'), '31000');

  expect(screen.getByRole('button', { name: 'Sync: saved' })).toBeOnTheScreen();
});

test('a refused edit can be retried', async () => {
  (await openRefusedEdit()).mockRestore();

  await pressButton('Retry');

  await waitFor(() => expect(readLumpSum()).toBe('31000.00'));
});

test('discarding a refused edit can be undone', async () => {
  (await openRefusedEdit()).mockRestore();
  await pressButton('Discard');
  await screen.findByText('Everything is saved');

  await pressButton('Undo');

  await waitFor(() => expect(readLumpSum()).toBe('31000.00'));
});

test('full storage shows a banner', async () => {
  await editPriceOffline();
  const rejectWrite = () => Promise.reject(new Error('database or disk is full'));

  await AsyncStorage.setItem.withImplementation(rejectWrite, async () => {
    fireEvent.changeText(screen.getByLabelText('Lump sum'), '32000');

    expect(await screen.findByText('This device is full')).toBeOnTheScreen();
  });
});

test('Export my data shares every page as one JSON file', async () => {
  const exportAccountData = ({ cursor }) =>
    cursor ? { documents: [{ id: 'b' }] } : { documents: [{ id: 'a' }], nextCursor: 'a' };
  await renderApp({ path: '/settings', callables: { exportAccountData } });

  await pressButton(/Export my data/);

  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const { products } = JSON.parse(await new File(shareAsync.mock.lastCall[0]).text());
  expect(products).toEqual([{ id: 'a' }, { id: 'b' }]);
});

test('an account is not deleted with another address as the confirmation', async () => {
  const deleteAccount = await confirmDeletion('someone-else@example.com');

  expect(await screen.findByText('That isn’t the address of this account.')).toBeOnTheScreen();
  expect(deleteAccount).not.toHaveBeenCalled();
});

test('a confirmed deletion signs out and leaves nothing of the user on the device', async () => {
  const deleteAccount = await confirmDeletion(` ${user.email.toUpperCase()} `);

  await findButton('Sign in');
  expect(deleteAccount).toHaveBeenCalledWith({ email: user.email });
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(user.userId);
});
