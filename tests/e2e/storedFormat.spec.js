// Data that earlier releases stored must open whole. Each capture was made by using the app, and is
// never edited: a release that changes the format keeps these tests passing and adds its own.
//
// In format 1, Dana has sent Robin a proposal and has begun one for Alex. Offline, she has then
// edited Alex's, and queued one job of each type. From a second device she has sent Riley a
// proposal with a payment schedule, which Riley has signed with an upgrade.

import { existsSync } from 'node:fs';

import { readCollection, readDocument } from '../../functions/shared/documents.js';
import { FORMAT_VERSION } from '../../lib/formatVersion.js';
import { expect, test } from '../support/fixtures.js';
import { listMails, waitForMail } from '../support/inbox.js';
import { getButton, getHeading, openTab, pressButton } from '../support/locators.js';
import { blockBackend } from '../support/networkFaults.js';
import { readPdfPages } from '../support/pdfText.js';
import { getScope, readStoredValues } from '../support/scopeBuilder.js';
import { signIn } from '../support/signIn.js';
import { STACK } from '../support/stack.js';
import { getCaptureUrl, restoreDevice, restoreServer } from '../support/storedFormat.js';
import { waitUntilSynced } from '../support/syncStatus.js';

const LIBRARY_TEXTS_BY_TAB = {
  Products: 'Bar faucet',
  Presets: 'Home sauna',
  'Trade modules': 'Saunas',
  'Keyword rules': 'Cedar is left unfinished',
  'Standard info': 'Warranty',
  'Custom pages': 'Reviews',
};

const PAGE_TEXTS_BY_STATUS = {
  sent: /Bench – cedar, 6 LF.*Cedar is left unfinished.*\$18,500\.00/s,
  accepted: /signed PDF.*Deposit at signing\s+10%\s+\$680\.00.*Accepted total\s+\$6,800\.00/s,
};

// These tests run sequentially: they restore the same storage keys, and one of them removes a file.
test.describe.configure({ mode: 'default' });

function findDocument({ documents }, collection, predicate) {
  const [path, fields] = Object.entries(documents).find(
    ([key, value]) => key.split('/').at(-2) === collection && predicate(value),
  );
  return { ...fields, path, id: path.split('/').at(-1) };
}

function findProposal(capture, clientName) {
  const { id } = findDocument(capture, 'opportunities', (card) => card.clientName === clientName);
  return findDocument(capture, 'proposals', ({ opportunityId }) => opportunityId === id);
}

async function expectLibraryItems(page) {
  for (const [tab, text] of Object.entries(LIBRARY_TEXTS_BY_TAB)) {
    await openTab(page, tab);
    await expect(page.getByRole('button').filter({ hasText: text }).first()).toBeVisible();
  }
}

test('stored format: the current format has a capture', () => {
  expect(existsSync(getCaptureUrl(FORMAT_VERSION))).toBe(true);
});

test('stored format 1: a device opens offline with its cache, edits and files', async ({
  page,
  context,
}) => {
  const capture = await restoreServer(1);
  await restoreDevice(context, capture);
  await blockBackend(context);

  await signIn(page, capture.contractor, '/library');

  await expectLibraryItems(page);
  await openTab(page, 'Pipeline');
  await expect(getButton(page, /^Casey Sample/)).toBeVisible();
  await pressButton(page, /^Alex Sample/);
  const photo = getButton(page, /^Photo: Gate\.png/).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 80);
  await pressButton(page, /No\. \d+/);
  await expect(getScope(page)).toContainText(/Move the piano.*Rehang the gate/);
});

test('stored format 1: a device’s edits and its job of each type reach the server', async ({
  page,
  context,
}) => {
  test.slow();
  const capture = await restoreServer(1);
  const { contractor, subcontractor } = capture;
  const [sentProposal, draft, assignedProposal] = ['Robin', 'Alex', 'Jordan'].map((name) =>
    findProposal(capture, `${name} Sample`),
  );
  await restoreDevice(context, capture);

  await signIn(page, contractor, '/sync');
  await waitUntilSynced(page);

  const opportunityPath = `opportunities/${draft.opportunityId}`;
  const { clientEmail } = await readDocument(`${opportunityPath}/private/details`);
  const [pdf] = (await waitForMail(clientEmail)).attachments;
  expect((await readPdfPages(pdf.content)).join(' ')).toMatch(/Rehang the gate.*\$950\.00/s);
  expect(await readStoredValues(draft.id, 'lines', 'text')).toContain('Rehang the gate');
  expect(await readStoredValues(draft.id, 'messages', 'body')).toEqual([
    'The gate is on the left.',
  ]);
  const attachments = await readCollection({ path: `${opportunityPath}/attachments` });
  const fetchStatus = async ({ file }) => [
    file.name,
    (await fetch(`${STACK.servicesUrl}/media/${file.storageKey}`)).status,
  ];
  const statusesByName = Object.fromEntries(await Promise.all(attachments.map(fetchStatus)));
  expect(statusesByName).toEqual({ 'Blurry.png': 404, 'Gate.png': 200 });
  expect((await readDocument(sentProposal.path)).status).toBe('rejected');
  const assignmentPath = `${assignedProposal.path}/assignments/${contractor.userId}`;
  expect((await readDocument(assignmentPath)).bid.amount).toBe('4200.00');
  // One mail is the assignment, and the other the offer.
  expect(await listMails(subcontractor.email)).toHaveLength(2);
});

test('stored format 1: a new device opens the library, a frozen version and its messages', async ({
  page,
}) => {
  const capture = await restoreServer(1);
  const { path } = findProposal(capture, 'Robin Sample');

  await signIn(page, capture.contractor, '/library');

  await expectLibraryItems(page);
  // Preview shows the version only while the working copy still has the hash that was frozen.
  await page.goto(`/${path}/preview`);
  await expect(getHeading(page, 'Sent')).toBeVisible();
  await openTab(page, 'PDF');
  await expect(page.getByRole('group', { name: /^Page 1 of/ })).toContainText('Robin Sample');
  await pressButton(page, 'Done');
  await pressButton(page, 'Messages');
  await expect(page.getByRole('log')).toContainText('Can you measure on Friday?');
});

test('stored format 1: each homeowner’s link shows its frozen version', async ({ page }) => {
  const capture = await restoreServer(1);

  for (const [status, expectedText] of Object.entries(PAGE_TEXTS_BY_STATUS)) {
    const { linkToken } = findDocument(capture, 'versions', (version) => version.status === status);
    await page.goto(`${STACK.functionsUrl}/api-homeownerPage/${linkToken}`);
    await expect(page.getByRole('main')).toContainText(expectedText);
  }
});
