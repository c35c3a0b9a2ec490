// What a contractor does to a sent version: take a signature, record an answer, withdraw the link.

import * as v from 'valibot';

import { getProposalPath } from '../../lib/documentPaths.js';
import { calculateTotals } from '../../lib/pricing/totals.js';
import {
  DEVICE_ACCEPTANCE_SCHEMA,
  PAPER_ACCEPTANCE_SCHEMA,
  REJECTION_SCHEMA,
} from '../../lib/schemas/closing.js';
import { ID_SCHEMA } from '../../lib/schemas/fields.js';
import { VERSION_NUMBER_SCHEMA } from '../../lib/schemas/sending.js';
import { clampSigningTime, findAcceptanceBlocker } from '../../lib/sending/acceptance.js';
import { BLOCKER_MESSAGES } from '../../lib/sending/versionStatus.js';
import { createUnsentRefusal, loadVersionContext, saveVersion } from '../sending/versionStore.js';
import { loadOwnedDocument } from '../shared/access.js';
import { runTransaction } from '../shared/documents.js';
import { createRefusal } from '../shared/refusals.js';
import { saveAcceptance, saveRejection } from './decisions.js';

function createActionSchema(action, schema) {
  return v.object({
    action: v.literal(action),
    proposalId: ID_SCHEMA,
    versionNumber: VERSION_NUMBER_SCHEMA,
    ...schema?.entries,
  });
}

export const VERSION_ACTION_SCHEMA = v.variant('action', [
  createActionSchema('sign', DEVICE_ACCEPTANCE_SCHEMA),
  createActionSchema('recordAcceptance', PAPER_ACCEPTANCE_SCHEMA),
  createActionSchema('recordRejection', REJECTION_SCHEMA),
  createActionSchema('reopen'),
  createActionSchema('withdrawLink'),
  createActionSchema('restoreLink'),
]);

function createBlockerRefusal(blocker) {
  return createRefusal('failed-precondition', BLOCKER_MESSAGES[blocker], blocker);
}

function isRepeatedAcceptance({ status, decision, documentJson }, input, method) {
  if (status !== 'accepted') return false;
  const { upgrades } = calculateTotals(JSON.parse(documentJson), input.upgradeIds);
  return (
    decision.method === method &&
    decision.signerName === input.signerName &&
    decision.upgradeIds.length === upgrades.length &&
    upgrades.every(({ id }) => decision.upgradeIds.includes(id))
  );
}

function acceptVersion(transaction, context, input, source) {
  const { version, proposal } = context;
  const { method, decidedAt } = source;
  if (isRepeatedAcceptance(version, input, method)) return;
  const document = JSON.parse(version.documentJson);
  const blocker = findAcceptanceBlocker({ version, proposal, document, method, now: decidedAt });
  if (blocker) throw createBlockerRefusal(blocker);
  saveAcceptance(transaction, context, input, { ...source, recordedBy: proposal.ownerId });
}

const ACTIONS = {
  // A signature taken offline can arrive days later, even after the version has expired.
  sign(transaction, context, input) {
    const receivedAt = Date.now();
    const { sentAt } = context.version;
    const decidedAt = clampSigningTime({ signedAt: input.signedAt, sentAt, now: receivedAt });
    acceptVersion(transaction, context, input, { method: 'device', decidedAt, receivedAt });
  },

  recordAcceptance: (transaction, context, input) =>
    acceptVersion(transaction, context, input, { method: 'paper', decidedAt: Date.now() }),

  recordRejection(transaction, context, input) {
    const { version, proposal } = context;
    if (version.status === 'accepted') throw createBlockerRefusal('accepted');
    if (version.status === 'rejected') return;
    saveRejection(transaction, context, input, { method: 'paper', recordedBy: proposal.ownerId });
  },

  reopen(transaction, context) {
    const { status } = context.version;
    if (status === 'accepted') throw createBlockerRefusal('accepted');
    if (status === 'rejected') {
      saveVersion(transaction, context, { status: 'sent', decision: null });
    }
  },

  withdrawLink(transaction, context) {
    if (context.version.linkWithdrawnAt) return;
    saveVersion(transaction, context, { linkWithdrawnAt: Date.now() });
  },

  restoreLink: (transaction, context) =>
    saveVersion(transaction, context, { linkWithdrawnAt: null }),
};

/** Every action is idempotent, because the app repeats a request whose reply was lost. */
export function updateVersion(input, { caller }) {
  const { action, proposalId, versionNumber } = input;
  return runTransaction(async (transaction) => {
    await loadOwnedDocument(getProposalPath(proposalId), caller.userId, transaction);
    const context = await loadVersionContext(proposalId, versionNumber, transaction);
    if (!context || context.version.status === 'pending') throw createUnsentRefusal();
    ACTIONS[action](transaction, context, input);
  });
}
