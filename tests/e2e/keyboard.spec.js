// Using the app with a keyboard and a screen reader: activation keys, focus and announcements.

import { arrangeOpportunity, arrangeProposal, arrangeUser } from '../support/arrange.js';
import { expect, test } from '../support/fixtures.js';
import { waitForMail } from '../support/inbox.js';
import { getButton, getField, getHeading, pressButton } from '../support/locators.js';
import { signIn } from '../support/signIn.js';

const MAX_TAB_COUNT = 40;

/** Presses Tab until `locator` has the focus. */
async function focusControlByTab(locator) {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await locator.evaluate((element) => element.matches(':focus'))) return;
    await locator.page().keyboard.press('Tab');
  }
  throw new Error(`${locator} was not focused after ${MAX_TAB_COUNT} presses of Tab.`);
}

async function pressKeyOnControl(locator, key) {
  await focusControlByTab(locator);
  await locator.page().keyboard.press(key);
}

async function typeTextInControl(locator, text) {
  await focusControlByTab(locator);
  await locator.page().keyboard.insertText(text);
}

// Runs in the page.
function interceptMailLinks() {
  window.navigation.addEventListener('navigate', (event) => {
    if (!event.destination.url.startsWith('mailto:')) return;
    event.preventDefault();
    window.recordUrl(event.destination.url);
  });
}

async function openProposal(page, screenPath, options) {
  const user = await arrangeUser();
  const proposal = await arrangeProposal(user, options);
  await signIn(page, user, `/proposals/${proposal.id}/${screenPath}`);
}

test('a11y: a proposal is created and sent by keyboard alone', async ({ page }) => {
  const user = await arrangeUser();
  const clientEmail = `client-of-${user.email}`;
  await signIn(page, user);

  await pressKeyOnControl(getButton(page, 'Create your first opportunity'), 'Enter');
  await typeTextInControl(getField(page, 'Client name'), 'Robin Sample');
  await typeTextInControl(getField(page, 'Client e-mail'), clientEmail);
  await pressKeyOnControl(page.getByRole('checkbox', { name: 'Doors' }), 'Space');
  await pressKeyOnControl(getButton(page, 'Save and start proposal'), 'Enter');
  await pressKeyOnControl(getButton(page, 'Pricing'), 'Space');
  await typeTextInControl(getField(page, 'Lump sum'), '4850');
  await pressKeyOnControl(getButton(page, 'Preview'), 'Enter');
  await pressKeyOnControl(getButton(page, 'Send'), 'Enter');

  expect((await waitForMail(clientEmail)).attachments).toHaveLength(1);
});

test('a11y: a dialog holds the focus, and returns it when it closes', async ({ page }) => {
  const user = await arrangeUser();
  await signIn(page, user, '/settings');
  const profileRow = page.getByRole('button', { name: user.name });

  await profileRow.press('Enter');
  await expect(getField(page, 'Your name')).toBeFocused();
  await getButton(page, 'Save').press('Tab');
  await expect(getButton(page, 'Close')).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(profileRow).toBeFocused();
});

test('a11y: the focus moves to a new screen, and back to where it left the last', async ({
  page,
}) => {
  await signIn(page, await arrangeUser());

  await getButton(page, 'New opportunity').press('Enter');
  await expect(getHeading(page, 'New opportunity')).toBeFocused();
  await expect(page.getByText('Assigned to me')).toBeHidden();
  await getButton(page, 'Back').press('Enter');

  await expect(getButton(page, 'New opportunity')).toBeFocused();
});

test('a11y: choosing from a dropdown returns the focus to it', async ({ page }) => {
  await page.goto('/sign-up');

  await page.getByRole('button', { name: 'Your role' }).press('Space');
  await pressKeyOnControl(page.getByRole('radio', { name: 'Estimator' }), 'Space');

  await expect(getButton(page, 'Your role: Estimator')).toBeFocused();
});

test('a11y: Enter opens a contact link', async ({ page }) => {
  const user = await arrangeUser();
  const { id, clientEmail } = await arrangeOpportunity(user);
  const openedUrls = [];
  await page.exposeFunction('recordUrl', (url) => openedUrls.push(url));
  await signIn(page, user, `/opportunities/${id}`);
  await page.evaluate(interceptMailLinks);

  await page.getByRole('link', { name: clientEmail }).press('Enter');

  await expect.poll(() => openedUrls.map(decodeURIComponent)).toEqual([`mailto:${clientEmail}`]);
});

test('a11y: the pricing method exposes its selected segment', async ({ page }) => {
  await openProposal(page, 'pricing');

  await getButton(page, 'Ballpark').press('Space');

  await expect(page.getByRole('button', { pressed: true })).toHaveText('Ballpark');
});

test('a11y: a notice appears inside a live region that was already there', async ({ page }) => {
  await signIn(page, await arrangeUser(), '/settings/company');
  const liveRegion = page.locator('[aria-live="polite"]');
  await expect(liveRegion).toBeEmpty();

  await pressButton(page, 'Save');

  await expect(liveRegion).toHaveText('Company profile saved.');
});

test('a11y: a blocked send brings the first blank price into view', async ({ page }) => {
  const sections = Array.from({ length: 40 }, (_, index) => ({
    name: `Trade ${index}`,
    price: index < 35 ? '100.00' : null,
    lines: [{ freeText: 'Work as drawn' }],
  }));
  await openProposal(page, 'pricing', { pricingMethod: 'per_section', sections });
  await pressButton(page, 'Preview');

  await pressButton(page, 'Send');

  await expect(getField(page, 'Price of Trade 35')).toBeFocused();
  await expect(getField(page, 'Price of Trade 35')).toBeInViewport();
});

test('forms: closing the page with typed text asks first', async ({ page }) => {
  await signIn(page, await arrangeUser(), '/opportunities/new');
  await getField(page, 'Client name').pressSequentially('Robin');
  const dialogPromise = page.waitForEvent('dialog');

  await page.close({ runBeforeUnload: true });
  await (await dialogPromise).dismiss();

  await expect(getField(page, 'Client name')).toHaveValue('Robin');
});
