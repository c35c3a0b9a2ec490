// Joining a team, and the changes that admins and members make to it.

import { arrangeUser } from '../support/arrange.js';
import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/locators.js';
import { signIn } from '../support/signIn.js';
import { arrangeTeam } from '../support/teamScenarios.js';

test('team: an invitee accepts, and on leaving returns to their own company', async ({
  page,
  openPage,
}) => {
  const [owner, invitee] = await Promise.all([
    arrangeUser({ name: 'Dana Sample', plan: 'pro' }),
    arrangeUser({ name: 'Priya Sample', company: { name: 'Sample Take-Offs' } }),
  ]);
  const ownerPage = await openPage(owner, '/team');
  await signIn(page, invitee, '/team');
  await ownerPage.getByRole('button', { name: 'Invite a teammate' }).click();
  await ownerPage.getByLabel('E-mail').fill(invitee.email);
  await ownerPage.getByRole('button', { name: 'Send invitation' }).click();

  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(ownerPage.getByText('Priya Sample')).toBeVisible();

  await page.getByRole('button', { name: 'Leave team' }).click();
  await pressButton(page, 'Leave');
  await expect(page.getByText('Sample Take-Offs')).toBeVisible();
  await expect(page.getByText('It’s just you so far')).toBeVisible();
  await expect(ownerPage.getByText('Priya Sample')).toBeHidden();
});

test('team: a member’s open app follows being made admin and being removed', async ({
  page,
  openPage,
}) => {
  const { owner, member } = await arrangeTeam();
  const ownerPage = await openPage(owner, '/team');
  await signIn(page, member, '/team');
  await expect(page.getByText('Dana Sample')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Invite a teammate' })).toBeHidden();
  const actionsButton = ownerPage.getByRole('button', { name: 'Actions for Priya Sample' });

  await actionsButton.click();
  await ownerPage.getByRole('button', { name: 'Make admin' }).click();
  await expect(page.getByRole('button', { name: 'Invite a teammate' })).toBeVisible();

  await actionsButton.click();
  await ownerPage.getByRole('button', { name: 'Remove from team' }).click();
  await pressButton(ownerPage, 'Remove');
  await expect(page.getByText('Sample Take-Offs')).toBeVisible();
  await expect(page.getByText('Dana Sample')).toBeHidden();
});
