// Offers between a lead provider and a contractor, and the Pipeline's other team views.

import { arrangeOpportunity, arrangeProposal, arrangeUser } from '../support/arrange.js';
import { expect, test } from '../support/fixtures.js';
import { openTab, pressButton } from '../support/locators.js';
import { signIn } from '../support/signIn.js';
import { arrangeTeam } from '../support/teamScenarios.js';

const getCurrentStage = (page) => page.getByRole('status', { name: 'Current stage' });

/** Signs a lead provider in on `page` and offers a kitchen. Resolves to the contractor. */
async function offerKitchen(page) {
  const [provider, contractor] = await Promise.all([
    arrangeUser({ name: 'Lee Sample', roleTag: 'lead_provider' }),
    arrangeUser(),
  ]);
  await signIn(page, provider, '/opportunities/new');
  await page.getByLabel('Contractor’s e-mail').fill(contractor.email);
  await page.getByLabel('Client name').fill('Robin Sample');
  await page.getByLabel('Client e-mail').fill(`client-of-${provider.email}`);
  await page.getByRole('checkbox', { name: 'Kitchen' }).click();
  await pressButton(page, 'Send offer');
  await expect(getCurrentStage(page)).toHaveText('Offered');
  return contractor;
}

test('acceptance 9: the provider sees an accepted offer become new, then sent', async ({
  page,
  openPage,
}) => {
  const contractorPage = await openPage(await offerKitchen(page), '/pipeline');

  await pressButton(contractorPage, 'Accept');
  await expect(getCurrentStage(page)).toHaveText('New');

  await contractorPage.getByRole('button', { name: /Robin Sample.*New/ }).click();
  await pressButton(contractorPage, 'New proposal');
  await pressButton(contractorPage, 'Create proposal');
  await pressButton(contractorPage, 'Pricing');
  await contractorPage.getByRole('textbox', { name: 'Lump sum' }).fill('48500');
  await pressButton(contractorPage, 'Preview');
  await pressButton(contractorPage, 'Send');

  await expect(getCurrentStage(page)).toHaveText('Sent');
  const history = page.getByRole('group', { name: 'Stage history' });
  await expect(history).toHaveText(/Sent.+In progress.+New.+Offered/);
});

test('team: a declined offer can be made again to someone else', async ({ page, openPage }) => {
  const contractorPage = await openPage(await offerKitchen(page), '/pipeline');
  const { email } = await arrangeUser();
  await pressButton(contractorPage, 'Decline');
  await expect(contractorPage.getByText('Offer from Lee Sample')).toBeHidden();
  await expect(getCurrentStage(page)).toHaveText('Declined');

  await pressButton(page, 'Offer again');
  await page.getByRole('dialog').getByLabel('Contractor’s e-mail').fill(email);
  await pressButton(page, 'Send offer');

  await expect(page.getByText(`Waiting for an answer from ${email}.`)).toBeVisible();
});

test('team: a withdrawn offer leaves the contractor’s Pipeline', async ({ page, openPage }) => {
  const contractorPage = await openPage(await offerKitchen(page), '/pipeline');
  await expect(contractorPage.getByText('Offer from Lee Sample')).toBeVisible();

  await pressButton(page, 'Withdraw offer');

  await expect(contractorPage.getByText('Offer from Lee Sample')).toBeHidden();
});

test('team: an admin sees a teammate’s card, but not the client’s contact', async ({ page }) => {
  const { owner, member } = await arrangeTeam();
  const { clientEmail } = await arrangeOpportunity(member);
  await signIn(page, owner);

  await openTab(page, 'Company');
  await page.getByRole('button', { name: /Jordan Sample/ }).click();

  await expect(page.getByText(`Handled by ${member.name}`)).toBeVisible();
  await expect(page.getByText(clientEmail)).toBeHidden();
});

test('team: Messages asks which of several proposals', async ({ page }) => {
  const user = await arrangeUser({ plan: 'pro' });
  const { opportunity } = await arrangeProposal(user);
  const pantry = await arrangeProposal(user, { opportunity, title: 'Pantry' });
  await signIn(page, user, `/opportunities/${opportunity.id}`);
  await expect(page.getByText('Pantry')).toBeVisible();

  await pressButton(page, 'Messages');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Pantry/ })
    .click();

  await expect(page).toHaveURL(`/proposals/${pantry.id}/messages`);
});

test('team: Assign offers to create a proposal when there is none', async ({ page }) => {
  const user = await arrangeUser({ plan: 'pro' });
  await signIn(page, user, `/opportunities/${(await arrangeOpportunity(user)).id}`);

  await pressButton(page, 'Assign a member');
  await pressButton(page, 'Create a proposal');

  await expect(page.getByRole('dialog', { name: 'New proposal' })).toBeVisible();
});
