// Converts an image to JPEG in browsers.

import { MAX_FILE_BYTES } from '@lib/limits';
import { readUriBytes } from '@utils/readUriBytes';

import { shrinkImage } from './shrinkImage';

// Safari on iOS draws nothing on a larger canvas.
const MAX_CANVAS_EDGE = 4096;

/** Resolves to the { uri, sizeBytes } of a temporary JPEG copy of the image at `uri`. */
export async function convertToJpeg(uri) {
  const limits = { maxEdge: MAX_CANVAS_EDGE, maxBytes: MAX_FILE_BYTES };
  const jpegUri = await shrinkImage({ uri, mimeType: 'image/jpeg', ...limits });
  return { uri: jpegUri, sizeBytes: (await readUriBytes(jpegUri)).length };
}
