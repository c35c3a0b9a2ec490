// The files of a version, served through its link so that the page requests no other origin.

import { listDocumentFiles } from '../../lib/document/traversal.js';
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

export async function serveFile(context, fileId, services) {
  const file = listServedFiles(context).find(({ id }) => id === fileId);
  if (!file || !services.media) return createResponse(404);

  const encodedName = encodeURIComponent(sanitizeFileName(file.name)).replace(/'/g, '%27');
  const headers =
    file.mimeType === PDF_MIME_TYPE
      ? { 'Content-Disposition': `attachment; filename*=UTF-8''${encodedName}` }
      : { 'Cache-Control': 'private, max-age=3600' };
  const bytes = await readStoredFile(services, file.storageKey);
  return createResponse(200, { ...headers, 'Content-Type': file.mimeType }, bytes);
}
