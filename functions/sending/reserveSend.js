// The first step of a send: one transaction that counts it and writes its version as pending.

import { randomUUID } from 'node:crypto';

import { lacksAcceptedTerms } from '../../lib/document/acceptedTerms.js';
import { listDocumentFiles } from '../../lib/document/traversal.js';
import {
  getOpportunityPath,
  getProposalPath,
  getUsagePath,
  getVersionPath,
} from '../../lib/documentPaths.js';
import { FREE_SENDS_PER_MONTH } from '../../lib/limits.js';
import { getUsageMonth } from '../../lib/plan.js';
import { calculateTotals } from '../../lib/pricing/totals.js';
import { loadOwnedDocument } from '../shared/access.js';
import { readDocument, runTransaction, writeDocument } from '../shared/documents.js';
import { createRefusal, createRetryableError } from '../shared/refusals.js';
import { createLink } from './links.js';
import { isInProgress, SEND_LEASE_MS } from './sendRecords.js';
import { createUnsentRefusal } from './versionStore.js';

function createInProgressError() {
  return createRetryableError('This proposal is being sent right now.', 'send-in-progress');
}

/** Increments the month's send count, and resolves to the path of its usage document. */
async function countSend(transaction, { company, plan }) {
  const usagePath = getUsagePath(company.id, getUsageMonth(Date.now(), company.timeZone));
  const sendCount = (await readDocument(usagePath, transaction))?.sendCount ?? 0;
  if (plan === 'free' && sendCount >= FREE_SENDS_PER_MONTH) {
    const message = `The free plan sends ${FREE_SENDS_PER_MONTH} proposals a month. Upgrade to Pro to send this one.`;
    throw createRefusal('resource-exhausted', message, 'send-limit');
  }
  writeDocument(transaction, usagePath, { sendCount: sendCount + 1 });
  return usagePath;
}

function buildPendingVersion({ document, contentHash, mail }, { user, company }) {
  const storageKeys = listDocumentFiles(document).map((file) => file.storageKey);
  return {
    version: document.version,
    ownerId: user.id,
    status: 'pending',
    documentJson: JSON.stringify(document),
    contentHash,
    grandTotal: calculateTotals(document)?.grandTotal ?? null,
    validUntil: document.validUntil,
    timeZone: company.timeZone,
    channel: mail ? 'email' : 'share',
    recipient: mail?.recipient ?? null,
    mediaKeys: storageKeys.filter(Boolean),
    pdfKey: null,
    signedPdfKey: null,
    sentAt: null,
    resentAt: null,
    resentTo: null,
    viewedAt: null,
    decision: null,
  };
}

// A queued document can predate another device's send, or the client's acceptance.
function requireCurrentDocument(document, proposal) {
  if (document.version !== (proposal.version ?? 0) + 1) {
    const message = 'Another version was sent in the meantime. Review this one and send it again.';
    throw createRefusal('failed-precondition', message, 'version-conflict');
  }
  if (lacksAcceptedTerms(document, proposal)) {
    const message = 'Your client accepted in the meantime. Review this version and send it again.';
    throw createRefusal('failed-precondition', message, 'version-conflict');
  }
}

async function reserveNewVersion(transaction, { input, account, proposal }) {
  requireCurrentDocument(input.document, proposal);
  const versionNumber = input.document.version;
  const versionPath = getVersionPath(proposal.id, versionNumber);
  if (await readDocument(versionPath, transaction)) throw createInProgressError();

  const usagePath = await countSend(transaction, account);
  const link = createLink(transaction, proposal.id, versionNumber);
  const version = { ...buildPendingVersion(input, account), ...link };
  writeDocument(transaction, versionPath, version);
  return { version, usagePath };
}

async function reserveResend(transaction, { input, proposal }) {
  const versionPath = getVersionPath(proposal.id, input.versionNumber);
  const version = await readDocument(versionPath, transaction);
  if (!version || version.status === 'pending') throw createUnsentRefusal();
  if (!version.linkWithdrawnAt) return { version, usagePath: null };

  // The withdrawn link stays withdrawn, and the mail carries a new one.
  const link = createLink(transaction, proposal.id, version.version);
  writeDocument(transaction, versionPath, link);
  return { version: { ...version, ...link }, usagePath: null };
}

/**
 * Resolves to { record, version }. If `input.sendId` has already ended, `record` is in its final
 * state and nothing is written.
 */
export function reserveSend(input, account) {
  const userId = account.user.id;
  const recordId = `${userId}_${input.sendId}`;

  return runTransaction(async (transaction) => {
    const existingRecord = await readDocument(`sends/${recordId}`, transaction);
    if (existingRecord && isInProgress(existingRecord)) throw createInProgressError();
    if (existingRecord) return { record: existingRecord, version: null };

    const proposal = await loadOwnedDocument(
      getProposalPath(input.proposalId),
      userId,
      transaction,
    );
    await loadOwnedDocument(getOpportunityPath(proposal.opportunityId), userId, transaction);
    const reserveVersion = input.kind === 'resend' ? reserveResend : reserveNewVersion;
    const { version, usagePath } = await reserveVersion(transaction, { input, account, proposal });

    const fields = {
      userId,
      proposalId: proposal.id,
      versionNumber: version.version,
      recipient: input.mail?.recipient ?? null,
      isResend: input.kind === 'resend',
      usagePath,
      pdfKey: null,
      state: 'reserved',
      attemptId: randomUUID(),
      leaseExpiresAt: Date.now() + SEND_LEASE_MS,
    };
    writeDocument(transaction, `sends/${recordId}`, fields);
    return { record: { ...fields, id: recordId }, version };
  });
}
