// The files of a version, served through its link so that the page requests no other origin.

import { findById } from '../../lib/collections.js';
import { isPdfFile, listDocumentFiles } from '../../lib/document/traversal.js';
import { getFileCategory, sanitizeFileName } from '../../lib/files.js';
import { buildPdfName, PDF_MIME_TYPE } from '../../lib/sending/proposalMail.js';
import { readStoredFile } from '../shared/media.js';
import { createResponse } from './responses.js';

export const PROPOSAL_FILE_ID = 'proposal.pdf';

function listServedFiles({ version, document }) {
  const proposalFile = {
    id: PROPOSAL_FILE_ID,
    storageKey: version.signedPdfKey ?? version.pdfKey,
    name: buildPdfName(document, { isSigned: Boolean(version.signedPdfKey) }),
    mimeType: PDF_MIME_TYPE,
  };
  // Other types, such as HTML and SVG, could run scripts on this origin.
  return [proposalFile, ...listDocumentFiles(document)].filter(
    (file) => file.storageKey && ['image', 'pdf'].includes(getFileCategory(file)),
  );
}

/** Returns the URL, relative to the page, of each served file by its id. */
export function buildFileUrls(context) {
  const toEntry = ({ id }) => [id, `?${new URLSearchParams({ file: id })}`];
  return Object.fromEntries(listServedFiles(context).map(toEntry));
}

async function servePdf(file, services) {
  const encodedName = encodeURIComponent(sanitizeFileName(file.name)).replace(/'/g, '%27');
  const headers = {
    'Content-Disposition': `attachment; filename*=UTF-8''${encodedName}`,
    'Content-Type': PDF_MIME_TYPE,
  };
  return createResponse(200, headers, await readStoredFile(services, file.storageKey));
}

async function serveImage(file, document, services) {
  const { loadScaledImage } = await import('./scaledImage.js');
  const image = await loadScaledImage(services, document, file);
  if (!image) return createResponse(404);
  const headers = { 'Cache-Control': 'private, max-age=3600', 'Content-Type': image.mimeType };
  return createResponse(200, headers, image.bytes);
}

export async function serveFile(context, fileId, services) {
  const file = findById(listServedFiles(context), fileId);
  if (!file || !services.media) return createResponse(404);
  return isPdfFile(file) ? servePdf(file, services) : serveImage(file, context.document, services);
}
