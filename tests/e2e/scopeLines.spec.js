// Adding and editing lines in the scope builder, and the clauses that they trigger.

import { randomUUID } from 'node:crypto';

import { arrangeUser, writeDocuments } from '../support/arrange.js';
import { expect, test } from '../support/fixtures.js';
import { openTab, pressButton } from '../support/locators.js';
import { getScope, openBuilder, readStoredValues } from '../support/scopeBuilder.js';
import { startTapCounter } from '../support/tapCounter.js';

const BACKSPLASH = 'Tile and Stone – backsplash';
const EXCLUSION = 'Tile sealing not included';

const chooseOption = (page, name) => page.getByRole('radio', { name }).click();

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

test('scope: the dropdowns advance by themselves and add several lines', async ({ page }) => {
  const proposal = await openBuilder(page, { sections: [] });

  await pressButton(page, 'Add line');
  await openTab(page, 'By trade');
  await chooseOption(page, 'Flooring');
  await chooseOption(page, 'Luxury vinyl plank');
  await chooseOption(page, 'glue-down');
  await page.getByLabel('Quantity').fill('1,200');
  await pressButton(page, 'Add another');
  await chooseOption(page, 'Solid hardwood flooring');
  await chooseOption(page, 'wide plank');

  await expect
    .poll(() => readStoredValues(proposal.id, 'lines', 'text'))
    .toEqual(['Luxury vinyl plank – glue-down, 1,200 SF', 'Solid hardwood flooring – wide plank']);
});

test('scope: a search becomes a custom line, exactly as typed', async ({ page }) => {
  const text = '36" vanity & top <owner supplies>';
  const proposal = await openBuilder(page, { sections: [] });

  await pressButton(page, 'Add line');
  await page.getByRole('searchbox').fill(text);
  await pressButton(page, /as a custom line/);
  await pressButton(page, 'Add custom line');

  await expect.poll(() => readStoredValues(proposal.id, 'lines', 'text')).toEqual([text]);
});

test('scope: the blank search box offers the most recent line first', async ({ page }) => {
  await openBuilder(page);
  await addBacksplash(page);

  await pressButton(page, 'Add line');

  await expect(page.getByRole('heading', { name: 'Recent' })).toBeVisible();
  await expect(page.getByRole('checkbox').first()).toContainText(BACKSPLASH);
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

test('scope: room measurements fill in measured lines and leave a typed quantity', async ({
  page,
}) => {
  const lines = [
    { itemLabel: 'Floor tile', unit: 'SF', measure: 'floor', hasWaste: true },
    { itemLabel: 'Paint walls', unit: 'SF', measure: 'walls' },
    { itemLabel: 'Baseboard', unit: 'LF', measure: 'perimeter', quantity: '20' },
  ];
  const proposal = await openBuilder(page, { sections: [{ name: 'Finishes', lines }] });

  await pressButton(page, 'Measure Kitchen');
  await page.getByLabel('Length').fill('12’6”');
  await page.getByLabel('Width').fill('8');
  await page.getByLabel('Height').fill('96 in');
  await pressButton(page, 'Add window');

  await expect
    .poll(() => readStoredValues(proposal.id, 'lines', 'text'))
    .toEqual(['Baseboard, 20 LF', 'Floor tile, 110 SF', 'Paint walls, 316 SF']);
});

test('scope: a double tap on a search result adds its line once', async ({ page }) => {
  await openBuilder(page, { sections: [] });
  await pressButton(page, 'Add line');
  await page.getByRole('searchbox').fill('backsplash');

  await page.getByRole('checkbox').getByText(BACKSPLASH, { exact: true }).dblclick();
  await pressButton(page, 'Done');

  await expect(getScope(page).getByRole('button', { name: BACKSPLASH })).toHaveCount(1);
});
