// Preview & send and signing on phones: the print and share paths, and each state of a send.

import { PDFDocument } from '@cantoo/pdf-lib';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { buildProposal } from '../../dev/seed/proposalBuilder';
import { buildUser } from '../../dev/seed/userBuilder';
import { getToday } from '../../lib/dates';
import { PAGE_MARGINS } from '../../lib/pdf/pageLayout';
import { createDocument, createVersion } from '../unit/support/sampleDocuments';
import { renderApp, setConnection } from './renderApp';
import { pressButton } from './support/buttons';
import { readServerDocument } from './support/fakeFirestore';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const LINK_URL = 'https://proposals.example.com/token';

// A page of content, and the sheet from which the footer is cropped.
async function printTwoPages() {
  const pdf = await PDFDocument.create();
  ['Scope', 'Footer'].forEach((text) => pdf.addPage().drawText(text));
  return { uri: 'file:///Print/sample.pdf', base64: await pdf.saveAsBase64(), numberOfPages: 2 };
}

beforeEach(() => printToFileAsync.mockReset().mockImplementation(printTwoPages));

function createRefusal(reason) {
  return Object.assign(new Error('The server refused.'), {
    code: 'functions/failed-precondition',
    details: { reason },
  });
}

async function openPreview({ refusalReason, company, ...proposalOptions } = {}) {
  const { user } = buildUser();
  const { proposal, documents } = buildProposal(user, proposalOptions);
  const sendProposal = jest.fn(async () => ({ versionNumber: 1 }));
  if (refusalReason) sendProposal.mockRejectedValueOnce(createRefusal(refusalReason));
  await renderApp({
    path: `/proposals/${proposal.id}/preview`,
    user: { ...user, company },
    documents,
    callables: { sendProposal },
  });
  return { proposal, sendProposal };
}

async function openVersion(versionFields, proposalFields) {
  const { user } = buildUser();
  const { proposal, documents } = buildProposal(user, {
    version: 1,
    status: 'sent',
    ...proposalFields,
  });
  const path = `proposals/${proposal.id}/versions/1`;
  documents[path] = {
    ...createVersion(createDocument()),
    channel: 'email',
    recipient: 'dana@example.com',
    sentAt: Date.now(),
    validUntil: null,
    pdfKey: null,
    linkUrl: LINK_URL,
    ...versionFields,
  };
  const updateVersion = jest.fn();
  await renderApp({ path: `/${path}`, user, documents, callables: { updateVersion } });
  return { proposal, updateVersion };
}

async function waitForRequest(callable, callCount = 1) {
  await waitFor(() => expect(callable).toHaveBeenCalledTimes(callCount));
  return callable.mock.lastCall[0];
}

test('the PDF is printed once on the phone, on US Letter, for both the preview and the send', async () => {
  const { sendProposal } = await openPreview();

  await pressButton('Send');

  expect(atob((await waitForRequest(sendProposal)).pdf)).toMatch(/^%PDF-/);
  expect(printToFileAsync.mock.calls).toEqual([
    [
      {
        html: expect.stringContaining('$25,000.00'),
        width: 612,
        height: 792,
        margins: PAGE_MARGINS,
        textZoom: 100,
        base64: true,
      },
    ],
  ]);
});

test('a double tap queues one send, which can be cancelled while it waits', async () => {
  await openPreview();
  await screen.findByRole('button', { name: 'Send' });
  await setConnection(false);

  await Promise.all([pressButton('Send'), pressButton('Send')]);
  await pressButton('Cancel send');

  expect(await screen.findByRole('button', { name: 'Send' })).toBeOnTheScreen();
});

test('a refused address is corrected on the send and on the client', async () => {
  const { proposal, sendProposal } = await openPreview({ refusalReason: 'address-refused' });
  await pressButton('Send');

  await pressButton('Change address');
  fireEvent.changeText(screen.getByLabelText('Recipient'), 'corrected@example.com');
  await pressButton('Send');

  expect((await waitForRequest(sendProposal, 2)).mail.recipient).toBe('corrected@example.com');
  const detailsPath = `opportunities/${proposal.opportunityId}/private/details`;
  await waitFor(() =>
    expect(readServerDocument(detailsPath).clientEmail).toBe('corrected@example.com'),
  );
});

test('after an unknown outcome, Send again is a resend of the frozen version', async () => {
  const { sendProposal } = await openPreview({ refusalReason: 'mail-unconfirmed' });
  await pressButton('Send');

  await pressButton('Send again');

  expect(await waitForRequest(sendProposal, 2)).toMatchObject({ kind: 'resend', versionNumber: 1 });
});

test('a send that the server refuses at the free limit shows the upsell', async () => {
  await openPreview({ refusalReason: 'send-limit' });

  await pressButton('Send');

  expect(await screen.findByText('You’ve sent this month’s 3 free proposals.')).toBeOnTheScreen();
});

test('a PDF that lacks a file is sent only on request', async () => {
  const logo = {
    id: 'logo',
    storageKey: null,
    name: 'logo.png',
    mimeType: 'image/png',
    sizeBytes: 1,
  };
  const { sendProposal } = await openPreview({ company: { logo } });
  await pressButton('Send');
  await screen.findByText('Not sent');
  expect(sendProposal).not.toHaveBeenCalled();

  await pressButton('Send anyway');

  expect((await waitForRequest(sendProposal)).kind).toBe('email');
});

test('a blocked send highlights the blank price and not a price of zero', async () => {
  const sections = [
    { name: 'Demolition', price: '0.00', lines: [{ freeText: 'Remove the old cabinets' }] },
    { name: 'Cabinets', lines: [{ freeText: 'Install new cabinets' }] },
  ];
  await openPreview({ pricingMethod: 'per_section', sections });

  await pressButton('Send');

  expect(await screen.findByLabelText('Price of Cabinets')).toHaveProp('aria-invalid', true);
  expect(screen.getByLabelText('Price of Demolition')).toHaveProp('aria-invalid', false);
});

test('editing an expired version renews its valid-until date', async () => {
  const expiredFields = { validUntil: '2020-01-01' };
  const { proposal } = await openVersion(expiredFields, expiredFields);

  await pressButton('Edit');

  const readValidUntil = () => readServerDocument(`proposals/${proposal.id}`).validUntil;
  await waitFor(() => expect(readValidUntil() > getToday()).toBe(true));
});

test('Share PDF opens the share sheet with a named file', async () => {
  await openVersion();

  await pressButton('Share PDF');

  expect(decodeURI(await waitForRequest(shareAsync))).toMatch(/\/Proposal 270108-K7Q\.pdf$/);
});

test('Copy link puts the private link on the clipboard', async () => {
  await openVersion();

  await pressButton(/Copy link/);

  expect(await waitForRequest(setStringAsync)).toBe(LINK_URL);
});

test('the link of a declined version is described as view-only', async () => {
  await openVersion({ status: 'rejected', decision: { reason: '', decidedAt: Date.now() } });

  expect(await screen.findByText('Anyone who has it can view it.')).toBeOnTheScreen();
});

test('withdrawing the link can be undone', async () => {
  const { updateVersion } = await openVersion();

  await pressButton('Withdraw link');
  await pressButton('Undo');

  await waitForRequest(updateVersion, 2);
  expect(updateVersion.mock.calls.map(([{ action }]) => action)).toEqual([
    'withdrawLink',
    'restoreLink',
  ]);
});

test('a paper acceptance is recorded with the chosen upgrades', async () => {
  const { updateVersion } = await openVersion();

  await pressButton('Record a paper acceptance');
  fireEvent.press(screen.getByRole('checkbox', { name: /Under-cabinet lighting/ }));
  await pressButton('Record acceptance');

  expect(await waitForRequest(updateVersion)).toMatchObject({
    action: 'recordAcceptance',
    signerName: 'Dana Sample',
    upgradeIds: ['lighting'],
  });
});

test('a finger signature is recorded in the coordinates of the printed signature', async () => {
  const { updateVersion } = await openVersion();
  await pressButton('Sign on this device');
  const pad = await screen.findByLabelText('Signature pad');
  await act(async () =>
    fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 300, height: 100 } } }),
  );

  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  const points = [
    { x: 10, y: 10 },
    { x: 10, y: 10 },
    { x: 100, y: 80 },
    { x: 200, y: 20 },
  ];
  await act(async () => fireGestureHandler(gesture, points));
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Dana Sample');
  fireEvent.press(screen.getByRole('checkbox', { name: /I accept this proposal/ }));
  await pressButton(/Accept for/);

  expect((await waitForRequest(updateVersion)).signature).toEqual({
    kind: 'drawn',
    path: 'M20 20L20 20L200 160L400 40',
  });
});
