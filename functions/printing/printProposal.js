// Prints a proposal for a browser, which cannot. It takes the document, never HTML.

import * as v from 'valibot';

import { DOCUMENT_SCHEMA, IMAGES_SCHEMA } from '../../lib/document/documentSchema.js';
import { MAX_FROZEN_DOCUMENT_BYTES } from '../../lib/limits.js';
import { printParts } from '../../lib/pdf/printParts.js';
import { consumePrintQuota } from '../shared/rateLimits.js';
import { printHtml } from './printHtml.js';

export const PRINT_SCHEMA = v.object({
  document: v.pipe(
    DOCUMENT_SCHEMA,
    v.check(
      (document) => Buffer.byteLength(JSON.stringify(document)) <= MAX_FROZEN_DOCUMENT_BYTES,
      `A PDF can hold at most ${MAX_FROZEN_DOCUMENT_BYTES / 1024} KB of text.`,
    ),
  ),
  images: IMAGES_SCHEMA,
});

/** Resolves to the base64 `parts` of printParts. The app merges its uploaded pages with them. */
export async function printProposal({ document, images }, { caller }) {
  await consumePrintQuota(caller.userId);
  const parts = await printParts({ document, images, printHtml });
  return { parts: parts.map((bytes) => Buffer.from(bytes).toString('base64')) };
}
