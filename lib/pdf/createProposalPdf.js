// Creates the finished PDF of a proposal with any engine that prints HTML.

import { assemblePdf } from './assemblePdf.js';
import { printParts } from './printParts.js';

/** Takes the options of printParts and assemblePdf, and resolves to the result of the latter. */
export async function createProposalPdf({ document, images, uploads, acceptance, printHtml }) {
  const parts = await printParts({ document, images, acceptance, printHtml });
  return assemblePdf({ document, parts, uploads, acceptance });
}
