// Prints proposals with logos, photos and uploaded pages, and reads the resulting PDFs.

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { degrees, PDFDocument } from '@cantoo/pdf-lib';

import { inspectPdf } from '../../lib/pdf/inspectPdf.js';
import { findColorBounds } from '../support/pdfPixels.js';
import { createRedPng, createSidewaysJpeg, createTextPdf } from '../support/printSamples.js';
import { createOneLineWorkingCopy, printProposal } from './support/printing.js';
import { createFileRef } from './support/sampleDocuments.js';

const toDataUri = (bytes, type) => `data:image/${type};base64,${bytes.toString('base64')}`;

describe('images', () => {
  for (const [width, height] of [
    [3000, 3000],
    [2400, 300],
  ]) {
    test(`a ${width} x ${height} logo is undistorted inside the header`, async () => {
      const { bytes } = await printProposal(
        {
          workingCopy: createOneLineWorkingCopy('Regrout'),
          company: { logo: createFileRef('logo') },
        },
        { images: { logo: toDataUri(createRedPng(width, height), 'png') } },
      );
      const { aspectRatio, right, bottom } = await findColorBounds(bytes, { color: 'red' });
      assert.ok(
        Math.abs(aspectRatio / (width / height) - 1) < 0.08,
        `aspectRatio is ${aspectRatio}`,
      );
      assert.ok(right < 220 && bottom < 100, `The logo ends at ${right}, ${bottom}`);
    });
  }

  test('a JPEG with orientation 6 is upright', async () => {
    const { bytes } = await printProposal(
      {
        workingCopy: createOneLineWorkingCopy('Regrout', { coverPhotoId: 'photo' }),
        attachments: [{ id: 'photo', kind: 'photo', file: createFileRef('photo') }],
      },
      { images: { photo: toDataUri(createSidewaysJpeg(), 'jpeg') } },
    );
    const red = await findColorBounds(bytes, { color: 'red' });
    const blue = await findColorBounds(bytes, { color: 'blue' });
    assert.ok(red.bottom <= blue.top);
  });
});

describe('uploaded pages', () => {
  function printWithUpload(mimeType, printOptions, pageOrder = ['cover', 'custom:page', 'scope']) {
    const workingCopy = createOneLineWorkingCopy('Regrout', { pageOrder, hiddenPages: ['intro'] });
    const customPages = [
      { id: 'page', kind: 'upload', title: 'Reviews', file: createFileRef('file', mimeType) },
    ];
    return printProposal({ workingCopy, customPages }, printOptions);
  }
  const printWithPdf = (file, pageOrder) =>
    printWithUpload('application/pdf', { uploads: { file } }, pageOrder);

  test('a PDF is merged at its position and numbered with the rest', async () => {
    const { pages } = await printWithPdf(await createTextPdf(['First review', 'Second review']));
    const expectedPages = [
      /Prepared by.*Page 1 of 4$/,
      /^First review Page 2 of 4$/,
      /^Second review Page 3 of 4$/,
      /Regrout.*Page 4 of 4$/,
    ];
    expectedPages.forEach((expected, index) => assert.match(pages[index], expected));
  });

  test('a PDF between the scope and the signature leaves no blank page', async () => {
    const { pages } = await printWithPdf(await createTextPdf(['Review']), [
      'cover',
      'scope',
      'custom:page',
    ]);
    assert.match(pages[2], /^Review Page 3 of 4$/);
    assert.match(pages[3], /^Acceptance/);
  });

  test('an image gets a page of its own', async () => {
    const images = { file: toDataUri(createRedPng(850, 1100), 'png') };
    const { bytes, pages } = await printWithUpload('image/png', { images });
    const { left, right } = await findColorBounds(bytes, { pageNumber: 2, color: 'red' });
    assert.equal(pages.length, 3);
    assert.ok(right - left > 480);
  });

  for (const angle of [90, 180, 270]) {
    test(`a page rotated by ${angle} degrees is numbered at its bottom right`, async () => {
      const pdf = await PDFDocument.create();
      pdf.addPage([600, 600]).setRotation(degrees(angle));
      const { bytes } = await printWithPdf(await pdf.save());
      const { left, top, aspectRatio } = await findColorBounds(bytes, {
        pageNumber: 2,
        color: 'nonWhite',
      });
      assert.ok(left > 480 && top > 540 && aspectRatio > 1);
    });
  }

  test('a PDF that only restricts editing is merged', async () => {
    const { pages } = await printWithPdf(
      await createTextPdf(['Brochure'], { ownerPassword: 'sample' }),
    );
    assert.match(pages[1], /^Brochure/);
  });

  const unreadableFiles = [
    [
      'truncated',
      /damaged or incomplete/,
      async () => (await createTextPdf(['Review'])).subarray(0, -200),
    ],
    [
      'password-locked',
      /locked with a password/,
      () => createTextPdf(['Review'], { userPassword: 'sample' }),
    ],
    ['mislabelled', /not a PDF/, () => createRedPng(10, 10)],
  ];
  for (const [description, expectedReason, createFile] of unreadableFiles) {
    test(`inspectPdf refuses a ${description} file`, async () => {
      assert.match((await inspectPdf(await createFile())).problem, expectedReason);
    });

    test(`the proposal prints without a ${description} file`, async () => {
      const { pages, skippedPages } = await printWithPdf(await createFile());
      assert.equal(pages.length, 2);
      assert.match(skippedPages[0].reason, expectedReason);
    });
  }
});
