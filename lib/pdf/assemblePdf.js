// Merges printed parts and uploaded PDFs in page order, then stamps footers and page numbers.

import { PDFDocument } from '@cantoo/pdf-lib';

import { listPrintedPages } from '../document/html/proposalHtml.js';
import { openPdf } from './inspectPdf.js';
import { FOOTER_HEIGHT, FOOTER_OFFSET, PAGE_MARGINS, PAGE_SIZE } from './pageLayout.js';
import { stampPageNumbers } from './pageNumbers.js';
import { hasFooterSheet, splitIntoSegments } from './printParts.js';

const MISSING_UPLOAD = { pdf: null, problem: 'This file is not available on this device.' };

// The footer is cropped from a printed sheet, not drawn as text, because the standard PDF fonts
// cover only Western European characters.
const FOOTER_BOUNDS = {
  left: 0,
  right: PAGE_SIZE.width,
  top: PAGE_SIZE.height - PAGE_MARGINS.top + 1,
  bottom: PAGE_SIZE.height - PAGE_MARGINS.top - FOOTER_HEIGHT,
};

function copyAllPages(pdf, sourcePdf) {
  return pdf.copyPages(sourcePdf, sourcePdf.getPageIndices());
}

async function copyUpload(pdf, { title, file }, uploads) {
  const { pdf: sourcePdf, problem } = uploads[file.id]
    ? await openPdf(uploads[file.id])
    : MISSING_UPLOAD;
  if (problem) return { sheets: [], skippedPage: { title, reason: problem } };
  return { sheets: await copyAllPages(pdf, sourcePdf) };
}

async function copyPart(pdf, pages, bytes) {
  const sheets = bytes.length > 0 ? await copyAllPages(pdf, await PDFDocument.load(bytes)) : [];
  const footerSheet = hasFooterSheet(pages) ? sheets.pop() : null;
  return { sheets, footerSheet, isGenerated: true };
}

async function stampFooters(pdf, segments) {
  const { footerSheet } = segments.find((segment) => segment.footerSheet);
  const footer = await pdf.embedPage(footerSheet, FOOTER_BOUNDS);
  segments
    .filter((segment) => segment.isGenerated)
    .flatMap((segment) => segment.sheets)
    .forEach((sheet) => sheet.drawPage(footer, { x: 0, y: FOOTER_OFFSET }));
}

function setMetadata(pdf, { title, client, company }) {
  pdf.setTitle(`${title} – ${client.name}`);
  pdf.setAuthor(company.name);
  pdf.setCreator('Miterline');
  pdf.setLanguage('en-US');
}

/**
 * `parts` is the result of printParts for the same `document` and `acceptance`; `uploads` holds the
 * bytes of uploaded PDFs by file id. Resolves to { bytes, pageCount, skippedPages }, where
 * `skippedPages` lists the { title, reason } of each missing or unreadable upload.
 */
export async function assemblePdf({ document, parts, uploads = {}, acceptance = null }) {
  const pdf = await PDFDocument.create();
  const remainingParts = [...parts];
  const segments = [];
  for (const { upload, pages } of splitIntoSegments(listPrintedPages(document, acceptance))) {
    segments.push(
      await (upload
        ? copyUpload(pdf, upload, uploads)
        : copyPart(pdf, pages, remainingParts.shift())),
    );
  }

  segments.flatMap((segment) => segment.sheets).forEach((sheet) => pdf.addPage(sheet));
  await stampFooters(pdf, segments);
  await stampPageNumbers(pdf);
  setMetadata(pdf, document);

  return {
    bytes: await pdf.save(),
    pageCount: pdf.getPageCount(),
    skippedPages: segments.flatMap((segment) => segment.skippedPage ?? []),
  };
}
