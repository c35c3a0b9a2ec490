// Builds the signed copy: a sheet that records the acceptance, followed by the PDF as it was sent.

import { PDFDocument } from '@cantoo/pdf-lib';

import { formatInstantInZone } from '../../lib/dates.js';
import { renderTitle } from '../../lib/document/html/blocks.js';
import { createContentStyles } from '../../lib/document/html/contentStyles.js';
import { FONT_STYLES } from '../../lib/document/html/fonts/fontStyles.js';
import { renderLetterhead } from '../../lib/document/html/letterhead.js';
import { renderPayments, renderPrice } from '../../lib/document/html/prices.js';
import { PRINT_STYLES } from '../../lib/document/html/printStyles.js';
import { renderFacts } from '../../lib/document/html/scopePage.js';
import { renderAcceptance } from '../../lib/document/html/signaturePage.js';
import { getDocumentNoun } from '../../lib/document/labels.js';
import { html, trustMarkup } from '../../lib/html.js';
import { createProposalPdf } from '../../lib/pdf/createProposalPdf.js';
import { describeAcceptance } from '../../lib/sending/acceptance.js';
import { printHtml } from '../printing/printHtml.js';
import { readStoredFile } from '../shared/media.js';
import { loadScaledImage } from './scaledImage.js';

function describeSigningMethod({ decision, timeZone }) {
  if (decision.method === 'link') {
    return decision.ipAddress
      ? `Signed online from IP address ${decision.ipAddress}.`
      : 'Signed online.';
  }
  const receivedOn = formatInstantInZone(decision.receivedAt, timeZone);
  return `Signed in person and dated by the contractor’s device. Received ${receivedOn}.`;
}

function renderAcceptanceSheet(version, document, images) {
  const acceptance = describeAcceptance(version);
  const styles = FONT_STYLES + createContentStyles(document.company.brandColor) + PRINT_STYLES;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${document.title} (signed)</title>
        ${trustMarkup(`<style>${styles}</style>`)}
      </head>
      <body>
        ${[
          renderLetterhead(document, images),
          renderTitle('Signed acceptance', document.title),
          renderFacts(document),
          renderPrice(document, acceptance.upgradeIds),
          renderPayments(document, acceptance.upgradeIds),
          renderAcceptance(document, acceptance),
        ]}
        <p class="caption">${describeSigningMethod(version)}</p>
        <p class="caption">
          The signer checked: “${acceptance.consentText}” The ${getDocumentNoun(document)} follows
          as it was sent.
        </p>
      </body>
    </html>`;
}

/** Resolves to the logo's data URI by its file id. A missing logo must not block the signed copy. */
async function loadLetterheadImages(services, document) {
  const { logo } = document.company;
  const image = logo?.storageKey && (await loadScaledImage(services, document, logo));
  if (!image) return {};
  return { [logo.id]: `data:${image.mimeType};base64,${image.bytes.toString('base64')}` };
}

async function loadSentPdf(services, version, document) {
  if (version.pdfKey) return readStoredFile(services, version.pdfKey);
  return (await createProposalPdf({ document, printHtml })).bytes;
}

export async function createSignedPdf(services, version, document) {
  const images = await loadLetterheadImages(services, document);
  const sheetHtml = String(renderAcceptanceSheet(version, document, images));
  const pdf = await PDFDocument.load(await printHtml(sheetHtml));
  const sentPdf = await PDFDocument.load(await loadSentPdf(services, version, document));
  for (const page of await pdf.copyPages(sentPdf, sentPdf.getPageIndices())) pdf.addPage(page);
  return Buffer.from(await pdf.save());
}
