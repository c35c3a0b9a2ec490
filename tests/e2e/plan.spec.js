// The plan's status, and buying, restoring and renewing Pro.

import { readDocument } from '../../functions/shared/documents.js';
import { arrangeUser, writeDocuments } from '../support/arrange.js';
import { expect, test } from '../support/fixtures.js';
import { setStoreAccount } from '../support/localServices.js';
import { getField, pressButton } from '../support/locators.js';
import { signIn } from '../support/signIn.js';
import { arrangeAssignedJob, readAssignment } from '../support/teamScenarios.js';

const LAPSED_PRO = { plan: 'pro', company: { planExpiresAt: Date.UTC(2024, 2, 14, 12) } };

async function openPlan(page, { storeAccount = {}, ...userOptions } = {}) {
  const user = await arrangeUser(userOptions);
  await setStoreAccount(user.userId, storeAccount);
  await signIn(page, user, '/settings/plan');
  return user;
}

async function readPlan(user) {
  return (await readDocument(`companies/${user.companyId}`)).plan;
}

test('plan: a purchase puts the company on Pro', async ({ page }) => {
  const user = await openPlan(page);

  await page.getByRole('button', { name: 'Upgrade to Pro' }).click();

  await expect(page.getByRole('heading', { name: 'Pro plan' })).toBeVisible();
  expect(await readPlan(user)).toBe('pro');
});

for (const purchaseOutcome of ['failure', 'cancellation']) {
  test(`plan: a purchase that ends in ${purchaseOutcome} changes nothing`, async ({
    page,
    allowConsoleError,
  }) => {
    allowConsoleError(/\/purchases/);
    const user = await openPlan(page, { storeAccount: { purchaseOutcome } });

    await page.getByRole('button', { name: 'Upgrade to Pro' }).click();

    await expect(page.getByText('Your plan hasn’t changed.')).toBeVisible();
    expect(await readPlan(user)).toBe('free');
  });
}

test('plan: Restore purchases brings back the store account’s subscription', async ({ page }) => {
  await openPlan(page, { storeAccount: { plan: 'pro' } });

  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByRole('heading', { name: 'Pro plan' })).toBeVisible();
});

test('plan: a lapsed plan is renewed from the store without a tap', async ({ page }) => {
  await openPlan(page, { ...LAPSED_PRO, storeAccount: { plan: 'pro' } });

  await expect(page.getByRole('heading', { name: 'Pro plan' })).toBeVisible();
});

test('plan: Retry on an assignment refused after a downgrade offers the upgrade, then assigns', async ({
  page,
  allowConsoleError,
}) => {
  allowConsoleError(/api-updateAssignment/);
  const [{ owner, proposal }, invitee] = await Promise.all([arrangeAssignedJob(), arrangeUser()]);
  await signIn(page, owner, `/proposals/${proposal.id}/bids`);
  await pressButton(page, 'Assign');
  await getField(page, 'Member e-mail').fill(invitee.email);
  await writeDocuments({ [`companies/${owner.companyId}`]: { plan: 'free' } });
  await pressButton(page, 'Send invitation');

  await pressButton(page, 'Retry');
  await pressButton(page, 'Upgrade to Pro');

  await expect.poll(() => readAssignment(proposal, invitee)).toMatchObject({ status: 'invited' });
});
