// The Library's presets, trade modules, keyword rules, standard info and custom pages.

import { expect, test } from '../support/fixtures.js';
import {
  arrangeLibraryItems,
  chooseOption,
  fillFields,
  getRow,
  openLibrary,
  readLibraryItems,
} from '../support/libraryPage.js';
import { getButton, openTab, pressButton } from '../support/locators.js';
import { pickFiles } from '../support/pickFiles.js';
import { createTextPdf } from '../support/printSamples.js';
import { signIn } from '../support/signIn.js';
import { arrangeTeam } from '../support/teamScenarios.js';

const SAUNA_RULE = { keyword: 'sauna', kind: 'note', text: 'Heater by owner' };

const getTesterResult = (page, text) => page.getByRole('status').filter({ hasText: text });

function pickPdf(page, buffer) {
  return pickFiles(page, 'Files', [{ name: 'reviews.pdf', mimeType: 'application/pdf', buffer }]);
}

test('library: a changed copy of a built-in rule replaces it', async ({ page }) => {
  await openLibrary(page, 'keywordRules');

  await getRow(page, /Tile sealing not included/).click();
  await pressButton(page, 'Copy and change');
  await fillFields(page, { Text: 'Tile sealing is priced on request' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'New rule' })).toBeHidden();
  await fillFields(page, { 'Try a sentence': 'Tiled niche' });

  await expect(getTesterResult(page, 'Tile sealing')).toContainText('priced on request');
});

test('library: a switched-off built-in rule adds nothing', async ({ page }) => {
  await openLibrary(page, 'keywordRules');
  await fillFields(page, { 'Try a sentence': 'Tiled niche' });
  await expect(getTesterResult(page, 'Tile sealing')).toBeVisible();

  await page.getByRole('switch', { name: 'Use tile, tiles, tiled', exact: true }).click();

  await expect(getTesterResult(page, 'Tile sealing')).toBeHidden();
});

test('library: a teammate’s rule is read-only and not in force', async ({ page }) => {
  const { owner, member } = await arrangeTeam();
  await arrangeLibraryItems(member, 'keywordRules', [SAUNA_RULE]);
  await signIn(page, owner, '/library?tab=keywordRules');

  await getRow(page, /^sauna/).click();

  await expect(page.getByText('It isn’t added to your proposals.')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeHidden();
});

test('library: a new trade module supplies the lines of a new preset', async ({ page }) => {
  const user = await openLibrary(page, 'tradeModules');
  await pressButton(page, 'New trade module');
  await fillFields(page, { Name: 'Saunas' });
  await pressButton(page, 'Add item');
  await fillFields(page, { Item: 'Bench', 'Option 1': 'cedar' });
  await chooseOption(page, 'Unit 1', 'LF');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await openTab(page, 'Presets');
  await pressButton(page, 'New preset');
  await fillFields(page, { Name: 'Home sauna' });
  await chooseOption(page, 'Project type', 'Basement');
  await pressButton(page, 'Add line');
  await chooseOption(page, 'Trade', 'Saunas');
  await page.getByRole('radio', { name: 'Bench' }).click();
  await fillFields(page, { 'Quantity (optional)': '6' });
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  const line = { itemLabel: 'Bench', optionLabel: 'cedar', quantity: '6', unit: 'LF' };
  await expect
    .poll(() => readLibraryItems(user, 'presets'))
    .toMatchObject([{ name: 'Home sauna', sections: [{ name: 'Saunas', lines: [line] }] }]);
});

test('library: starter standard info is stored once it is turned on', async ({ page }) => {
  const user = await openLibrary(page, 'standardInfo');
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(4);

  await page.getByRole('switch', { name: 'Include Warranty' }).click();

  await expect
    .poll(() => readLibraryItems(user, 'standardInfo'))
    .toMatchObject([{ title: 'Warranty', enabled: true }]);
});

test('library: a custom page refuses a truncated or locked PDF, and uploads an intact one', async ({
  page,
}) => {
  const user = await openLibrary(page, 'customPages');
  const pdf = await createTextPdf(['Five stars']);
  await pressButton(page, 'New page');
  await fillFields(page, { Title: 'Reviews' });

  await pickPdf(page, pdf.subarray(0, -100));
  await expect(page.getByText('This PDF is damaged or incomplete.')).toBeVisible();
  await pickPdf(page, await createTextPdf(['Five stars'], { userPassword: 'secret' }));
  await expect(page.getByText('This PDF is locked with a password.')).toBeVisible();
  await pickPdf(page, pdf);
  await expect(page.getByRole('button', { name: 'View reviews.pdf' })).toBeVisible();
  await pressButton(page, 'Save');

  await expect
    .poll(() => readLibraryItems(user, 'customPages'))
    .toMatchObject([{ file: { sizeBytes: pdf.length, storageKey: expect.any(String) } }]);
});
