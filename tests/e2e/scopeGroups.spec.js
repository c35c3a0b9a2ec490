// Saving a whole group of the scope builder as a preset.

import { readCollection } from '../../functions/shared/documents.js';
import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/locators.js';
import { openBuilder, readStoredValues } from '../support/scopeBuilder.js';

async function chooseAction(page, menuLabel, actionLabel) {
  await pressButton(page, menuLabel);
  await pressButton(page.getByRole('dialog'), actionLabel);
}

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
