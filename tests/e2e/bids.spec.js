// Submitting bids and take-offs, and what their owner does with them.

import { readDocument } from '../../functions/shared/documents.js';
import { addCalendarDays, getToday } from '../../lib/dates.js';
import { arrangeAssignment, arrangeUser, writeDocuments } from '../support/arrange.js';
import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/locators.js';
import { pickFiles } from '../support/pickFiles.js';
import { createTextPdf } from '../support/printSamples.js';
import { signIn } from '../support/signIn.js';
import { arrangeAssignedJob } from '../support/teamScenarios.js';

test('team: a bid reaches the owner with its file, and is flagged when the scope changes', async ({
  page,
  openPage,
}) => {
  const { owner, assignee, proposal } = await arrangeAssignedJob();
  const ownerPage = await openPage(owner, `/proposals/${proposal.id}/bids`);
  await signIn(page, assignee, `/proposals/${proposal.id}/assigned`);

  await page.getByRole('button', { name: 'Accept assignment' }).click();
  await page.getByRole('button', { name: 'Submit bid' }).click();
  await page.getByLabel('Amount').fill('$4,200.5');
  await page.getByLabel('Exclusions').fill('Permits');
  const buffer = await createTextPdf(['Quote']);
  await pickFiles(page, 'Files', [{ name: 'quote.pdf', mimeType: 'application/pdf', buffer }]);
  await expect(page.getByRole('button', { name: 'Remove quote.pdf' })).toBeVisible();
  await pressButton(page, 'Submit');

  const bidCard = ownerPage.getByRole('group', { name: 'Tom Sample' });
  await expect(bidCard).toContainText(/\$4,200\.50.*Permits.*quote\.pdf/);
  await expect(bidCard).not.toContainText('The scope changed');

  const linePath = `proposals/${proposal.id}/lines/${proposal.lineIds[0]}`;
  await writeDocuments({ [linePath]: { quantity: '260' } });
  await expect(bidCard).toContainText('The scope changed after this bid');
});

test('team: bids show their difference and who is late, and an award feeds only the costs', async ({
  page,
}) => {
  const { owner, assignee, proposal } = await arrangeAssignedJob({ bid: { amount: '4200.00' } });
  const [rival, lateBidder] = await Promise.all([
    arrangeUser({ name: 'Gail Sample' }),
    arrangeUser(),
  ]);
  await arrangeAssignment(owner, proposal, rival, { bid: { amount: '4950.50' } });
  await arrangeAssignment(owner, proposal, lateBidder, { dueAt: addCalendarDays(getToday(), -5) });
  await signIn(page, owner, `/proposals/${proposal.id}/bids`);
  const getBidCard = (name) => page.getByRole('group', { name });
  await expect(getBidCard('Gail Sample')).toContainText('+$750.50');
  await expect(getBidCard(lateBidder.email)).toContainText('days late');

  await getBidCard('Tom Sample').getByRole('button', { name: 'Award' }).click();

  await expect
    .poll(() => readDocument(`proposals/${proposal.id}/costs/bid-${assignee.userId}`))
    .toMatchObject({ amount: '4200.00', label: 'Tom Sample' });
  const prices = await readDocument(`proposals/${proposal.id}/prices/proposal`);
  expect(prices.lumpSum).toBe('25000.00');
});

test('team: a take-off is submitted by line and applied in one tap', async ({ page, openPage }) => {
  const { owner, assignee, proposal } = await arrangeAssignedJob({
    purpose: 'takeoff',
    isAccepted: true,
  });
  const ownerPage = await openPage(owner, `/proposals/${proposal.id}/bids`);
  await signIn(page, assignee, `/proposals/${proposal.id}/assigned`);
  await page.getByRole('button', { name: 'Submit take-off' }).click();
  await page.getByLabel('Quantity of Kitchen cabinets').fill('32 1/2');
  await pressButton(page, 'Submit');

  await ownerPage.getByRole('button', { name: 'Apply 1 quantity' }).click();

  await expect
    .poll(() => readDocument(`proposals/${proposal.id}/lines/${proposal.lineIds[1]}`))
    .toMatchObject({ text: 'Kitchen cabinets – semi-custom, painted finish, 32.5 LF' });
});
