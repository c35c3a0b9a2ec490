// Stores the signed copy of an accepted version and mails it to both parties.
//
// The acceptance creates a task document, whose trigger does the work. The signer therefore does
// not wait for it, and the platform retries it after a failure.

import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';

import {
  formatProposalNumber,
  getDocumentKind,
  getDocumentNoun,
  isChangeOrder,
} from '../../lib/document/labels.js';
import { getProposalPath, getVersionPath } from '../../lib/documentPaths.js';
import { formatMoney } from '../../lib/money.js';
import { EMAIL_SCHEMA } from '../../lib/schemas/fields.js';
import { describeAcceptance } from '../../lib/sending/acceptance.js';
import { buildPdfName, PDF_MIME_TYPE } from '../../lib/sending/proposalMail.js';
import { getSignedCopyAddress } from '../../lib/sending/versionStatus.js';
import { getMailBrand } from '../sending/proposalMail.js';
import { loadVersionContext } from '../sending/versionStore.js';
import { loadAccount } from '../shared/access.js';
import { readDocument, runTransaction, writeDocument } from '../shared/documents.js';
import { sendMail } from '../shared/mail.js';
import { readStoredFile, storePdf } from '../shared/media.js';
import { consumeMailQuota } from '../shared/rateLimits.js';
import { buildAppUrl } from '../shared/settings.js';

// A retry would fail again, or could deliver a duplicate.
const FINAL_FAILURE_REASONS = ['address-refused', 'mail-unconfirmed'];

export function getSignedCopyPath(proposalId, versionNumber) {
  return `${getProposalPath(proposalId)}/signedCopies/${versionNumber}`;
}

export function requestSignedCopy(transaction, { proposal, version }) {
  const path = getSignedCopyPath(proposal.id, version.version);
  writeDocument(transaction, path, { pendingParties: ['contractor', 'client'] });
}

function saveFields(path, fields) {
  return runTransaction(async (transaction) => writeDocument(transaction, path, fields));
}

async function loadSignedPdf(services, { proposal, version, document, name }) {
  if (version.signedPdfKey) return readStoredFile(services, version.signedPdfKey);
  const { createSignedPdf } = await import('./signedPdf.js');
  const bytes = await createSignedPdf(services, version, document);
  const signedPdfKey = await storePdf(services, { bytes, name });
  if (signedPdfKey) {
    const mediaKeys = [...version.mediaKeys, signedPdfKey];
    await saveFields(getVersionPath(proposal.id, version.version), { signedPdfKey, mediaKeys });
  }
  return bytes;
}

function listAcceptanceFacts(version, document) {
  const { signerName, acceptedOn, grandTotal } = describeAcceptance(version);
  return [
    { label: getDocumentKind(document), value: formatProposalNumber(document) },
    { label: 'Signed by', value: signerName },
    { label: 'Signed on', value: acceptedOn },
    { label: 'Accepted total', value: formatMoney(grandTotal) },
  ];
}

function formatVersionedTitle({ title, version }) {
  return version > 1 ? `${title} (version ${version})` : title;
}

function mailContractor({ account, proposal, version, document, attachments }) {
  const outcome = isChangeOrder(document) ? 'now includes the changes' : 'is now marked as won';
  return sendMail({
    to: account.user.email,
    subject: `Signed: ${formatVersionedTitle(document)} for ${document.client.name}`,
    content: {
      heading: `${version.decision.signerName} accepted your ${getDocumentNoun(document)}`,
      paragraphs: [`${document.title} ${outcome}. The signed copy is attached.`],
      facts: listAcceptanceFacts(version, document),
      action: {
        label: 'Open in Miterline',
        url: buildAppUrl(`/${getVersionPath(proposal.id, version.version)}`),
      },
    },
    attachments,
  });
}

async function mailClient({ account, version, document, attachments }) {
  const address = v.safeParse(EMAIL_SCHEMA, getSignedCopyAddress(version, document));
  if (!address.success) return;
  const { company } = document;
  await consumeMailQuota(account);
  await sendMail({
    to: address.output,
    fromName: company.name,
    replyTo: { name: account.user.name, address: account.user.email },
    subject: `Your signed copy: ${formatVersionedTitle(document)}`,
    content: {
      brand: getMailBrand(document),
      heading: `Thank you. Your ${getDocumentNoun(document)} is signed.`,
      paragraphs: [`Your signed copy is attached. ${company.name} has received one too.`],
      facts: listAcceptanceFacts(version, document),
      footnote: `Replies go to ${account.user.email}.`,
    },
    attachments,
  });
}

async function mailParty(party, details) {
  try {
    await (party === 'client' ? mailClient(details) : mailContractor(details));
  } catch (error) {
    if (!FINAL_FAILURE_REASONS.includes(error.details?.reason)) throw error;
    logger.warn(`The signed copy for the ${party} ended with ${error.details.reason}.`);
  }
}

/** Handles the creation of a task document. A repeat mails only the parties still pending. */
export async function deliverSignedCopy({ proposalId, versionNumber }, services) {
  const taskPath = getSignedCopyPath(proposalId, versionNumber);
  const task = await readDocument(taskPath);
  const context = await loadVersionContext(proposalId, versionNumber);
  if (!task?.pendingParties.length || !context) return;

  const document = JSON.parse(context.version.documentJson);
  const name = buildPdfName(document, { isSigned: true });
  const account = await loadAccount(context.proposal.ownerId);
  const bytes = await loadSignedPdf(services, { ...context, document, name });
  const attachments = [{ filename: name, content: bytes, contentType: PDF_MIME_TYPE }];

  for (const [index, party] of task.pendingParties.entries()) {
    await mailParty(party, { ...context, account, document, attachments });
    await saveFields(taskPath, { pendingParties: task.pendingParties.slice(index + 1) });
  }
}
