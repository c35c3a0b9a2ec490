// An opportunity's photos, video and plans: adding, uploading, viewing and deleting them.

import { readCollection } from '../../functions/shared/documents.js';
import { MAX_FILE_BYTES } from '../../lib/limits.js';
import { arrangeOpportunity, arrangeProposal, arrangeUser } from '../support/arrange.js';
import { arrangeAttachment, arrangeFile } from '../support/arrangeFiles.js';
import { readStorageText } from '../support/browserData.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, pressButton } from '../support/locators.js';
import { pickFiles, writeTestFile } from '../support/pickFiles.js';
import { createRedPng, createTextPdf } from '../support/printSamples.js';
import { signIn } from '../support/signIn.js';

const MEDIA_URL_PATTERN = '**/media/*';
const PHOTO_WIDTH = 80;

const createPhoto = (name) => ({
  name,
  mimeType: 'image/png',
  buffer: createRedPng(PHOTO_WIDTH, 60),
});

function expectPhotoLoaded(scope) {
  return expect(scope.locator('img').first()).toHaveJSProperty('naturalWidth', PHOTO_WIDTH);
}

async function openOpportunity(page, uploads = []) {
  const user = await arrangeUser();
  const opportunity = await arrangeOpportunity(user);
  await Promise.all(uploads.map((upload) => arrangeAttachment(opportunity, upload)));
  const path = `opportunities/${opportunity.id}`;
  await signIn(page, user, `/${path}`);
  await expect(getButton(page, 'Files')).toBeVisible();
  return { user, path };
}

async function openPlan(page, buffer) {
  await openOpportunity(page, [{ name: 'Plan.pdf', mimeType: 'application/pdf', buffer }]);
  await pressButton(page, 'Plan: Plan.pdf');
}

// Runs in the page.
async function recordVideoBytes() {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d');
  const recorder = new MediaRecorder(canvas.captureStream());
  const chunks = [];
  recorder.ondataavailable = ({ data }) => chunks.push(data);
  recorder.start(50);
  while (chunks.length < 5) {
    context.fillRect(0, 0, canvas.width, canvas.height);
    await new Promise(requestAnimationFrame);
  }
  recorder.stop();
  await new Promise((resolve) => recorder.addEventListener('stop', resolve));
  return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
}

test('files: several files upload at once, and a second browser sees them', async ({
  page,
  openPage,
}) => {
  const { user, path } = await openOpportunity(page);

  await pickFiles(page, 'Photos', [createPhoto('Sink.png'), createPhoto('Range.png')]);

  const secondPage = await openPage(user, `/${path}`);
  await expectPhotoLoaded(getButton(secondPage, 'Photo: Sink.png'));
  await expectPhotoLoaded(getButton(secondPage, 'Photo: Range.png'));
});

test('files: oversized and damaged files are refused by name, and the rest are added', async ({
  page,
}) => {
  await openOpportunity(page);
  const files = [
    { name: 'Set.pdf', buffer: Buffer.alloc(MAX_FILE_BYTES + 1) },
    { name: 'Broken.jpg', buffer: Buffer.from('not a JPEG') },
    createPhoto('Sink.png'),
  ];

  await pickFiles(page, 'Files', await Promise.all(files.map(writeTestFile)));

  await expect(page.getByRole('alert')).toContainText(
    /“Set.pdf” is 25.1 MB. A file can be up to 25 MB.\s“Broken.jpg” can’t be opened/,
  );
  await expect(page.getByRole('button', { name: /^(Photo|Plan): / })).toHaveAccessibleName(
    'Photo: Sink.png',
  );
});

test('files: a photo that cannot upload survives a restart, and uploads later', async ({
  page,
}) => {
  await openOpportunity(page);
  await page.route(MEDIA_URL_PATTERN, (route) => route.abort());
  await pickFiles(page, 'Camera', [createPhoto('Sink.png')]);
  await expect(page.getByText('1 file waiting for connection')).toBeVisible();

  await page.reload();

  await expectPhotoLoaded(getButton(page, 'Photo: Sink.png, not uploaded yet'));
  await page.unroute(MEDIA_URL_PATTERN);
  await expect(getButton(page, 'Photo: Sink.png')).toBeVisible();
});

test('files: the full-screen viewer moves to the next photo', async ({ page }) => {
  await openOpportunity(page, [createPhoto('Sink.png'), createPhoto('Range.png')]);
  await pressButton(page, 'Photo: Sink.png');

  await pressButton(page, 'Next photo');

  await expectPhotoLoaded(page.getByRole('dialog', { name: 'Range.png' }));
});

test('files: an image can be marked as a design', async ({ page }) => {
  const { path } = await openOpportunity(page, [createPhoto('Rendering.png')]);
  await pressButton(page, 'Photo: Rendering.png');

  await page.getByRole('radio', { name: 'Design' }).click();

  await expect
    .poll(() => readCollection({ path: `${path}/attachments` }))
    .toMatchObject([{ kind: 'design' }]);
});

test('files: a video plays', async ({ page }) => {
  await openOpportunity(page);
  const buffer = Buffer.from(await page.evaluate(recordVideoBytes));
  await pickFiles(page, 'Video', [{ name: 'Tour.webm', mimeType: 'video/webm', buffer }]);

  await pressButton(page, 'Video: Tour.webm');

  await expect(page.locator('video')).toHaveJSProperty('ended', true);
});

test('files: a long PDF renders only the pages near the viewport', async ({ page }) => {
  const pageTexts = Array.from({ length: 30 }, (_, index) => `Sheet ${index + 1}`);
  await openPlan(page, await createTextPdf(pageTexts));
  const firstPage = page.getByRole('group', { name: 'Page 1 of 30' });
  const lastPage = page.getByRole('group', { name: 'Page 30 of 30' });
  await expect(firstPage).toHaveText('Sheet 1');
  await expect(lastPage).toBeEmpty();

  await lastPage.scrollIntoViewIfNeeded();

  await expect(lastPage).toHaveText('Sheet 30');
  await expect(firstPage).toBeEmpty();
});

test('files: a password-locked PDF says why it cannot be shown', async ({ page }) => {
  await openPlan(page, await createTextPdf(['Secret'], { userPassword: 'sample' }));

  await expect(page.getByRole('alert')).toContainText('locked with a password');
});

test('files: a logo that was seen once still prints when Media and the server are unreachable', async ({
  page,
}) => {
  const logo = await arrangeFile(createPhoto('Logo.png'));
  const user = await arrangeUser({ company: { logo } });
  const proposal = await arrangeProposal(user);
  await signIn(page, user);
  await expect.poll(() => readStorageText(page)).toContain(`cache/files/${logo.id}`);

  await page.route(MEDIA_URL_PATTERN, (route) => route.abort());
  await page.route('**/api-printProposal', (route) => route.abort());
  await page.goto(`/proposals/${proposal.id}/preview`);

  await expectPhotoLoaded(page.frameLocator('iframe'));
});
