// The Library's products: editing, syncing, importing, exporting and sharing.

import { readFile } from 'node:fs/promises';

import { arrangeUser } from '../support/arrange.js';
import { expect, test } from '../support/fixtures.js';
import { SAMPLE_PRODUCT } from '../support/libraryItems.js';
import {
  arrangeLibraryItems,
  chooseOption,
  fillFields,
  getRow,
  openLibrary,
  readLibraryItems,
} from '../support/libraryPage.js';
import { pressButton } from '../support/locators.js';
import { pickFiles } from '../support/pickFiles.js';
import { getScope, openBuilder } from '../support/scopeBuilder.js';
import { signIn } from '../support/signIn.js';
import { arrangeTeam } from '../support/teamScenarios.js';
import { createWorkbook } from '../support/workbooks.js';

const getFaucetRow = (page) => getRow(page, /^Bar faucet/);

async function runProductAction(page, name) {
  await pressButton(page, 'Product actions');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function pickPriceList(page, name, contents) {
  await runProductAction(page, 'Import a price list');
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) };
  await pickFiles(page, 'Choose a file', [file]);
}

test('library: a product edited offline shows at once and syncs later', async ({
  page,
  context,
}) => {
  const otherProduct = { ...SAMPLE_PRODUCT, name: 'Sink', sku: '' };
  const user = await openLibrary(page, 'products', [
    { ...SAMPLE_PRODUCT, updatedAt: 1 },
    otherProduct,
  ]);
  await getFaucetRow(page).click();
  await context.setOffline(true);

  await fillFields(page, { 'Price (optional)': '1,140.5' });
  await pressButton(page, 'Save');

  await expect(getFaucetRow(page)).toContainText('$1,140.50 / EA');
  await context.setOffline(false);
  await expect
    .poll(() => readLibraryItems(user, 'products'))
    .toContainEqual(expect.objectContaining({ ...SAMPLE_PRODUCT, unitPrice: '1140.50' }));
});

test('library: a deletion and its Undo reach the user’s other device', async ({
  page,
  openPage,
}) => {
  const user = await openLibrary(page, 'products', [SAMPLE_PRODUCT]);
  const otherPage = await openPage(user, '/library');
  await expect(getFaucetRow(otherPage)).toBeVisible();

  await getFaucetRow(page).click();
  await pressButton(page, 'Delete product');
  await expect(getFaucetRow(otherPage)).toBeHidden();
  await pressButton(page, 'Undo');

  await expect(getFaucetRow(otherPage)).toBeVisible();
});

test('library: a workbook is previewed and merged with a corrected column', async ({ page }) => {
  await openLibrary(page, 'products', [SAMPLE_PRODUCT]);
  const rows = [
    ['Description', 'Item #', 'Price', 'Tier 2'],
    ['Bar faucet', 'BF-1', 129, 119.5],
    ['Bar sink', 'BS-1', 240, 210],
    ['Strainer', 'S-1', 12, 'about 10'],
  ];
  await pickPriceList(page, 'prices.xlsx', createWorkbook({ Prices: rows }));

  await chooseOption(page, 'Price column', 'Tier 2');
  const previewTabs = page.getByRole('tablist', { name: 'Preview' }).getByRole('tab');
  await expect(previewTabs).toHaveText(['1 new', '1 changed', '1 left out']);
  await pressButton(page, 'Import 2 products');

  await expect(getRow(page, /^Bar /)).toContainText(['$119.50 / EA', '$210.00']);
});

test('library: an interrupted import is finished by running it again', async ({ page }) => {
  const rowCount = 520;
  const user = await openLibrary(page, 'products');
  const rows = Array.from({ length: rowCount }, (_, index) => `Pipe ${index},P-${index}`);
  await pickPriceList(page, 'pipes.csv', ['Name,SKU', ...rows].join('\n'));
  let commitCount = 0;
  await page.route(/documents:commit/, (route) => {
    commitCount += 1;
    return commitCount === 2 ? route.abort() : route.continue();
  });

  await pressButton(page, `Import ${rowCount} products`);
  await pressButton(page, 'Import 20 products');

  await expect(page.getByRole('heading', { name: `${rowCount} products` })).toBeVisible();
  expect(await readLibraryItems(user, 'products')).toHaveLength(rowCount);
});

test('library: an export holds the products that the search shows', async ({ page }) => {
  await openLibrary(page, 'products', [
    SAMPLE_PRODUCT,
    { ...SAMPLE_PRODUCT, name: 'Door', sku: '00123' },
  ]);
  await page.getByRole('searchbox').fill('0012');
  const download = page.waitForEvent('download');

  await runProductAction(page, 'Export 1 product');

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.trim().split('\r\n').slice(1)).toEqual([`"Door","'00123","EA","129.00"`]);
});

test('library: a teammate sees a product only while it is shared', async ({ page, openPage }) => {
  const { owner, member } = await arrangeTeam();
  await arrangeLibraryItems(owner, 'products', [SAMPLE_PRODUCT]);
  await signIn(page, owner, '/library');
  const memberPage = await openPage(member, '/library');
  await expect(memberPage.getByText('No products yet')).toBeVisible();

  await runProductAction(page, 'Share 1 product');
  await expect(getFaucetRow(memberPage)).toContainText('From your team');
  await runProductAction(page, 'Stop sharing 1 product');

  await expect(memberPage.getByText('No products yet')).toBeVisible();
});

test('library: a product created from a scope line is used there and kept', async ({ page }) => {
  const user = await arrangeUser();
  await openBuilder(page, { user });
  await pressButton(page, /^Kitchen cabinets/);
  await pressButton(page, 'Choose a product');

  await page.getByRole('searchbox', { name: 'Search products' }).fill('Shaker White');
  await pressButton(page, 'New product');
  await pressButton(page, 'Save and use');
  await pressButton(page, 'Done');

  await expect(getScope(page)).toContainText('Shaker White');
  await expect
    .poll(() => readLibraryItems(user, 'products'))
    .toMatchObject([{ name: 'Shaker White' }]);
});
