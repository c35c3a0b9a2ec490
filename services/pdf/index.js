// Prints, renders and inspects documents. The libraries for it are loaded on first use.

import { preloadModule } from '@utils/preloadModule';

const loadPdfChunk = preloadModule(() => import('./pdfChunk'));

/** Takes { document, images, uploads }. Resolves to { bytes, pageCount, skippedPages }. */
export async function createPdf(sources) {
  return (await loadPdfChunk()).printPdf(sources);
}

export async function createHtml({ document, images }) {
  return (await loadPdfChunk()).renderProposalHtml(document, { images });
}

/** Resolves to { pageCount, problem }. `problem` is a message for users, or null. */
export async function inspectPdf(bytes) {
  return (await loadPdfChunk()).inspectPdf(bytes);
}
