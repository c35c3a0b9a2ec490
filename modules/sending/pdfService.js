// The PDF of a draft, which is printed, and of a sent version, which is stored.

import { dequal } from 'dequal';

import { isPdfFile } from '@lib/document/traversal';
import { buildPdfName, PDF_MIME_TYPE } from '@lib/sending/proposalMail';
import { loadPrintFiles, readFileBytes } from '@modules/files';
import { UNAVAILABLE_MEDIA } from '@services/media';
import { createHtml, createPdf } from '@services/pdf';
import { shareFile } from '@utils/shareFile';

// The latest { document, promise }, so that a send reuses the PDF of its preview.
let cachedPrint = null;

async function createPrint(document, services) {
  const { images, uploads, missingFiles } = await loadPrintFiles(document, services);
  const { bytes, skippedPages } = await createPdf({ document, images, uploads });
  const missingImages = missingFiles.filter((file) => !isPdfFile(file));
  const omittedNames = [
    ...missingImages.map(({ name }) => name),
    ...skippedPages.map(({ title }) => title),
  ];
  return { bytes, missingFiles, omittedNames };
}

/** Resolves to { bytes, missingFiles, omittedNames }. Only a complete print stays cached. */
async function printDocument(document, services) {
  if (dequal(cachedPrint?.document, document)) return cachedPrint.promise;
  const promise = createPrint(document, services);
  cachedPrint = { document, promise };
  try {
    const pdf = await promise;
    if (pdf.omittedNames.length > 0) cachedPrint = null;
    return pdf;
  } catch (error) {
    cachedPrint = null;
    throw error;
  }
}

export function describeOmissions(omittedNames) {
  const [firstName, ...otherNames] = omittedNames;
  const subject =
    otherNames.length > 0 ? `“${firstName}” and ${otherNames.length} more` : `“${firstName}”`;
  return `${subject} couldn’t be loaded into the PDF.`;
}

export function toPdfFile(storageKey) {
  return { id: storageKey, storageKey, name: 'Proposal.pdf', mimeType: PDF_MIME_TYPE };
}

/** Resolves to { bytes, omittedNames } for the file at `storageKey`, or else for `document`. */
export async function loadPdf({ document, storageKey }, services) {
  if (!storageKey) return printDocument(document, services);
  return { bytes: await readFileBytes(toPdfFile(storageKey), services), omittedNames: [] };
}

/** Unless `isOnline`, it uses only the images on the device, because a download could hang. */
export async function loadHtml({ document, isOnline }, services) {
  const media = isOnline ? services.media : UNAVAILABLE_MEDIA;
  const { images } = await loadPrintFiles(document, { media });
  return createHtml({ document, images });
}

export function getCurrentPdfKey(version) {
  return version.signedPdfKey ?? version.pdfKey;
}

export async function shareVersionPdf({ version, document }, services) {
  const { bytes } = await loadPdf({ document, storageKey: getCurrentPdfKey(version) }, services);
  const name = buildPdfName(document, { isSigned: Boolean(version.signedPdfKey) });
  await shareFile({ contents: bytes, name, mimeType: PDF_MIME_TYPE });
}
