// The Pipeline and an opportunity, as their owner uses them.

import { buildOpportunity } from '../../dev/seed/opportunityBuilder.js';
import { readDocument } from '../../functions/shared/documents.js';
import {
  arrangeOpportunity,
  arrangeProposal,
  arrangeUser,
  writeDocuments,
} from '../support/arrange.js';
import { expect, test } from '../support/fixtures.js';
import { waitForMail } from '../support/inbox.js';
import { getButton, pressButton } from '../support/locators.js';
import { readPdfPages } from '../support/pdfText.js';
import { signIn } from '../support/signIn.js';
import { startTapCounter } from '../support/tapCounter.js';
import { TABLET_VIEWPORT } from '../support/viewports.js';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Arranges 45 opportunities, a day apart: 15 won, and 30 new of which the oldest is Zoë's. */
async function arrangeLongPipeline() {
  const user = await arrangeUser();
  const buildFields = (index) => ({
    clientName: index === 44 ? 'Zoë Sample' : `Client ${index}`,
    stage: index % 3 === 0 ? 'won' : 'new',
    createdAt: Date.now() - index * DAY_MS,
  });
  const buildDocuments = (index) => buildOpportunity(user, buildFields(index)).documents;
  await writeDocuments(Object.assign({}, ...[...Array(45).keys()].map(buildDocuments)));
  return user;
}

/** Scrolls a virtualized list until it renders `locator`, and fails if it never does. */
async function expectAfterScrolling(page, locator) {
  await page.mouse.move(195, 420);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(locator).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

async function openNewOpportunity(page) {
  const user = await arrangeUser();
  const opportunity = await arrangeOpportunity(user);
  await signIn(page, user, `/opportunities/${opportunity.id}`);
  return opportunity;
}

test('acceptance 1: a fresh account sees the empty state with a create button', async ({
  page,
}) => {
  await signIn(page, await arrangeUser());

  await expect(page.getByText('No opportunities yet')).toBeVisible();
  await pressButton(page, 'Create your first opportunity');

  await expect(page.getByLabel('Client name')).toBeVisible();
});

test('acceptance 2: the Kitchen preset prefills demolition, cabinets and countertop', async ({
  page,
}) => {
  await openNewOpportunity(page);

  await pressButton(page, 'New proposal');
  await pressButton(page, 'Create proposal');

  for (const name of ['Demolition', 'Cabinets', 'Countertop']) {
    await expectAfterScrolling(page, getButton(page, `${name} section actions`));
  }
});

test('taps: a kitchen proposal for a new client is sent in at most 15 taps', async ({ page }) => {
  const user = await arrangeUser();
  const clientEmail = `client-of-${user.email}`;
  await signIn(page, user);
  await expect(page.getByText('No opportunities yet')).toBeVisible();
  const getTapCount = await startTapCounter(page);
  const fillFieldByTap = async (name, text) => {
    await page.getByRole('textbox', { name }).click();
    await page.keyboard.insertText(text);
  };

  await pressButton(page, 'New opportunity');
  await fillFieldByTap('Client name', 'Robin Sample');
  await fillFieldByTap('Client e-mail', clientEmail);
  await page.getByRole('checkbox', { name: 'Kitchen' }).click();
  await pressButton(page, 'Save and start proposal');
  await pressButton(page, 'Pricing');
  await fillFieldByTap('Lump sum', '48500');
  await pressButton(page, 'Preview');
  await pressButton(page, 'Send');

  const mail = await waitForMail(clientEmail);
  const pdfText = (await readPdfPages(mail.attachments[0].content)).join(' ');
  expect(pdfText).toMatch(/Robin Sample.*Cabinets.*\$48,500\.00/s);
  expect(await getTapCount()).toBe(9);
});

test('pipeline: stage counts cover every page, and a stage filters the list', async ({ page }) => {
  await signIn(page, await arrangeLongPipeline());
  await expect(page.getByRole('checkbox', { name: 'New: 30' })).toBeVisible();

  await page.getByRole('checkbox', { name: 'Won: 15' }).click();

  await expect(page.getByRole('button', { name: /^Client \d+ / })).toHaveCount(15);
});

test('pipeline: scrolling loads the older pages', async ({ page }) => {
  await signIn(page, await arrangeLongPipeline());

  await expectAfterScrolling(page, page.getByText('Zoë Sample'));
});

test('pipeline: an edit shows after a reload', async ({ page }) => {
  await openNewOpportunity(page);
  await pressButton(page, 'Opportunity actions');
  await pressButton(page, 'Edit details');

  await page.getByLabel('Client phone').fill('503-555-0142');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Mark won')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('link', { name: 'Call 503-555-0142' })).toBeVisible();
});

test('pipeline: deleting takes the proposals along, and Undo restores both', async ({
  openPage,
}) => {
  const user = await arrangeUser();
  const proposal = await arrangeProposal(user);
  const page = await openPage(user, '/pipeline', { viewport: TABLET_VIEWPORT });
  const isProposalDeleted = async () => (await readDocument(`proposals/${proposal.id}`)).deleted;
  await page.getByRole('button', { name: /Jordan Sample/ }).click();
  await pressButton(page, 'Opportunity actions');
  await pressButton(page, 'Delete opportunity');
  await expect.poll(isProposalDeleted).toBe(true);

  await pressButton(page, 'Undo');

  await expect(page.getByRole('button', { name: /Jordan Sample/ })).toBeVisible();
  await expect.poll(isProposalDeleted).toBe(false);
});
