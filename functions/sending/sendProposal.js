// Sends a proposal: reserves a version, stores its PDF, mails it and confirms. It is idempotent on
// `sendId`. Without `mail`, it only freezes and counts the version, for the share sheet.

import * as v from 'valibot';

import { DOCUMENT_SCHEMA } from '../../lib/document/documentSchema.js';
import { findSendProblems } from '../../lib/document/sendChecks.js';
import { MAX_EMAILED_PDF_BYTES } from '../../lib/limits.js';
import { ID_SCHEMA } from '../../lib/schemas/fields.js';
import { PROPOSAL_MAIL_SCHEMA, VERSION_NUMBER_SCHEMA } from '../../lib/schemas/sending.js';
import { buildPdfName, PDF_TOO_LARGE_MESSAGE } from '../../lib/sending/proposalMail.js';
import { loadAccount } from '../shared/access.js';
import { sendMail } from '../shared/mail.js';
import { removeStoredFile, storePdf } from '../shared/media.js';
import { consumeMailQuota } from '../shared/rateLimits.js';
import { createRefusal } from '../shared/refusals.js';
import { buildProposalMail } from './proposalMail.js';
import { reserveSend } from './reserveSend.js';
import {
  completeSend,
  createLeaseExpiredError,
  markSendMailing,
  recoverExpiredSends,
  rollBackSend,
} from './sendRecords.js';

const PDF_HEADER = '%PDF-';

// Base64 in the request, and bytes in the handler.
const PDF_SCHEMA = v.pipe(
  v.string(),
  v.transform((base64) => Buffer.from(base64, 'base64')),
  v.maxLength(MAX_EMAILED_PDF_BYTES, PDF_TOO_LARGE_MESSAGE),
  v.check((bytes) => bytes.toString('latin1', 0, PDF_HEADER.length) === PDF_HEADER),
);

const REQUEST_ENTRIES = { sendId: ID_SCHEMA, proposalId: ID_SCHEMA };
const DRAFT_ENTRIES = { ...REQUEST_ENTRIES, document: DOCUMENT_SCHEMA, contentHash: ID_SCHEMA };
const MAIL_ENTRIES = { mail: PROPOSAL_MAIL_SCHEMA, pdf: PDF_SCHEMA };

export const SEND_SCHEMA = v.variant('kind', [
  v.object({ kind: v.literal('email'), ...DRAFT_ENTRIES, ...MAIL_ENTRIES }),
  // A shared PDF that is too large for a request is not stored, and is printed again when needed.
  v.object({ kind: v.literal('share'), ...DRAFT_ENTRIES, pdf: v.nullable(PDF_SCHEMA) }),
  v.object({
    kind: v.literal('resend'),
    versionNumber: VERSION_NUMBER_SCHEMA,
    ...REQUEST_ENTRIES,
    ...MAIL_ENTRIES,
  }),
]);

function assertDocumentSendable(document) {
  const [problem] = findSendProblems(document);
  if (problem) throw createRefusal('failed-precondition', problem.message, 'send-problem');
}

/** Runs the steps after the reservation. Resolves to { record, state } for completeSend. */
async function deliverVersion(reservation, { input, account, services }) {
  const { mail, pdf: pdfBytes, document } = input;
  const { version } = reservation;
  let { record } = reservation;
  try {
    if (pdfBytes && !record.isResend) {
      const pdfKey = await storePdf(services, { bytes: pdfBytes, name: buildPdfName(document) });
      record = { ...record, pdfKey };
    }
    if (mail) {
      await consumeMailQuota(account);
      record = await markSendMailing(record);
      await sendMail(buildProposalMail({ version, mail, sender: account.user, pdfBytes }));
    }
    return { record, state: 'sent' };
  } catch (error) {
    if (error.details?.reason === 'mail-unconfirmed') return { record, state: 'unconfirmed' };
    const isRolledBack = await rollBackSend(record);
    if (isRolledBack && record.pdfKey) await removeStoredFile(services, record.pdfKey);
    throw error;
  }
}

function buildResponse({ state, recipient, versionNumber }) {
  if (state === 'sent') return { versionNumber };
  const message = `The e-mail to ${recipient} may have been sent, but the mail server did not confirm it. Ask your client, or open the proposal to send it again.`;
  throw createRefusal('failed-precondition', message, 'mail-unconfirmed');
}

export async function sendProposal(input, { caller, services }) {
  if (input.document) assertDocumentSendable(input.document);
  const [account] = await Promise.all([loadAccount(caller.userId), recoverExpiredSends()]);

  const reservation = await reserveSend(input, account);
  if (reservation.record.state !== 'reserved') return buildResponse(reservation.record);

  const { record, state } = await deliverVersion(reservation, { input, account, services });
  if (!(await completeSend(record, state))) throw createLeaseExpiredError();
  return buildResponse({ ...record, state });
}
