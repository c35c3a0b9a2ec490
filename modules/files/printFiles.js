// Loads the images and uploaded pages that a proposal document prints.

import { isPdfFile, listDocumentFiles } from '@lib/document/traversal';
import { getPrintImageLimits } from '@lib/printImages';
import { readUriBytes } from '@utils/readUriBytes';

import { pinFile } from './localFiles';
import { shrinkImage } from './shrinkImage';

/** Resolves to a data URI of `file`, upright and within `limits`: { maxEdge, maxBytes }. */
async function loadPrintImage(file, services, limits) {
  return shrinkImage({ uri: await pinFile(file, services), mimeType: file.mimeType, ...limits });
}

/**
 * Resolves to { images, uploads, missingFiles }: data URIs and PDF bytes by file id, and the
 * FileRefs that could not be read.
 */
export async function loadPrintFiles(document, services) {
  const images = {};
  const uploads = {};
  const missingFiles = [];
  // One at a time, so that only one decoded photo is in memory.
  for (const file of listDocumentFiles(document)) {
    try {
      if (isPdfFile(file)) {
        uploads[file.id] = await readUriBytes(await pinFile(file, services));
      } else {
        images[file.id] = await loadPrintImage(file, services, getPrintImageLimits(document, file));
      }
    } catch (error) {
      console.warn(`File ${file.id} could not be loaded for printing:`, error);
      missingFiles.push(file);
    }
  }
  return { images, uploads, missingFiles };
}
