// Creates a proposal's PDF. The renderer, its fonts and pdf-lib are loaded on first use.

import { preloadModule } from '@utils/preloadModule';

const loadPdfEngine = preloadModule(() => import('./pdfEngine'));

/** Takes { document, images, uploads }. Resolves to { bytes, pageCount, skippedPages }. */
export async function createPdf(sources) {
  const { printPdf } = await loadPdfEngine();
  return printPdf(sources);
}
