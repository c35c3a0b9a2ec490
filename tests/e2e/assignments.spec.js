// Assigning a proposal, what its assignee receives, and taking that access away again.

import { randomUUID } from 'node:crypto';

import { readDocument } from '../../functions/shared/documents.js';
import { arrangeProposal, writeDocuments } from '../support/arrange.js';
import { arrangeAttachment } from '../support/arrangeFiles.js';
import { readStorageText, recordTraffic } from '../support/browserData.js';
import { expect, test } from '../support/fixtures.js';
import { listMails, waitForMail } from '../support/inbox.js';
import { pressButton } from '../support/locators.js';
import { createRedPng } from '../support/printSamples.js';
import { signIn } from '../support/signIn.js';
import { arrangeAssignedJob, arrangeJob } from '../support/teamScenarios.js';

const SCOPE_TEXT = 'semi-custom, painted finish';
const SCOPE_OR_CLIENT_PATTERN = new RegExp(`${SCOPE_TEXT}|Jordan Sample`);

async function sendInvite(page, email, purpose) {
  await pressButton(page, 'Assign');
  await page.getByLabel('Member e-mail').fill(email);
  await page.getByRole('radio', { name: purpose }).click();
  await page.getByRole('button', { name: 'Send invitation' }).click();
}

async function chooseAssignmentAction(page, label) {
  await page.getByRole('button', { name: /^Actions for/ }).click();
  await page.getByRole('button', { name: label }).click();
}

test('acceptance 8: an estimator without the pricing permission sees scope and photos, and receives no price', async ({
  page,
  openPage,
}) => {
  const { owner, assignee: estimator } = await arrangeJob();
  const proposal = await arrangeProposal(owner, { prices: { lumpSum: '48213.57' } });
  const path = `proposals/${proposal.id}`;
  await writeDocuments({
    [`${path}/prices/${proposal.sectionIds[0]}`]: { kind: 'section', amount: '7319.46' },
    [`${path}/costs/${proposal.lineIds[0]}`]: { kind: 'line', amount: '5128.39' },
  });
  const amountPattern = /48,?213\.57|7,?319\.46|5,?128\.39/;
  const buffer = createRedPng(80, 60);
  await arrangeAttachment(proposal.opportunity, {
    name: 'sink.png',
    mimeType: 'image/png',
    buffer,
  });
  const ownerPage = await openPage(owner, `/${path}/bids`);
  await sendInvite(ownerPage, estimator.email, 'Estimate');
  await expect(ownerPage.getByText('No estimate yet')).toBeVisible();

  const readTraffic = await recordTraffic(page);
  await signIn(page, estimator, (await waitForMail(estimator.email)).links[0]);

  await expect(page.getByText(SCOPE_TEXT)).toBeVisible();
  const photo = page.getByRole('button', { name: 'Photo: sink.png' }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 80);
  await expect(page.getByRole('main')).not.toContainText('$');
  for (const readData of [readTraffic, () => readStorageText(page)]) {
    await expect.poll(readData).toContain(SCOPE_TEXT);
    expect(await readData()).not.toMatch(amountPattern);
  }
  await expect.poll(() => readStorageText(ownerPage)).toMatch(amountPattern);
});

test('team: an assignment made offline waits for a connection, then mails once', async ({
  page,
  context,
}) => {
  const { owner, assignee, proposal } = await arrangeJob();
  await signIn(page, owner, `/proposals/${proposal.id}/bids`);
  await expect(page.getByText('No bids asked for yet')).toBeVisible();
  await context.setOffline(true);

  await sendInvite(page, assignee.email, 'Bid');
  await expect(page.getByText('Waiting for connection').last()).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByRole('group', { name: assignee.email })).toContainText('Invited');
  await expect.poll(() => listMails(assignee.email)).toHaveLength(1);
});

test('team: an unknown address signs up through its invite and lands on the assignment', async ({
  page,
  openPage,
}) => {
  const { owner, proposal } = await arrangeJob();
  const email = `new-${randomUUID()}@example.com`;
  const ownerPage = await openPage(owner, `/proposals/${proposal.id}/bids`);
  await sendInvite(ownerPage, email, 'Bid');

  await page.goto((await waitForMail(email)).links[0]);
  await page.getByLabel('E-mail').fill(email);
  await pressButton(page, 'Sign in');
  await page.getByLabel('Your name').fill('Gail Sample');
  await page.getByLabel('Company name').fill('Sample Pipe and Drain');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText(SCOPE_TEXT)).toBeVisible();
});

test('team: revoking clears the open screen and the cache, and Undo brings it back', async ({
  page,
  openPage,
}) => {
  const { owner, assignee, proposal } = await arrangeAssignedJob();
  const ownerPage = await openPage(owner, `/proposals/${proposal.id}/bids`);
  await signIn(page, assignee, `/proposals/${proposal.id}/assigned`);
  await expect.poll(() => readStorageText(page)).toContain(SCOPE_TEXT);

  await chooseAssignmentAction(ownerPage, 'Revoke access');
  await expect(page.getByText('This proposal isn’t available')).toBeVisible();
  await expect.poll(() => readStorageText(page)).not.toMatch(SCOPE_OR_CLIENT_PATTERN);

  await ownerPage.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText(SCOPE_TEXT)).toBeVisible();
});

test('team: a revocation made while the app was closed clears the cache at the next start', async ({
  page,
  openPage,
}) => {
  const { owner, assignee, proposal } = await arrangeAssignedJob();
  await signIn(page, assignee, `/proposals/${proposal.id}/assigned`);
  await expect.poll(() => readStorageText(page)).toContain(SCOPE_TEXT);
  await page.goto('about:blank');
  const ownerPage = await openPage(owner, `/proposals/${proposal.id}/bids`);
  await chooseAssignmentAction(ownerPage, 'Revoke access');
  await expect(ownerPage.getByText('No bids asked for yet')).toBeVisible();

  await page.goto('/settings');

  await expect.poll(() => readStorageText(page)).not.toMatch(SCOPE_OR_CLIENT_PATTERN);
});

test('team: removing the pricing permission clears the prices and keeps the scope', async ({
  page,
  openPage,
}) => {
  const { owner, assignee, proposal } = await arrangeAssignedJob({ perms: ['scope', 'pricing'] });
  const ownerPage = await openPage(owner, `/proposals/${proposal.id}/bids`);
  await signIn(page, assignee, `/proposals/${proposal.id}/assigned`);
  await expect(page.getByText('$25,000.00')).toBeVisible();
  await expect.poll(() => readStorageText(page)).toContain('25000.00');

  await chooseAssignmentAction(ownerPage, 'Change permissions');
  await ownerPage.getByRole('checkbox', { name: 'Pricing' }).click();
  await pressButton(ownerPage, 'Save');

  await expect(page.getByText('$25,000.00')).toBeHidden();
  await expect.poll(() => readStorageText(page)).not.toContain('25000.00');
  await expect(page.getByText(SCOPE_TEXT)).toBeVisible();
});

test('team: deleting a proposal ends its assignee’s access to the job', async ({ page }) => {
  const { assignee, proposal } = await arrangeAssignedJob();
  await signIn(page, assignee, `/proposals/${proposal.id}/assigned`);
  await expect(page.getByText(SCOPE_TEXT)).toBeVisible();

  await writeDocuments({ [`proposals/${proposal.id}`]: { deleted: true } });

  await expect(page.getByText('This proposal isn’t available')).toBeVisible();
  const grantPath = `opportunities/${proposal.opportunityId}/grants/${assignee.userId}`;
  await expect.poll(() => readDocument(grantPath)).toBeNull();
});
