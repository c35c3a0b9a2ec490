// Whole groups and proposals in the scope builder: duplicating, undoing, presets and copies.

import { readCollection } from '../../functions/shared/documents.js';
import { arrangeOpportunity, arrangeUser } from '../support/arrange.js';
import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/locators.js';
import { getScope, openBuilder, readStoredValues } from '../support/scopeBuilder.js';

const ITEM_LABELS = ['Kitchen cabinets', 'Kitchen demolition'];

async function chooseAction(page, menuLabel, actionLabel) {
  await pressButton(page, menuLabel);
  await pressButton(page.getByRole('dialog'), actionLabel);
}

test('scope: a duplicated room can be renamed and moved to the top', async ({ page }) => {
  await openBuilder(page);

  await chooseAction(page, 'Kitchen room actions', 'Duplicate');
  await chooseAction(page, 'Kitchen 2 room actions', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Pantry');
  await page.keyboard.press('Enter');
  await chooseAction(page, 'Proposal actions', 'Reorder rooms');
  await pressButton(page, 'Move Pantry up');
  await pressButton(page, 'Done');

  await expect(getScope(page).getByRole('button', { name: '2 lines' })).toHaveText([
    /Pantry/,
    /Kitchen/,
  ]);
});

test('scope: Undo restores a group whose deletion has reached the server', async ({ page }) => {
  const proposal = await openBuilder(page);
  const readItemLabels = () => readStoredValues(proposal.id, 'lines', 'itemLabel');

  await chooseAction(page, 'Kitchen room actions', 'Delete room');
  await expect.poll(readItemLabels).toEqual([]);
  await pressButton(page, 'Undo');

  await expect.poll(readItemLabels).toEqual(ITEM_LABELS);
});

test('scope: a group saved as a preset can be added again, without its sizes', async ({ page }) => {
  const proposal = await openBuilder(page);

  await chooseAction(page, 'Kitchen room actions', 'Save as preset');
  await pressButton(page, 'Save preset');
  await chooseAction(page, 'Proposal actions', 'Add a room or preset');
  await pressButton(page, 'My Kitchen');

  await expect
    .poll(() => readStoredValues(proposal.id, 'lines', 'quantity'))
    .toEqual(['200', '30', null, null]);
  await expect
    .poll(() => readCollection({ path: 'presets', where: [['ownerId', '==', proposal.ownerId]] }))
    .toHaveLength(1);
});

test('scope: a proposal is copied to another opportunity with its lines and price', async ({
  page,
}) => {
  const user = await arrangeUser();
  await arrangeOpportunity(user, { clientName: 'Casey Sample' });
  const proposal = await openBuilder(page, { user });

  await chooseAction(page, 'Proposal actions', 'Copy to another opportunity');
  await pressButton(page.getByRole('dialog'), /Casey Sample/);

  await expect(page.getByText('Scope · Casey Sample')).toBeVisible();
  await expect(page).not.toHaveURL(new RegExp(proposal.id));
  const copyId = page.url().split('/').at(-2);
  await expect.poll(() => readStoredValues(copyId, 'lines', 'itemLabel')).toEqual(ITEM_LABELS);
  await expect.poll(() => readStoredValues(copyId, 'prices', 'lumpSum')).toEqual(['25000.00']);
});
