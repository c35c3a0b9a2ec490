// Prints sample proposals with the server's Chromium.

import { after } from 'node:test';

import { closeBrowser, printHtml } from '../../../functions/printing/printHtml.js';
import { createProposalPdf } from '../../../lib/pdf/createProposalPdf.js';
import { readPdfPages } from '../../support/pdfText.js';
import { createDocument, createWorkingCopy, EXTRA_PAGE_IDS } from './sampleDocuments.js';

after(closeBrowser);

export async function printProposal(documentOptions, printOptions) {
  const document = createDocument(documentOptions);
  const result = await createProposalPdf({ document, printHtml, ...printOptions });
  const pages = await readPdfPages(result.bytes);
  return { ...result, pages, text: pages.join(' ') };
}

export function createOneLineWorkingCopy(text, proposal = { hiddenPages: EXTRA_PAGE_IDS }) {
  return createWorkingCopy({ proposal, lines: [{ id: 'line', sectionId: 'tile', text }] });
}
