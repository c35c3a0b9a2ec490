// Loads an image of a version at its print size, which is a fraction of a phone photo's bytes.

import * as logger from 'firebase-functions/logger';
import sharp from 'sharp';

import { getPrintImageLimits } from '../../lib/printImages.js';
import { readStoredFile } from '../shared/media.js';

/** Resolves to { bytes, mimeType }: the image `file` of `document`, upright and without EXIF. */
export async function loadScaledImage(services, document, file) {
  const storedBytes = await readStoredFile(services, file.storageKey);
  const { maxEdge } = getPrintImageLimits(document, file);
  try {
    const bytes = await sharp(storedBytes, { autoOrient: true })
      .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
    return { bytes, mimeType: 'image/webp' };
  } catch (error) {
    // A browser may decode what sharp cannot, such as BMP or HEIC.
    logger.warn(`Scaling of ${file.storageKey} failed, so its stored bytes are used.`, error);
    return { bytes: storedBytes, mimeType: file.mimeType };
  }
}
