// From the mail in the homeowner's inbox to a signed job.

import { arrangeOpportunity, arrangeUser } from '../support/arrange.js';
import {
  arrangePricedJob,
  arrangeSentJob,
  readStage,
  readVersion,
} from '../support/closingScenarios.js';
import { expect, test } from '../support/fixtures.js';
import { waitForMail } from '../support/inbox.js';
import { getHeading, openTab, pressButton } from '../support/locators.js';
import { readPdfPages } from '../support/pdfText.js';
import { signIn } from '../support/signIn.js';

async function drawSignature(page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 20, y: 20 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 80, { steps: 5 });
  await page.mouse.move(x + 220, y + 20, { steps: 5 });
  await page.mouse.up();
}

async function openSentVersion(page) {
  const job = await arrangeSentJob();
  await signIn(page, job.user, `/proposals/${job.proposal.id}/versions/1`);
  return job;
}

test('closing: the homeowner signs from the mail, and the contractor and the referrer see Won', async ({
  page,
  openPage,
}) => {
  test.slow();
  const [owner, referrer] = await Promise.all([
    arrangeUser(),
    arrangeUser({ roleTag: 'lead_provider' }),
  ]);
  const opportunity = await arrangeOpportunity(owner, {
    stage: 'in_progress',
    referrerId: referrer.userId,
    referrerName: referrer.name,
    ownerName: owner.name,
    offeredToEmail: owner.email,
  });
  const { proposal } = await arrangePricedJob({ owner, opportunity });
  const contractorPage = await openPage(owner, `/proposals/${proposal.id}/preview`);
  await pressButton(contractorPage, 'Send');

  await page.goto((await waitForMail(opportunity.clientEmail)).links[0]);
  await page.getByRole('link', { name: 'Review and sign' }).click();
  await page.getByLabel('Under-cabinet lighting').check();
  await expect(page.getByRole('main')).toContainText(
    /Deposit\s+25%\s+\$2,970\.00\s+On completion\s+75%\s+\$8,910\.00/,
  );
  await page.getByLabel('Full name').fill('Jordan Sample');
  await page.getByRole('radio', { name: 'Draw' }).check();
  await drawSignature(page);
  await page.getByLabel('I accept this proposal').check();
  await page.getByRole('button', { name: 'Accept for $11,880.00' }).click();

  await expect(page.getByRole('status')).toContainText('Accepted. Thank you!');
  await expect(getHeading(contractorPage, 'Accepted')).toBeVisible();
  const referrerPage = await openPage(referrer, '/pipeline');
  await openTab(referrerPage, 'Offered by me');
  await expect(referrerPage.getByRole('button', { name: /Jordan Sample/ })).toContainText('Won');
  for (const address of [opportunity.clientEmail, owner.email]) {
    const { attachments } = await waitForMail(address, /signed/i);
    expect((await readPdfPages(attachments[0].content))[0]).toContain('Accepted total $11,880.00');
  }
});

test('closing: an upgrade whose total cannot be fetched is unchecked again', async ({ page }) => {
  await page.goto((await arrangeSentJob()).version.linkUrl);
  await page.context().setOffline(true);

  await page.getByLabel('Under-cabinet lighting').click();

  await expect(page.getByRole('alert')).toContainText('The total could not be updated');
  await expect(page.getByLabel('Under-cabinet lighting')).not.toBeChecked();
});

test('closing: loading the page is not a view, and reading it is', async ({ page }) => {
  const { proposal, version } = await arrangeSentJob();
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await page.goto(version.linkUrl);
  await expect(page.getByRole('link', { name: 'Review and sign' })).toBeVisible();
  expect(requestUrls).toEqual([version.linkUrl]);

  await page.getByRole('link', { name: 'Review and sign' }).click();
  await expect.poll(async () => (await readVersion(proposal)).viewedAt).not.toBeNull();
});

test('closing: a decline, made without scripts, shows its reason to the contractor', async ({
  page,
  openPage,
}) => {
  const { version } = await openSentVersion(page);
  const homeownerPage = await openPage(null, version.linkUrl, { javaScriptEnabled: false });

  await homeownerPage.getByText('Not going ahead?').click();
  await homeownerPage.getByLabel('Reason').fill('We are moving');
  await homeownerPage.getByRole('button', { name: 'Decline this proposal' }).click();

  await expect(getHeading(page, 'Declined')).toBeVisible();
  await expect(page.getByText('“We are moving”')).toBeVisible();
});

test('closing: a signature on the contractor’s device is kept offline and then wins the job', async ({
  page,
}) => {
  const { proposal } = await openSentVersion(page);
  await page.getByRole('button', { name: 'Sign on this device' }).click();
  await page.getByRole('checkbox', { name: /Under-cabinet lighting/ }).click();
  await page.getByLabel('Full name').fill('Jordan Sample');
  await drawSignature(page);
  await page.getByRole('checkbox', { name: /I accept this proposal/ }).click();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Accept for $11,880.00' }).click();
  await expect(page.getByText('The answer is saved on this device')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getHeading(page, 'Accepted')).toBeVisible();
  expect(await readStage(proposal)).toBe('won');
});
