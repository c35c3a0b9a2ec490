// The PDF that reaches the client's inbox: its page order, uploaded pages, logo and photos.

import { BYTES_PER_MEGABYTE } from '../../lib/limits.js';
import { arrangeProposal, arrangeUser, writeDocuments } from '../support/arrange.js';
import { arrangeAttachment, arrangeFile } from '../support/arrangeFiles.js';
import { expect, test } from '../support/fixtures.js';
import { waitForMail } from '../support/inbox.js';
import { buildLibraryDocuments } from '../support/libraryItems.js';
import { openTab, pressButton } from '../support/locators.js';
import { findColorBounds } from '../support/pdfPixels.js';
import { readPdfPages } from '../support/pdfText.js';
import { pickFiles } from '../support/pickFiles.js';
import {
  createNoiseJpeg,
  createRedPng,
  createSidewaysJpeg,
  createTextPdf,
} from '../support/printSamples.js';
import { signIn } from '../support/signIn.js';

function arrangeLibraryItem(user, collection, fields) {
  return writeDocuments(buildLibraryDocuments(user, collection, [fields]));
}

async function openPages(page, user, proposal) {
  await signIn(page, user, `/proposals/${proposal.id}/pricing`);
  await openTab(page, 'Pages');
}

async function sendPdf(page, proposal) {
  await pressButton(page, 'Preview');
  await pressButton(page, 'Send');
  const { attachments } = await waitForMail(proposal.opportunity.clientEmail);
  return attachments[0].content;
}

test('document: pages print in the chosen order, with an uploaded PDF merged and numbered', async ({
  page,
}) => {
  const user = await arrangeUser({ company: { termsText: 'Invoices are due in five days.' } });
  const proposal = await arrangeProposal(user);
  const file = await arrangeFile({
    name: 'reviews.pdf',
    mimeType: 'application/pdf',
    buffer: await createTextPdf(['First review', 'Second review']),
  });
  await arrangeLibraryItem(user, 'customPages', { kind: 'upload', title: 'Reviews', file });
  await arrangeLibraryItem(user, 'customPages', {
    kind: 'intro',
    title: 'Welcome',
    body: 'Hello {client}!',
  });
  await arrangeLibraryItem(user, 'standardInfo', {
    title: 'Hours',
    body: 'Weekdays only.',
    enabled: true,
    sort: 0,
  });
  await openPages(page, user, proposal);

  await page.getByRole('switch', { name: 'Cover page' }).click();
  await pressButton(page, 'Move Reviews up');
  await pressButton(page, 'Move Terms up');

  const expectedPages = [
    /Hello Jordan Sample!.*Page 1 of 5$/,
    /Kitchen cabinets.*Invoices are due in five days.*Weekdays only.*Page 2 of 5$/,
    /^First review Page 3 of 5$/,
    /^Second review Page 4 of 5$/,
    /^Acceptance.*Page 5 of 5$/,
  ];
  expect(await readPdfPages(await sendPdf(page, proposal))).toEqual(
    expectedPages.map((pattern) => expect.stringMatching(pattern)),
  );
});

test('document: an uploaded image fills a page of its own', async ({ page }) => {
  const user = await arrangeUser();
  const proposal = await arrangeProposal(user);
  const file = await arrangeFile({
    name: 'flyer.png',
    mimeType: 'image/png',
    buffer: createRedPng(1700, 2200),
  });
  await arrangeLibraryItem(user, 'customPages', { kind: 'upload', title: 'Flyer', file });
  await openPages(page, user, proposal);

  const { left, right } = await findColorBounds(await sendPdf(page, proposal), {
    pageNumber: 4,
    color: 'red',
  });

  expect(right - left).toBeGreaterThan(480);
});

for (const { width, height } of [
  { width: 3000, height: 3000 },
  { width: 2400, height: 300 },
]) {
  test(`document: a ${width} x ${height} logo is undistorted inside the header`, async ({
    page,
  }) => {
    const logo = await arrangeFile({
      name: 'logo.png',
      mimeType: 'image/png',
      buffer: createRedPng(width, height),
    });
    const user = await arrangeUser({ company: { logo } });
    const proposal = await arrangeProposal(user);
    await openPages(page, user, proposal);

    const { aspectRatio, bottom } = await findColorBounds(await sendPdf(page, proposal), {
      color: 'red',
    });

    expect(Math.abs(aspectRatio / (width / height) - 1)).toBeLessThan(0.08);
    expect(bottom).toBeLessThan(100);
  });
}

test('document: a cover photo with orientation 6 prints upright', async ({ page }) => {
  const user = await arrangeUser();
  const proposal = await arrangeProposal(user);
  await openPages(page, user, proposal);

  await pickFiles(page, 'Photos', [
    { name: 'kitchen.jpg', mimeType: 'image/jpeg', buffer: createSidewaysJpeg() },
  ]);
  await pressButton(page, /^Cover photo/);
  await page.getByRole('checkbox', { name: 'kitchen.jpg' }).click();
  await pressButton(page, 'Done');
  const pdf = await sendPdf(page, proposal);

  const red = await findColorBounds(pdf, { color: 'red' });
  const blue = await findColorBounds(pdf, { color: 'blue' });
  expect(red.bottom).toBeLessThanOrEqual(blue.top);
});

test('document: twelve phone-size photos print in under 4 MB', async ({ page }) => {
  const photoCount = 12;
  const user = await arrangeUser();
  const proposal = await arrangeProposal(user);
  for (let index = 0; index < photoCount; index += 1) {
    await arrangeAttachment(proposal.opportunity, {
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: createNoiseJpeg(index),
    });
  }
  await openPages(page, user, proposal);

  await pressButton(page, /^Job photos/);
  await pressButton(page, 'Select all');
  await pressButton(page, 'Done');
  const pdf = await sendPdf(page, proposal);

  // Each embedded JPEG is a stream with the DCTDecode filter.
  expect(pdf.toString('latin1').match(/\/DCTDecode/g)).toHaveLength(photoCount);
  expect(pdf.length).toBeLessThan(4 * BYTES_PER_MEGABYTE);
});
