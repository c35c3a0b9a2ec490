// Loads an image of a version at its print size, which is a fraction of a phone photo's bytes.

import * as logger from 'firebase-functions/logger';
import sharp from 'sharp';

import { getPrintImageLimits } from '../../lib/printImages.js';
import { readStoredFile } from '../shared/media.js';

/**
 * Resolves to { bytes, mimeType }: the image `file` of `document`, upright and without EXIF. After
 * a failure it resolves to null, never to the stored bytes, whose EXIF can hold a location.
 */
export async function loadScaledImage(services, document, file) {
  const { maxEdge } = getPrintImageLimits(document, file);
  try {
    const storedBytes = await readStoredFile(services, file.storageKey);
    // By default sharp also fails on a decoder warning, which the JPEGs of some phones cause.
    const bytes = await sharp(storedBytes, { autoOrient: true, failOn: 'error' })
      .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
    return { bytes, mimeType: 'image/webp' };
  } catch (error) {
    logger.warn(`Loading of the image ${file.storageKey} failed.`, error);
    return null;
  }
}
