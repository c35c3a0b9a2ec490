// A day of work without signal: what opens, what can be done, and what goes out on reconnection.

import { readCollection, readDocument } from '../../functions/shared/documents.js';
import { arrangeOpportunity, arrangeProposal, arrangeUser } from '../support/arrange.js';
import { arrangeAttachment } from '../support/arrangeFiles.js';
import { recordTraffic } from '../support/browserData.js';
import { readSendCount, readVersion } from '../support/closingScenarios.js';
import { expect, test } from '../support/fixtures.js';
import { listMails, waitForMail } from '../support/inbox.js';
import { arrangeLibraryItems } from '../support/libraryPage.js';
import { getButton, getField, openTab, pressButton } from '../support/locators.js';
import { blockBackend, hangBackend } from '../support/networkFaults.js';
import { findColorBounds } from '../support/pdfPixels.js';
import { pickFiles } from '../support/pickFiles.js';
import { createRedPng } from '../support/printSamples.js';
import { addCustomLine, getScope, openBuilder, readStoredValues } from '../support/scopeBuilder.js';
import { signIn } from '../support/signIn.js';
import {
  getSyncIndicator,
  openSyncScreen,
  waitUntilStored,
  waitUntilSynced,
} from '../support/syncStatus.js';

const SCOPE_TEXT = 'semi-custom, painted finish';
const LINE_TEXTS = ['Move the piano', 'Rehang the gate'];
const PHOTO = { name: 'Sink.png', mimeType: 'image/png', buffer: createRedPng(80, 60) };
const HOUR_MS = 60 * 60 * 1000;

const getPreview = (page) => page.getByTitle('Proposal preview').contentFrame().locator('body');

/** Arranges a job whose last edit was `ageMs` ago. Takes the options of arrangeProposal too. */
async function arrangeEditedJob(user, { ageMs = HOUR_MS, ...options } = {}) {
  const updatedAt = Date.now() - ageMs;
  const opportunity = await arrangeOpportunity(user, { stage: 'in_progress', updatedAt });
  return arrangeProposal(user, { opportunity, updatedAt, ...options });
}

// The assignments are the last collection of a job that is prefetched.
const waitForPrefetch = (page, { id }) => waitUntilStored(page, `proposals/${id}/assignments`);

async function priceProposal(page) {
  await pressButton(page, 'Pricing');
  await getField(page, 'Lump sum').fill('48500');
}

async function startKitchenProposal(page, clientEmail) {
  await pressButton(page, 'New opportunity');
  await page.getByLabel('Client name').fill('Robin Sample');
  await page.getByLabel('Client e-mail').fill(clientEmail);
  await page.getByRole('checkbox', { name: 'Kitchen' }).click();
  await pressButton(page, 'Save and start proposal');
}

async function takeCoverPhoto(page) {
  await openTab(page, 'Pages');
  await pickFiles(page, 'Camera', [PHOTO]);
  await pressButton(page, /^Cover photo/);
  await page.getByRole('checkbox', { name: PHOTO.name }).click();
  await pressButton(page, 'Done');
}

async function returnToOpportunity(page) {
  for (const title of ['Pricing & layout', 'Scope', 'Opportunity']) {
    await pressButton(page, 'Back');
    await expect(page).toHaveTitle(`${title} · Miterline`);
  }
}

async function assignAndMessageMember(page, { email }, body) {
  await pressButton(page, 'Assign a member');
  await page.getByLabel('Member e-mail').fill(email);
  await page.getByRole('radio', { name: 'Estimate' }).click();
  await pressButton(page, 'Send invitation');
  await pressButton(page, 'Messages');
  await getField(page, 'Message').fill(body);
  await getField(page, 'Message').press('Enter');
  await expect(page.getByRole('log')).toContainText('Waiting for connection');
}

test('acceptance 10: scope edited in airplane mode syncs on reconnection, and the server copy matches', async ({
  page,
  context,
}) => {
  const sections = [{ name: 'Extras', lines: [{ freeText: 'Drain the pond' }] }];
  const proposal = await openBuilder(page, { sections });
  await context.setOffline(true);
  for (const text of LINE_TEXTS) await addCustomLine(page, text);
  await pressButton(page, 'Drain the pond');
  await pressButton(page, 'Delete line');
  await expect(getSyncIndicator(page, 'waiting for connection')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(() => readStoredValues(proposal.id, 'lines', 'text')).toEqual(LINE_TEXTS);
  await expect(getScope(page).getByText(/piano|gate|pond/)).toHaveText(LINE_TEXTS);
  await expect(getSyncIndicator(page, 'saved')).toBeVisible();
});

test('offline: a whole day’s work survives a killed app, and goes out once on reconnection', async ({
  page,
  context,
}) => {
  test.slow();
  const [user, estimator] = await Promise.all([arrangeUser({ plan: 'pro' }), arrangeUser()]);
  const clientEmail = `client-of-${user.email}`;
  await signIn(page, user);
  await waitUntilStored(page, 'cache:row:opportunities');
  const reconnect = await blockBackend(context);
  await page.reload();

  await startKitchenProposal(page, clientEmail);
  await priceProposal(page);
  await takeCoverPhoto(page);
  await pressButton(page, 'Preview');
  await expect(getPreview(page)).toContainText(/Robin Sample.*Cabinets.*\$48,500\.00/s);
  await pressButton(page, 'Send');
  await expect(getButton(page, 'Cancel send')).toBeVisible();
  await returnToOpportunity(page);
  await assignAndMessageMember(page, estimator, 'Can you measure on Friday?');
  await page.goto('/sync');
  await expect(page.getByText('Changes for Robin Sample')).toBeVisible();
  await reconnect();
  await waitUntilSynced(page);

  const where = [['ownerId', '==', user.userId]];
  const [proposal] = await readCollection({ path: 'proposals', where });
  const mails = await listMails(clientEmail);
  expect(mails).toHaveLength(1);
  const photoBounds = await findColorBounds(mails[0].attachments[0].content, { color: 'red' });
  expect(photoBounds.right).toBeGreaterThan(photoBounds.left);
  const attachmentsPath = `opportunities/${proposal.opportunityId}/attachments`;
  const [attachment] = await readCollection({ path: attachmentsPath });
  expect((await readVersion(proposal)).mediaKeys).toContain(attachment.file.storageKey);
  expect(await readSendCount(user)).toBe(1);
  expect(await listMails(estimator.email)).toHaveLength(1);
  expect(await readStoredValues(proposal.id, 'messages', 'body')).toEqual([
    'Can you measure on Friday?',
  ]);
});

test('offline: two lines added before the app is killed are both kept, and synced once', async ({
  page,
  context,
}) => {
  const proposal = await openBuilder(page, { sections: [] });
  await waitUntilStored(page, `proposals/${proposal.id}/versions`);
  await context.setOffline(true);
  for (const text of LINE_TEXTS) await addCustomLine(page, text);

  await page.close();
  const reconnect = await blockBackend(context);
  await context.setOffline(false);
  const reopenedPage = await context.newPage();
  await reopenedPage.goto(`/proposals/${proposal.id}/scope`);

  await expect(getScope(reopenedPage).getByText(/piano|gate/)).toHaveText(LINE_TEXTS);
  await reconnect();
  await openSyncScreen(reopenedPage);
  await waitUntilSynced(reopenedPage);
  expect(await readStoredValues(proposal.id, 'lines', 'text')).toEqual(LINE_TEXTS);
});

test('offline: after only the Pipeline was opened, a hanging network still opens the library and a recent proposal', async ({
  page,
  context,
}) => {
  const user = await arrangeUser();
  const opportunity = await arrangeOpportunity(user, { stage: 'in_progress' });
  const photo = await arrangeAttachment(opportunity, PHOTO);
  const proposal = await arrangeProposal(user, { opportunity, coverPhotoId: photo.id });
  const rule = { keyword: 'sauna', kind: 'note', text: 'Heater by owner' };
  await arrangeLibraryItems(user, 'keywordRules', [rule]);
  await signIn(page, user);
  await waitForPrefetch(page, proposal);

  await hangBackend(context);
  await page.goto('/library?tab=keywordRules');

  await expect(page.getByText(rule.text)).toBeVisible();
  await openTab(page, 'Pipeline');
  await pressButton(page, /^Jordan Sample/);
  await pressButton(page, /^Kitchen remodel/);
  await expect(getScope(page)).toContainText(SCOPE_TEXT);
  await pressButton(page, 'Pricing');
  await pressButton(page, 'Preview');
  await expect(getPreview(page)).toContainText('$25,000.00');
  await expect(page.getByRole('main').getByText(opportunity.clientEmail)).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
});

test('offline: a proposal for a client whose details are not on the device asks for the address', async ({
  page,
  context,
}) => {
  const user = await arrangeUser();
  const opportunity = await arrangeOpportunity(user, { clientName: 'Olive Sample', createdAt: 1 });
  await Promise.all(Array.from({ length: 20 }, () => arrangeOpportunity(user)));
  const recipient = `typed-${user.email}`;
  await signIn(page, user);
  await page.getByRole('searchbox').fill('Olive');
  await waitUntilStored(page, 'Olive Sample');
  const reconnect = await blockBackend(context);
  await page.goto(`/opportunities/${opportunity.id}`);

  await pressButton(page, 'New proposal');
  await pressButton(page, 'Create proposal');
  await priceProposal(page);
  await pressButton(page, 'Preview');
  await expect(getPreview(page)).toContainText('Olive Sample');
  await pressButton(page, 'Send');
  await page.getByRole('dialog').getByLabel('Recipient').fill(recipient);
  await pressButton(page.getByRole('dialog'), 'Send');
  await reconnect();

  await waitForMail(recipient);
  const details = await readDocument(`opportunities/${opportunity.id}/private/details`);
  expect(details.clientEmail).toBe(opportunity.clientEmail);
});

test('offline: the next start prefetches only the jobs that have changed', async ({ page }) => {
  const user = await arrangeUser();
  const unchangedProposal = await arrangeEditedJob(user);
  await signIn(page, user);
  await waitForPrefetch(page, unchangedProposal);
  await page.goto('about:blank');
  const sections = [{ name: 'Extras', lines: [{ freeText: LINE_TEXTS[0] }] }];
  const newProposal = await arrangeEditedJob(user, { ageMs: 2 * HOUR_MS, sections });

  const readTraffic = await recordTraffic(page);
  await page.goto('/pipeline');
  await waitForPrefetch(page, newProposal);

  const traffic = await readTraffic();
  expect(traffic).toContain(LINE_TEXTS[0]);
  expect(traffic).not.toContain(SCOPE_TEXT);
  expect(traffic).not.toContain(unchangedProposal.opportunity.clientEmail);
});
