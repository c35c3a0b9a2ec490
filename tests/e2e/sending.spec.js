// Preview & send in the browser, through the functions and the SMTP server.

import { DEFAULT_PAGE_ORDER } from '../../lib/document/pages.js';
import {
  arrangeOpportunity,
  arrangeProposal,
  arrangeUser,
  writeDocuments,
} from '../support/arrange.js';
import { readSendCount, readStage, readVersion } from '../support/closingScenarios.js';
import { expect, test } from '../support/fixtures.js';
import { listMails, waitForMail } from '../support/inbox.js';
import { getButton, getHeading, openTab, pressButton } from '../support/locators.js';
import { readPdfPages } from '../support/pdfText.js';
import { signIn } from '../support/signIn.js';

const SCOPE_ONLY = { hiddenPages: DEFAULT_PAGE_ORDER };

const getOnlyPdfPage = (page) => page.getByRole('group', { name: 'Page 1 of 1' });
const expectStatus = (page, name) =>
  expect(getHeading(page, name)).toBeVisible({ timeout: 45_000 });

async function openProposal(page, { userOptions, screen = 'preview', ...proposalOptions } = {}) {
  const user = await arrangeUser(userOptions);
  const proposal = await arrangeProposal(user, proposalOptions);
  await signIn(page, user, `/proposals/${proposal.id}/${screen}`);
  return { user, proposal, recipient: proposal.opportunity.clientEmail };
}

test('sending: one tap mails the priced PDF and moves the stage to Sent', async ({ page }) => {
  const { proposal, recipient } = await openProposal(page, {
    userOptions: { company: { taxRatePct: '8.875' } },
  });

  await pressButton(page, 'Send');

  await expectStatus(page, 'Sent');
  const { attachments } = await waitForMail(recipient);
  const pdfText = (await readPdfPages(attachments[0].content)).join(' ');
  expect(pdfText).toContain('Kitchen cabinets – semi-custom, painted finish, 30 LF');
  expect(pdfText).toMatch(/Tax \(8\.875%\) \$2,218\.75 Total \$27,218\.75/);
  expect(await readStage(proposal)).toBe('sent');
});

test('sending: a client without an address is asked for one, and the message arrives as typed', async ({
  page,
}) => {
  const user = await arrangeUser();
  const opportunity = await arrangeOpportunity(user, { clientEmail: '' });
  const proposal = await arrangeProposal(user, { opportunity });
  const recipient = `typed-${proposal.id}@example.com`;
  const message = '36" vanity & top <owner supplies>';
  await signIn(page, user, `/proposals/${proposal.id}/preview`);

  await pressButton(page, 'Send');
  const dialog = page.getByRole('dialog', { name: 'E-mail the proposal' });
  await dialog.getByLabel('Recipient').fill(` Jordan <${recipient.toUpperCase()}> `);
  await dialog.getByLabel('Message').fill(message);
  await pressButton(dialog, 'Send');

  expect((await waitForMail(recipient)).text).toContain(message);
});

test('sending: a lost reply is retried with one mail and one send counted', async ({ page }) => {
  const { user, recipient } = await openProposal(page);
  await page.route(
    '**/api-sendProposal',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await pressButton(page, 'Send');

  await expect(page.getByText('E-mailed to Jordan Sample.')).toBeVisible({ timeout: 45_000 });
  expect(await listMails(recipient)).toHaveLength(1);
  expect(await readSendCount(user)).toBe(1);
});

test('sending: out of reach, the preview is HTML and the send waits with what was on screen', async ({
  page,
}) => {
  await page.route('**/api-printProposal', (route) => route.abort());
  const { proposal, recipient } = await openProposal(page, SCOPE_ONLY);
  await expect(
    page.getByTitle('Proposal preview').contentFrame().getByText('$25,000.00'),
  ).toBeVisible();

  await pressButton(page, 'Send');
  await expect(getButton(page, 'Cancel send')).toBeVisible();
  await writeDocuments({ [`proposals/${proposal.id}/prices/proposal`]: { lumpSum: '99.00' } });
  await expect(page.getByText('Edits you made after pressing Send')).toBeVisible();
  await page.unroute('**/api-printProposal');

  const { attachments } = await waitForMail(recipient);
  expect((await readPdfPages(attachments[0].content))[0]).toContain('$25,000.00');
  await expect(page.getByText('Draft version 2')).toBeVisible();
});

test('sending: Share freezes and counts the version, then offers its PDF', async ({ page }) => {
  const { user } = await openProposal(page);

  await pressButton(page, 'Share');
  await expectStatus(page, 'Ready to share');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share PDF');

  expect((await download).suggestedFilename()).toBe('Proposal 270108-K7Q.pdf');
  expect(await readSendCount(user)).toBe(1);
});

test('acceptance 5: the none method hides every price in the preview, and switching back restores them', async ({
  page,
}) => {
  const sections = [
    { name: 'Demolition', price: '1000.00', lines: [{ freeText: 'Remove the old cabinets' }] },
    { name: 'Cabinets', price: '2500.50', lines: [{ freeText: 'Install new cabinets' }] },
  ];
  await openProposal(page, {
    ...SCOPE_ONLY,
    screen: 'pricing',
    pricingMethod: 'per_section',
    sections,
    prices: { taxRatePct: '8' },
  });

  await pressButton(page, 'No price');
  await pressButton(page, 'Preview');
  await expect(getOnlyPdfPage(page)).toContainText('Install new cabinets');
  await expect(getOnlyPdfPage(page)).not.toContainText('$');

  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /section/i }).click();
  await pressButton(page, 'Preview');
  await expect(getOnlyPdfPage(page)).toContainText(/\$1,000\.00.*\$2,500\.50.*\$3,780\.54/);
});

test('acceptance 6: a ballpark whose low end is above its high end is blocked with a range error', async ({
  page,
}) => {
  const prices = { ballparkLow: '20000.00', ballparkHigh: '15000.00' };
  const { proposal } = await openProposal(page, { pricingMethod: 'ballpark', prices });
  const rangeError = page
    .getByRole('main')
    .getByText('The low end of the range cannot be more than the high end.');
  await expect(rangeError).toBeVisible();

  await pressButton(page, 'Send');

  await expect(page.getByRole('heading', { name: 'Pricing & layout' })).toBeVisible();
  await expect(rangeError.and(page.getByRole('alert'))).toBeVisible();
  expect(await readVersion(proposal)).toBeNull();
});

test('acceptance 7: editing a sent proposal makes draft version 2 and leaves version 1 unchanged', async ({
  page,
}) => {
  const { proposal } = await openProposal(page, SCOPE_ONLY);
  await pressButton(page, 'Send');
  await expectStatus(page, 'Sent');
  const expectedVersion = await readVersion(proposal);

  await pressButton(page, 'Edit');
  await pressButton(page, 'Pricing');
  await expect(page.getByRole('main').getByText('Draft version 2')).toBeVisible();
  await page.getByRole('textbox', { name: /lump sum/i }).fill('31,000');
  await pressButton(page, 'Preview');
  await expect(page.getByRole('button', { name: /What changed.*\+\$6,000\.00/ })).toBeVisible();

  await page.goto(`/proposals/${proposal.id}/versions/1`);
  await openTab(page, 'PDF');
  await expect(getOnlyPdfPage(page)).toContainText('$25,000.00');
  expect(await readVersion(proposal)).toEqual(expectedVersion);
});

test('acceptance 11: a fourth send on the free plan shows the upsell, and goes out after an upgrade', async ({
  page,
}) => {
  const { proposal, recipient } = await openProposal(page, { userOptions: { sendCount: 3 } });

  await pressButton(page, 'Send');

  const upsell = page.getByRole('dialog', { name: 'Upgrade to Pro' });
  await expect(upsell).toContainText('You’ve sent this month’s 3 free proposals.');
  expect(await readVersion(proposal)).toBeNull();

  await pressButton(upsell, 'Upgrade to Pro');
  await expectStatus(page, 'Sent');
  expect((await waitForMail(recipient)).attachments).toHaveLength(1);
});
