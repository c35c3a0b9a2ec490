// Sends and resends as outbox jobs.
//
// A payload is { proposalId, kind, document }, with the document as it was at the tap. The kinds
// 'email' and 'share' add `contentHash`; 'resend' adds `pdfKey`; all but 'share' add `mail`.

import { Buffer } from 'buffer';

import { showNotice } from '@components/common';
import { listDocumentFiles, replaceDocumentFiles } from '@lib/document/traversal';
import { getDetailsPath, getProposalPath } from '@lib/documentPaths';
import { MAX_EMAILED_PDF_BYTES } from '@lib/limits';
import { PDF_TOO_LARGE_MESSAGE } from '@lib/sending/proposalMail';
import { UPLOAD_TIMEOUT_MS, uploadStagedFile } from '@modules/files';
import { callFunction } from '@services/firebase';
import {
  defineJob,
  discardJob,
  getSyncUserId,
  readDocument,
  RefusalError,
  updateDocument,
  useJobs,
} from '@services/sync';

import { describeOmissions, loadPdf } from './pdfService';

export const SEND_JOB_TYPE = 'sendProposal';
const SEND_TIMEOUT_MS = 180_000;

function getMediaKind(document, file) {
  if (document.company.logo?.id === file.id) return 'logo';
  return document.pages.some((page) => page.kind === 'upload' && page.file.id === file.id)
    ? 'page'
    : 'photo';
}

// The frozen version needs storage keys, and a file added offline had none at the tap.
async function uploadDocumentFiles(document, missingFiles, services) {
  if (!services.media.isAvailable) return document;
  const uploadedFiles = [];
  for (const file of listDocumentFiles(document)) {
    if (file.storageKey || missingFiles.some(({ id }) => id === file.id)) continue;
    uploadedFiles.push(await uploadStagedFile(file, getMediaKind(document, file), services));
  }
  return replaceDocumentFiles(document, uploadedFiles);
}

function encodePdf(bytes, kind) {
  if (bytes.length <= MAX_EMAILED_PDF_BYTES) return Buffer.from(bytes).toString('base64');
  if (kind === 'share') return null;
  throw new RefusalError(PDF_TOO_LARGE_MESSAGE, 'pdf-too-large');
}

async function buildRequest(payload, services) {
  const { proposalId, kind, document, contentHash, mail, pdfKey, canOmitFiles } = payload;
  const { bytes, missingFiles, omittedNames } = await loadPdf(
    { document, storageKey: pdfKey },
    services,
  );
  if (omittedNames.length > 0 && !canOmitFiles) {
    throw new RefusalError(describeOmissions(omittedNames), 'files-omitted');
  }

  const request = { proposalId, kind, mail, pdf: encodePdf(bytes, kind) };
  if (kind === 'resend') return { ...request, versionNumber: document.version };
  return {
    ...request,
    contentHash,
    document: await uploadDocumentFiles(document, missingFiles, services),
  };
}

async function runSend(payload, { jobId, services }) {
  const userId = getSyncUserId();
  const request = { ...(await buildRequest(payload, services)), sendId: jobId };
  await callFunction('sendProposal', request, { timeoutMs: SEND_TIMEOUT_MS });
  // The notice names the client, so it must not reach the next user of the device.
  if (userId !== getSyncUserId()) return;
  const { title, client } = payload.document;
  showNotice(payload.mail ? `E-mailed to ${client.name}.` : `“${title}” can be shared now.`);
}

const enqueueSendJob = defineJob({
  type: SEND_JOB_TYPE,
  run: runSend,
  timeoutMs: UPLOAD_TIMEOUT_MS,
});

function describeSend({ kind, document, mail }) {
  if (kind === 'share') return `Get “${document.title}” ready to share`;
  return `${kind === 'resend' ? 'Resend' : 'Send'} “${document.title}” to ${mail.recipient}`;
}

export function enqueueSend(payload) {
  const dependsOn = [getProposalPath(payload.proposalId)];
  return enqueueSendJob({ payload, label: describeSend(payload), dependsOn });
}

/** Replaces a failed `job` with one whose payload has `changes`. */
export async function replaceSend(job, changes) {
  if (await discardJob(job.id)) enqueueSend({ ...job.payload, ...changes });
}

/** Returns the proposal's queued or failed send, or null. */
export function useSendJob(proposalId) {
  return useJobs(SEND_JOB_TYPE).find((job) => job.payload.proposalId === proposalId) ?? null;
}

export function saveClientEmail(proposalId, clientEmail) {
  const { opportunityId } = readDocument(getProposalPath(proposalId));
  const path = getDetailsPath(opportunityId);
  // Details that have never reached this device may already hold an address.
  if (readDocument(path)) updateDocument(path, { clientEmail });
}

/** Sends a `job` whose address was refused to another, and corrects the client's record too. */
export function correctRecipient(job, mail) {
  const { proposalId, document, mail: refusedMail } = job.payload;
  if (['', refusedMail.recipient].includes(document.client.email))
    saveClientEmail(proposalId, mail.recipient);
  return replaceSend(job, { mail });
}
