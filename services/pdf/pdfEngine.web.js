// Prints through the server, because a browser cannot print to a file. Uploads are merged here.

import { Buffer } from 'buffer';

import { BYTES_PER_MEGABYTE } from '@lib/limits';
import { assemblePdf } from '@lib/pdf/assemblePdf';

import { callFunction } from '../firebase';
import { RefusalError } from '../firebase/errors';

const PRINT_TIMEOUT_MS = 60_000;

// A callable takes 32 MB, of which the document needs less than 1.
const MAX_IMAGE_DATA_LENGTH = 28 * BYTES_PER_MEGABYTE;

export async function printPdf({ document, images, uploads }) {
  const imageDataLength = Object.values(images).reduce((sum, uri) => sum + uri.length, 0);
  if (imageDataLength > MAX_IMAGE_DATA_LENGTH) {
    throw new RefusalError('This proposal has too many photos for one PDF. Leave some out.');
  }
  const { parts } = await callFunction(
    'printProposal',
    { document, images },
    { timeoutMs: PRINT_TIMEOUT_MS },
  );
  return assemblePdf({
    document,
    uploads,
    parts: parts.map((part) => Buffer.from(part, 'base64')),
  });
}
