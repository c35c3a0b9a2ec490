// Message threads, their pushes and their unread badges.

import { buildMessages } from '../../dev/seed/messageBuilder.js';
import { readCollection } from '../../functions/shared/documents.js';
import { arrangeAssignment, arrangeUser, writeDocuments } from '../support/arrange.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, pressButton } from '../support/locators.js';
import { pickFiles } from '../support/pickFiles.js';
import { createTextPdf } from '../support/printSamples.js';
import { signIn } from '../support/signIn.js';
import { arrangeAssignedJob } from '../support/teamScenarios.js';

const getMessagesPath = (proposal) => `/proposals/${proposal.id}/messages`;
const getComposer = (page) => page.getByRole('textbox', { name: 'Message' });
const getThread = (page) => page.getByRole('log', { name: 'Messages' });

async function postMessage(page, text) {
  await getComposer(page).fill(text);
  await getComposer(page).press('Enter');
}

async function fetchMessageBodies(proposal) {
  const path = `proposals/${proposal.id}/messages`;
  const messages = await readCollection({ path, orderBy: ['createdAt', 'asc'] });
  return messages.map(({ body }) => body);
}

async function arrangeTeamAndBidder() {
  const job = await arrangeAssignedJob({ purpose: 'estimate', isAccepted: true });
  const bidder = await arrangeUser({ name: 'Rosa Sample' });
  await arrangeAssignment(job.owner, job.proposal, bidder, { purpose: 'bid', isAccepted: true });
  await writeDocuments(buildMessages(job.proposal, bidder, bidder.userId, ['I can do $4,200']));
  return job;
}

function downgradePlan({ companyId }) {
  return writeDocuments({ [`companies/${companyId}`]: { plan: 'free' } });
}

test('acceptance 12: a message is pushed to the other member and shows under its proposal', async ({
  page,
  openPage,
}) => {
  const { owner, assignee, proposal } = await arrangeAssignedJob({ purpose: 'estimate' });
  const assigneePage = await openPage(assignee, '/pipeline');
  await signIn(page, owner, getMessagesPath(proposal));

  await postMessage(page, 'Can you measure on Friday?');

  const notice = assigneePage.getByRole('status').filter({ hasText: 'Can you measure on Friday?' });
  await notice.getByRole('button', { name: 'Open' }).click();
  await expect(assigneePage).toHaveURL(`${getMessagesPath(proposal)}?thread=team`);
  await expect(getThread(assigneePage)).toContainText('Can you measure on Friday?');
});

test('team: a bidder sees neither a rival’s messages nor the team’s', async ({ page }) => {
  const { owner, proposal } = await arrangeTeamAndBidder();
  const rival = await arrangeUser();
  await arrangeAssignment(owner, proposal, rival, { purpose: 'bid' });
  await writeDocuments({
    ...buildMessages(proposal, owner, 'team', ['Our budget is tight']),
    ...buildMessages(proposal, owner, rival.userId, ['Bid by Monday, please']),
  });

  await signIn(page, rival, `${getMessagesPath(proposal)}?thread=team`);

  await expect(page.getByText(`Only you and ${owner.name} can read this.`)).toBeVisible();
  await expect(getThread(page)).toContainText('Bid by Monday, please');
  await expect(page.getByText(/budget|4,200|Rosa/)).toHaveCount(0);
});

test('team: an Assigned row shows an unread message until its thread is opened', async ({
  page,
}) => {
  const { owner, assignee, proposal } = await arrangeAssignedJob({ purpose: 'estimate' });
  await signIn(page, assignee, '/pipeline?tab=assigned');
  const row = page.getByRole('button', { name: /Jordan Sample/ });

  await writeDocuments(buildMessages(proposal, owner, 'team', ['Can you measure on Friday?']));
  await expect(row).toContainText('Unread message');

  await row.click();
  await pressButton(page, 'Messages, 1 new');
  await expect(getThread(page)).toContainText('Can you measure on Friday?');
  await page.goBack();
  await pressButton(page, 'Back');
  await expect(row).not.toContainText('Unread message');
});

test('team: a push notice does not cover the Pipeline’s tabs', async ({ page }) => {
  const { owner, assignee, proposal } = await arrangeAssignedJob({ purpose: 'estimate' });
  await signIn(page, assignee);
  const tabsBox = await page.getByRole('tablist', { name: 'Pipeline' }).boundingBox();

  await writeDocuments(buildMessages(proposal, owner, 'team', ['A long question. '.repeat(9)]));

  // Hovering waits for the end of the notice's animation.
  await getButton(page, 'Hide notice').hover();
  const noticeBox = await page
    .getByRole('status')
    .filter({ hasText: 'A long question.' })
    .boundingBox();
  expect(noticeBox.y + noticeBox.height).toBeLessThanOrEqual(tabsBox.y);
});

test('team: an attached PDF opens for the other member', async ({ page, openPage }) => {
  const { owner, assignee, proposal } = await arrangeAssignedJob();
  await signIn(page, assignee, getMessagesPath(proposal));
  const buffer = await createTextPdf(['Rough-in dimensions']);

  await page.getByRole('button', { name: 'Attach a file' }).click();
  await pickFiles(page, 'Files', [{ name: 'Spec.pdf', mimeType: 'application/pdf', buffer }]);
  await page.getByRole('button', { name: 'Send' }).click();

  const ownerPage = await openPage(owner, getMessagesPath(proposal));
  await ownerPage.getByRole('button', { name: 'Open Spec.pdf' }).click();
  await expect(ownerPage.getByRole('group', { name: 'Page 1 of 1' })).toHaveText(
    'Rough-in dimensions',
  );
});

test('team: a long thread opens with one page and loads older messages on scroll', async ({
  page,
}) => {
  const { owner, assignee, proposal } = await arrangeAssignedJob({ purpose: 'estimate' });
  const bodies = Array.from({ length: 60 }, (_, index) => `Note ${index + 1}`);
  await writeDocuments(buildMessages(proposal, assignee, 'team', bodies));
  await signIn(page, owner, getMessagesPath(proposal));
  await expect(page.getByText('Note 60')).toBeInViewport();
  await expect(page.getByText('Note 35')).toHaveCount(0);

  await getThread(page).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Note 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('team: messages written offline are labelled, then sent once and in order', async ({
  page,
  context,
}) => {
  const { owner, proposal } = await arrangeAssignedJob({ purpose: 'estimate' });
  await signIn(page, owner, getMessagesPath(proposal));
  await expect(page.getByText('No messages yet')).toBeVisible();
  const bodies = ['First', 'Second', 'Third'];

  await context.setOffline(true);
  for (const body of bodies) await postMessage(page, body);
  await expect(getThread(page).getByText('Waiting for connection')).toHaveCount(3);
  await context.setOffline(false);

  await expect(getThread(page).getByText(/Waiting|Sending/)).toHaveCount(0);
  expect(await fetchMessageBodies(proposal)).toEqual(bodies);
});

test('team: a message refused after a downgrade stays in the thread with its reason', async ({
  page,
  context,
  allowConsoleError,
}) => {
  allowConsoleError(/403/);
  const { owner, proposal } = await arrangeAssignedJob({ purpose: 'estimate' });
  await signIn(page, owner, getMessagesPath(proposal));
  await expect(page.getByText('No messages yet')).toBeVisible();

  await context.setOffline(true);
  await postMessage(page, 'Order the tile');
  await downgradePlan(owner);
  await context.setOffline(false);

  await expect(getThread(page)).toContainText(/Order the tile.*Not sent.*Pro plan has ended/);
});

test('team: the free plan keeps message history readable and offers the upsell', async ({
  page,
}) => {
  const { owner, proposal } = await arrangeTeamAndBidder();
  await writeDocuments(buildMessages(proposal, owner, 'team', ['Demo starts Monday']));
  await downgradePlan(owner);
  await signIn(page, owner, `${getMessagesPath(proposal)}?thread=team`);
  await expect(getThread(page)).toContainText('Demo starts Monday');
  await expect(getComposer(page)).toHaveCount(0);

  await page.getByRole('button', { name: 'Upgrade' }).click();

  await expect(page.getByRole('dialog')).toContainText('Pro');
});
