// The images of a sent version, on the homeowner's page and on the signed copy.

import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import sharp from 'sharp';

import { deliverSignedCopy } from '../../functions/closing/signedCopy.js';
import { closeBrowser } from '../../functions/printing/printHtml.js';
import { arrangeSentVersion, writeDocuments } from '../support/arrange.js';
import { arrangePricedJob } from '../support/closingScenarios.js';
import { findColorBounds } from '../support/pdfPixels.js';
import { readPdfPages } from '../support/pdfText.js';
import { createRedPng, createSidewaysJpeg } from '../support/printSamples.js';
import { setUpBackend } from './support/backend.js';
import { ACCEPT_FORM, createLinkClient } from './support/linkRequests.js';

const JPEG_SCAN_MARKER = Buffer.from('ffda', 'hex');

const { media, services, smtp } = setUpBackend();
const requestLink = createLinkClient(services);

after(closeBrowser);

async function storeImage(bytes, mimeType) {
  const storageKey = await media.upload({ bytes, mimeType }, 'photo');
  return { id: 'image', storageKey, name: 'image', mimeType, sizeBytes: bytes.length };
}

async function requestJobPhoto(bytes, mimeType) {
  const { proposal } = await arrangePricedJob({ photoIds: ['image'] });
  const attachment = { kind: 'photo', file: await storeImage(bytes, mimeType) };
  await writeDocuments({
    [`opportunities/${proposal.opportunityId}/attachments/image`]: attachment,
  });
  const { linkUrl } = await arrangeSentVersion(proposal);
  return (await requestLink(`${linkUrl}?file=image`)).body;
}

async function createSignedCopy(logo) {
  const { user, proposal } = await arrangePricedJob();
  await writeDocuments({ [`companies/${user.companyId}`]: { logo } });
  await requestLink((await arrangeSentVersion(proposal)).linkUrl, ACCEPT_FORM);
  await deliverSignedCopy({ proposalId: proposal.id, versionNumber: '1' }, services);
  return smtp.listMails(user.email).at(-1).attachments[0].content;
}

test('a phone photo is served upright and scaled down', async () => {
  const bytes = await requestJobPhoto(createSidewaysJpeg(), 'image/jpeg');
  const { width, height } = await sharp(bytes).metadata();
  assert.deepEqual({ width, height }, { width: 750, height: 1000 });
});

test('a phone photo is served without its EXIF data', async () => {
  const bytes = await requestJobPhoto(createSidewaysJpeg(), 'image/jpeg');
  assert.equal((await sharp(bytes).metadata()).exif, undefined);
});

test('a JPEG that causes a decoder warning is served', async () => {
  const jpeg = createSidewaysJpeg();
  const scanOffset = jpeg.indexOf(JPEG_SCAN_MARKER);
  const parts = [
    jpeg.subarray(0, scanOffset),
    Buffer.from('extraneous'),
    jpeg.subarray(scanOffset),
  ];
  const bytes = await requestJobPhoto(Buffer.concat(parts), 'image/jpeg');
  assert.equal((await sharp(bytes).metadata()).format, 'webp');
});

test('an image that the server cannot re-encode is not served', async () => {
  assert.equal(await requestJobPhoto(Buffer.from('ftypheic Exif GPS'), 'image/heic'), '');
});

test('the acceptance sheet has the logo', async () => {
  const pdfBytes = await createSignedCopy(await storeImage(createRedPng(300, 100), 'image/png'));
  assert.equal(Math.round((await findColorBounds(pdfBytes, { color: 'red' })).aspectRatio), 3);
});

test('a signed copy is delivered although its logo cannot be read', async () => {
  const logo = await storeImage(createRedPng(300, 100), 'image/png');
  await media.remove(logo.storageKey);
  assert.match((await readPdfPages(await createSignedCopy(logo)))[0], /Signed acceptance/);
});
