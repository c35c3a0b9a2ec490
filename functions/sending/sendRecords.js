// The state transitions of a send record, after its reservation.
//
//   reserved -> mailing -> sent          the mail server accepted it (a share skips mailing)
//               mailing -> unconfirmed   the outcome is unknown
//   reserved or mailing -> (deleted)     nothing was delivered, so the same id may start again
//
// A record in progress has a lease that outlasts the function, so an expired lease means a crash.

import { getVersionPath } from '../../lib/documentPaths.js';
import {
  deleteDocument,
  readCollection,
  readDocument,
  runTransaction,
  writeDocument,
} from '../shared/documents.js';
import { createRetryableError } from '../shared/refusals.js';
import { loadVersionContext, saveVersion } from './versionStore.js';

export const SEND_TIMEOUT_SECONDS = 120;
export const SEND_LEASE_MS = (SEND_TIMEOUT_SECONDS + 10) * 1000;

const MAX_RECOVERY_COUNT = 20;

export function isInProgress({ state }) {
  return state === 'reserved' || state === 'mailing';
}

/**
 * Runs `operation(transaction)` if the stored record still has the attempt and state of `record`.
 * Resolves to false if another process has changed it.
 */
function runTransition(record, operation) {
  return runTransaction(async (transaction) => {
    const stored = await readDocument(`sends/${record.id}`, transaction);
    if (stored?.attemptId !== record.attemptId || stored.state !== record.state) return false;
    await operation(transaction);
    return true;
  });
}

export function createLeaseExpiredError() {
  return createRetryableError('Sending took too long and will be tried again.', 'lease-expired');
}

/** Records that a mail is about to leave. Resolves to the updated record. */
export async function markSendMailing(record) {
  const fields = { state: 'mailing', pdfKey: record.pdfKey };
  const isUpdated = await runTransition(record, (transaction) =>
    writeDocument(transaction, `sends/${record.id}`, fields),
  );
  if (!isUpdated) throw createLeaseExpiredError();
  return { ...record, ...fields };
}

function buildFirstSendFields(version, { pdfKey }, state) {
  const mediaKeys = pdfKey ? [...version.mediaKeys, pdfKey] : version.mediaKeys;
  return { status: state, sentAt: Date.now(), pdfKey, mediaKeys };
}

function buildResendFields({ status }, { recipient }) {
  return {
    status: status === 'unconfirmed' ? 'sent' : status,
    resentAt: Date.now(),
    resentTo: recipient,
  };
}

/**
 * Ends the send in `state`, 'sent' or 'unconfirmed'. An unconfirmed version is also frozen and
 * counted, because the homeowner may hold its PDF and link. Resolves as runTransition does.
 */
export function completeSend(record, state) {
  return runTransition(record, async (transaction) => {
    const context = await loadVersionContext(record.proposalId, record.versionNumber, transaction);
    writeDocument(transaction, `sends/${record.id}`, { state, leaseExpiresAt: null });
    if (context && !record.isResend) {
      saveVersion(transaction, context, buildFirstSendFields(context.version, record, state));
    } else if (context && state === 'sent') {
      saveVersion(transaction, context, buildResendFields(context.version, record));
    }
  });
}

async function removePendingVersion(transaction, { proposalId, versionNumber, usagePath }) {
  const versionPath = getVersionPath(proposalId, versionNumber);
  const version = await readDocument(versionPath, transaction);
  const usage = await readDocument(usagePath, transaction);
  if (usage) writeDocument(transaction, usagePath, { sendCount: usage.sendCount - 1 });
  if (version) deleteDocument(transaction, `links/${version.linkToken}`);
  deleteDocument(transaction, versionPath);
}

/** Rolls back the reservation of a send that delivered nothing. */
export function rollBackSend(record) {
  return runTransition(record, async (transaction) => {
    if (!record.isResend) await removePendingVersion(transaction, record);
    deleteDocument(transaction, `sends/${record.id}`);
  });
}

/** Ends the sends of any user whose process crashed, whether or not their client retries. */
export async function recoverExpiredSends() {
  const records = await readCollection({
    path: 'sends',
    where: [['leaseExpiresAt', '<=', Date.now()]],
    limit: MAX_RECOVERY_COUNT,
  });
  for (const record of records) {
    await (record.state === 'mailing' ? completeSend(record, 'unconfirmed') : rollBackSend(record));
  }
}
