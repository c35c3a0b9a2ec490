// Exporting a user's data and deleting their account, from Settings.

import { readFile } from 'node:fs/promises';

import { buildUser } from '../../dev/seed/userBuilder.js';
import { getAdminAuth } from '../../functions/shared/admin.js';
import { readCollection, readDocument } from '../../functions/shared/documents.js';
import { arrangeProposal, writeDocuments } from '../support/arrange.js';
import { readStorageText } from '../support/browserData.js';
import { arrangeSentJob } from '../support/closingScenarios.js';
import { expect, test } from '../support/fixtures.js';
import { waitForMail } from '../support/inbox.js';
import { SAMPLE_PRODUCT } from '../support/libraryItems.js';
import { arrangeLibraryItems } from '../support/libraryPage.js';
import { getField, getHeading, openTab, pressButton } from '../support/locators.js';
import { signIn } from '../support/signIn.js';

async function signInWithoutPassword(page) {
  const { user, documents } = buildUser();
  await getAdminAuth().createUser({ uid: user.userId, email: user.email });
  await writeDocuments(documents);
  await page.goto('/');
  await getField(page, 'E-mail').fill(user.email);
  await pressButton(page, 'E-mail me a link');
  await page.goto((await waitForMail(user.email)).links[0]);
  return user;
}

test('account: Export my data downloads one JSON file', async ({ page }) => {
  const { user, proposal } = await arrangeSentJob();
  await arrangeLibraryItems(user, 'products', [SAMPLE_PRODUCT]);
  await signIn(page, user, '/settings');

  const download = page.waitForEvent('download');
  await pressButton(page, /^Export my data/);

  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    users: [{ email: user.email }],
    opportunities: [{ private: [{ clientEmail: proposal.opportunity.clientEmail }] }],
    proposals: [
      { createdAt: new Date(proposal.createdAt).toISOString(), versions: [{ version: 1 }] },
    ],
    products: [SAMPLE_PRODUCT],
  });
});

test('account: a link-only account is deleted from the server and the device', async ({ page }) => {
  const user = await signInWithoutPassword(page);
  const proposal = await arrangeProposal(user);
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete my account');

  await getField(page, 'Type your e-mail address to confirm').fill(user.email);
  await pressButton(page, 'Delete my account for good');

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(getHeading(page, 'Sign in')).toBeVisible();
  expect(await readDocument(`proposals/${proposal.id}`)).toBeNull();
  expect(await readCollection({ path: `users/${user.userId}/state` })).toEqual([]);
  expect(await readStorageText(page)).not.toContain(user.userId);
});
