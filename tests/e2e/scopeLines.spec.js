// Adding and editing lines in the scope builder, and the clauses that they trigger.

import { randomUUID } from 'node:crypto';

import { arrangeUser, writeDocuments } from '../support/arrange.js';
import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/locators.js';
import { getScope, openBuilder, readStoredValues } from '../support/scopeBuilder.js';
import { startTapCounter } from '../support/tapCounter.js';

const BACKSPLASH = 'Tile and Stone – backsplash';
const EXCLUSION = 'Tile sealing not included';

async function addBacksplash(page) {
  await pressButton(page, 'Add line');
  await page.getByRole('searchbox').fill('backsplash');
  await page.getByRole('checkbox').getByText(BACKSPLASH, { exact: true }).click();
  await pressButton(page, 'Done');
}

test('acceptance 3: a tile line adds its exclusion, and deleting the line removes it', async ({
  page,
}) => {
  await openBuilder(page, { sections: [] });

  await addBacksplash(page);
  await expect(getScope(page)).toContainText(`Auto exclusionfrom “tile”${EXCLUSION}`);

  await pressButton(page, BACKSPLASH);
  await pressButton(page, 'Delete line');
  await expect(page.getByText('No lines yet')).toBeVisible();
  await expect(page.getByText(EXCLUSION)).toBeHidden();
});

test('taps: a catalog line takes at most 3 taps', async ({ page }) => {
  await openBuilder(page);
  const getTapCount = await startTapCounter(page);

  await pressButton(page, 'Add line');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('can lights');
  await page.getByRole('checkbox', { name: 'Recessed lights – 4-inch LED' }).click();
  await pressButton(page, 'Done');

  await expect(getScope(page).getByText('Recessed lights – 4-inch LED')).toBeVisible();
  expect(await getTapCount()).toBe(3);
});

test('scope: a removed exclusion stays removed after a reload, until it is restored', async ({
  page,
}) => {
  const proposal = await openBuilder(page, { sections: [] });
  await addBacksplash(page);

  await pressButton(page, `Remove exclusion: ${EXCLUSION}`);
  await expect.poll(() => readStoredValues(proposal.id, 'clauses', 'removed')).toContain(true);
  await page.reload();
  await addBacksplash(page);
  await expect(page.getByText(EXCLUSION)).toBeHidden();

  await pressButton(page, `Restore exclusion: ${EXCLUSION}`);
  await expect(page.getByText(EXCLUSION)).toBeVisible();
});

test("scope: a product's name goes on the line and its price into the private costs", async ({
  page,
}) => {
  const user = await arrangeUser();
  const product = { name: 'Shaker White', sku: '', unit: 'LF', unitPrice: '210.00' };
  const ownership = { ownerId: user.userId, companyId: user.companyId, updatedAt: Date.now() };
  await writeDocuments({ [`products/${randomUUID()}`]: { ...product, ...ownership } });
  const proposal = await openBuilder(page, { user });

  await pressButton(page, /^Kitchen cabinets/);
  await pressButton(page, 'Choose a product');
  await pressButton(page, /Shaker White/);
  await pressButton(page, 'Done');

  await expect(getScope(page)).toContainText('painted finish, 30 LF, Shaker White');
  await expect.poll(() => readStoredValues(proposal.id, 'costs', 'unitPrice')).toEqual(['210.00']);
});

test('scope: a double tap on a search result adds its line once', async ({ page }) => {
  await openBuilder(page, { sections: [] });
  await pressButton(page, 'Add line');
  await page.getByRole('searchbox').fill('backsplash');

  await page.getByRole('checkbox').getByText(BACKSPLASH, { exact: true }).dblclick();
  await pressButton(page, 'Done');

  await expect(getScope(page).getByRole('button', { name: BACKSPLASH })).toHaveCount(1);
});
