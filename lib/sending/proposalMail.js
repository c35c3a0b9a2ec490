// The default message, the attachment's name and the size limit of an e-mailed proposal.

import { getDocumentKind, getDocumentNoun } from '../document/labels.js';
import { sanitizeFileName } from '../files.js';
import { BYTES_PER_MEGABYTE, MAX_EMAILED_PDF_BYTES } from '../limits.js';

export const PDF_MIME_TYPE = 'application/pdf';

export const PDF_TOO_LARGE_MESSAGE = `An e-mailed PDF can be at most ${MAX_EMAILED_PDF_BYTES / BYTES_PER_MEGABYTE} MB. Switch off some pages or photos, or use Share.`;

export function buildDefaultMessage(document) {
  const { client, company, sender } = document;
  const kind = getDocumentNoun(document);
  const opening =
    document.version > 1
      ? `Here is your ${kind}, with the latest changes.`
      : `Thank you for the opportunity. Your ${kind} is attached.`;
  return [
    `Hi ${client.name},`,
    `${opening} If you have any questions, just reply to this e-mail.`,
    sender.name || company.name,
  ].join('\n\n');
}

/** Returns a name such as "Proposal 270108-K7Q v2 signed.pdf". */
export function buildPdfName(document, { isSigned = false } = {}) {
  const { number, version } = document;
  const parts = [
    getDocumentKind(document),
    number,
    version > 1 && `v${version}`,
    isSigned && 'signed',
  ];
  return sanitizeFileName(`${parts.filter(Boolean).join(' ')}.pdf`);
}
