// Prints the generated pages of a proposal: one PDF for each run of pages between uploaded PDFs.

import { listPrintedPages, renderProposalHtml } from '../document/html/proposalHtml.js';
import { isPdfFile } from '../document/traversal.js';

/** Returns segments in print order: { upload: page } for an uploaded PDF, else { pages }. */
export function splitIntoSegments(pages) {
  const segments = [];
  for (const page of pages) {
    const lastSegment = segments[segments.length - 1];
    if (page.kind === 'upload' && isPdfFile(page.file)) segments.push({ upload: page });
    else if (lastSegment?.pages) lastSegment.pages.push(page);
    else segments.push({ pages: [page] });
  }
  return segments;
}

/** The footer is printed with the scope, the one page that every proposal has. */
export function hasFooterSheet(pages) {
  return pages.some((page) => page.kind === 'scope');
}

function hasContent(page, images) {
  if (page.kind === 'photos') return page.files.some((file) => images[file.id]);
  return page.kind !== 'upload' || Boolean(images[page.file.id]);
}

/**
 * Returns the bytes of one PDF per generated segment; they are empty for a segment whose only
 * content is missing from `images`. `printHtml(html)` resolves to the bytes of a PDF.
 */
export async function printParts({ document, images = {}, acceptance = null, printHtml }) {
  const parts = [];
  for (const { pages } of splitIntoSegments(listPrintedPages(document, acceptance))) {
    if (!pages) continue;
    const options = { images, acceptance, pages, hasFooterSheet: hasFooterSheet(pages) };
    const isBlank = !pages.some((page) => hasContent(page, images));
    parts.push(isBlank ? new Uint8Array() : await printHtml(renderProposalHtml(document, options)));
  }
  return parts;
}
