// Faults that must lose no work and show nobody else's: network, token, storage, tabs, clock, user.

import { readCollection, readDocument } from '../../functions/shared/documents.js';
import { leaveTeam } from '../../functions/team/members.js';
import { FREE_SENDS_PER_MONTH } from '../../lib/limits.js';
import { arrangeProposal, arrangeSentVersion, arrangeUser } from '../support/arrange.js';
import { readSendCount, readVersion } from '../support/closingScenarios.js';
import { expect, test } from '../support/fixtures.js';
import { listMails, waitForMail } from '../support/inbox.js';
import { getButton, getField, getHeading, openTab, pressButton } from '../support/locators.js';
import { blockBackend, hangBackend } from '../support/networkFaults.js';
import { addCustomLine, getScope, openBuilder, readStoredValues } from '../support/scopeBuilder.js';
import { signIn, submitSignIn } from '../support/signIn.js';
import {
  getSyncIndicator,
  openSyncScreen,
  waitUntilStored,
  waitUntilSynced,
} from '../support/syncStatus.js';
import { arrangeTeam } from '../support/teamScenarios.js';

const PIANO_LINE = 'Move the piano';
const GATE_LINE = 'Rehang the gate';
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const EXPIRED_TOKEN_RESPONSE = {
  status: 401,
  json: { error: { status: 'UNAUTHENTICATED', message: 'The ID token has expired.' } },
};

const readLineTexts = ({ id }) => readStoredValues(id, 'lines', 'text');
const readLumpSum = async ({ id }) =>
  (await readDocument(`proposals/${id}/prices/proposal`)).lumpSum;

async function openPricing(page) {
  const user = await arrangeUser();
  const proposal = await arrangeProposal(user);
  const recipient = proposal.opportunity.clientEmail;
  await signIn(page, user, `/proposals/${proposal.id}/scope`);
  await pressButton(page, 'Pricing');
  await waitUntilStored(page, recipient);
  return { user, proposal, recipient };
}

async function sendAtPrice(page, price) {
  await getField(page, 'Lump sum').fill(price);
  await pressButton(page, 'Preview');
  await pressButton(page, 'Send');
}

/** Restarts the app under `startFault`, then changes the price to 31,000 and queues a send. */
async function queueSend(page, startFault = blockBackend) {
  const job = await openPricing(page);
  const reconnect = await startFault(page.context());
  await page.reload();
  await sendAtPrice(page, '31000');
  await expect(getButton(page, 'Cancel send')).toBeEnabled();
  return { ...job, reconnect };
}

// Runs in the page. Returns the function that restores storage.
function rejectStorageWrites() {
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = () => {
    throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
  };
  return () => {
    Storage.prototype.setItem = setItem;
  };
}

test('offline: on a network that hangs, work shows as waiting and goes out once later', async ({
  page,
}) => {
  const { proposal, recipient, reconnect } = await queueSend(page, hangBackend);
  await getSyncIndicator(page, 'waiting for connection').click();

  await reconnect();

  await waitUntilSynced(page);
  expect((await readVersion(proposal)).grandTotal).toBe('31000.00');
  expect(await listMails(recipient)).toHaveLength(1);
});

test('offline: an expired token is renewed, and the edit and the send go through', async ({
  page,
  allowConsoleError,
}) => {
  allowConsoleError(/status of 401/);
  const authorizedRequest = page.waitForRequest((request) => 'authorization' in request.headers());
  const { proposal, recipient } = await openPricing(page);
  const expiredToken = (await authorizedRequest).headers().authorization;
  await page.route(/documents:|\/api-/, (route) =>
    route.request().headers().authorization === expiredToken
      ? route.fulfill(EXPIRED_TOKEN_RESPONSE)
      : route.fallback(),
  );
  const rejection = page.waitForResponse((response) => response.status() === 401);

  await sendAtPrice(page, '31000');

  await rejection;
  await waitForMail(recipient);
  expect(await readLumpSum(proposal)).toBe('31000.00');
});

test('offline: full storage shows a lasting banner, and the edit is stored once there is space', async ({
  page,
  context,
}) => {
  const proposal = await openBuilder(page, { sections: [] });
  await context.setOffline(true);
  const restoreStorage = await page.evaluateHandle(rejectStorageWrites);
  await addCustomLine(page, PIANO_LINE);
  await pressButton(page, 'Pricing');
  await expect(page.getByRole('alert')).toContainText('This device is full');

  await restoreStorage.evaluate((restore) => restore());
  await pressButton(page, 'Try again');

  await expect(page.getByRole('alert')).toBeHidden();
  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/pipeline');
  await expect.poll(() => readLineTexts(proposal)).toEqual([PIANO_LINE]);
});

test('offline: two tabs see each other’s edits, and neither loses any', async ({
  page,
  context,
}) => {
  const proposal = await openBuilder(page, { sections: [] });
  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await getScope(secondTab).waitFor();
  await context.setOffline(true);

  await addCustomLine(page, PIANO_LINE);
  await addCustomLine(secondTab, GATE_LINE);
  await secondTab.close();

  await expect(getScope(page).getByText(/piano|gate/)).toHaveText([PIANO_LINE, GATE_LINE]);
  await context.setOffline(false);
  await expect.poll(() => readLineTexts(proposal)).toEqual([PIANO_LINE, GATE_LINE]);
});

test('offline: a send that waits in two tabs is mailed once', async ({
  page,
  context,
  allowConsoleError,
}) => {
  // The tab that loses a race for a write or the send gets an HTTP error, and retries.
  allowConsoleError(/documents:commit|api-sendProposal/);
  const { user, recipient, reconnect } = await queueSend(page);
  await openSyncScreen(page);
  const secondTab = await context.newPage();
  await secondTab.goto('/sync');
  await expect(getButton(secondTab, 'Cancel send')).toBeVisible();

  // The browser's online event makes both tabs start the send at the same moment.
  await context.setOffline(true);
  await reconnect();
  await context.setOffline(false);

  await Promise.all([page, secondTab].map(waitUntilSynced));
  expect(await listMails(recipient)).toHaveLength(1);
  expect(await readSendCount(user)).toBe(1);
});

test('offline: an edit wins over an earlier one although its device’s clock is a year behind', async ({
  page,
  openPage,
}) => {
  const { user, proposal } = await openPricing(page);
  await getField(page, 'Lump sum').fill('31000');
  const skewedPage = await openPage(user, `/proposals/${proposal.id}/pricing`);
  await expect(getField(skewedPage, 'Lump sum')).toHaveValue(/^31,?000/);
  await skewedPage.clock.setSystemTime(Date.now() - YEAR_MS);
  await skewedPage.context().setOffline(true);

  await getField(skewedPage, 'Lump sum').fill('32000');
  await skewedPage.context().setOffline(false);

  await expect.poll(() => readLumpSum(proposal)).toBe('32000.00');
});

test('offline: unsynced work is hidden from the next user, and goes out when its author returns', async ({
  page,
}) => {
  const { user, proposal, recipient, reconnect } = await queueSend(page);
  await page.goto('/settings');
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText(/\d changes haven’t synced/);
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await expect(getHeading(page, 'Sign in')).toBeVisible();
  await reconnect();

  await submitSignIn(page, await arrangeUser());
  await expect(page.getByText('No opportunities yet')).toBeVisible();
  await openSyncScreen(page);
  await waitUntilSynced(page);
  expect(await readLumpSum(proposal)).toBe('25000.00');

  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await submitSignIn(page, user);
  await waitForMail(recipient);
  expect(await readLumpSum(proposal)).toBe('31000.00');
});

test('offline: a cancelled send is never mailed, and its edits still sync', async ({ page }) => {
  const { user, proposal, recipient, reconnect } = await queueSend(page);
  await openSyncScreen(page);

  await pressButton(page, 'Cancel send');
  await reconnect();

  await waitUntilSynced(page);
  expect(await readLumpSum(proposal)).toBe('31000.00');
  expect(await listMails(recipient)).toEqual([]);
  expect(await readSendCount(user)).toBe(0);
});

test('offline: a send refused later shows on every screen until it is dealt with', async ({
  page,
  allowConsoleError,
}) => {
  allowConsoleError(/api-sendProposal/);
  const { user, reconnect } = await queueSend(page);
  await pressButton(page, 'Back');
  for (let sendCount = 0; sendCount < FREE_SENDS_PER_MONTH; sendCount += 1) {
    await arrangeSentVersion(await arrangeProposal(user));
  }
  const banner = page.getByRole('alert').filter({ hasText: 'Not sent: Jordan Sample' });

  await reconnect();

  await expect(banner).toContainText(/free/i, { timeout: 60_000 });
  await page.goto('/library');
  await pressButton(banner, 'Review');
  await pressButton(page, 'Open');
  await expect(getButton(page, 'Send with Pro')).toBeVisible();
});

test('offline: a send whose reply is lost is not mailed again after a restart', async ({
  page,
}) => {
  const { user, recipient } = await openPricing(page);
  await page.route('**/api-sendProposal', (route) => route.fetch(), { times: 1 });
  await sendAtPrice(page, '31000');
  await waitForMail(recipient);
  await expect(getHeading(page, 'Sent')).toBeVisible();
  const repeatedSend = page.waitForResponse('**/api-sendProposal');

  await page.goto('/sync');

  await repeatedSend;
  await waitUntilSynced(page);
  expect(await listMails(recipient)).toHaveLength(1);
  expect(await readSendCount(user)).toBe(1);
});

test('offline: edits to a job that passed to the team can be saved as the user’s own copy', async ({
  page,
  context,
  allowConsoleError,
}) => {
  allowConsoleError(/status of 403/);
  const { member } = await arrangeTeam();
  const sections = [{ name: 'Extras', lines: [{ freeText: PIANO_LINE }] }];
  const proposal = await openBuilder(page, { user: member, sections });
  await waitUntilStored(page, proposal.opportunity.clientEmail);
  await context.setOffline(true);
  await addCustomLine(page, GATE_LINE);
  await leaveTeam({ companyId: member.companyId }, { caller: member });
  await context.setOffline(false);
  await expect(getHeading(page, 'This proposal isn’t available')).toBeVisible();

  await getSyncIndicator(page, 'needs attention').click();
  await pressButton(page, 'Save as my copy');

  await expect(page.getByText(proposal.opportunity.clientEmail)).toBeVisible();
  await pressButton(page, 'Back');
  await waitUntilSynced(page);
  const where = [['ownerId', '==', member.userId]];
  const [copy] = await readCollection({ path: 'proposals', where });
  expect(await readLineTexts(copy)).toEqual([PIANO_LINE, GATE_LINE]);
  expect(await readLineTexts(proposal)).toEqual([PIANO_LINE]);
});
