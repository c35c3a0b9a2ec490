// What the holder of a private link can read and do. The token is their only credential.

import { getDocumentNoun } from '../../lib/document/labels.js';
import { getVersionPath } from '../../lib/documentPaths.js';
import { formatMoney } from '../../lib/money.js';
import { findAcceptanceBlocker } from '../../lib/sending/acceptance.js';
import { readLink } from '../sending/links.js';
import { loadVersionContext, saveVersion } from '../sending/versionStore.js';
import { runTransaction } from '../shared/documents.js';
import { sendPush } from '../shared/push.js';
import { saveAcceptance, saveRejection } from './decisions.js';

const MAX_PUSH_BODY_LENGTH = 200;

/**
 * Resolves to the version context of `token` with its `document` and its `blocker` (see
 * findAcceptanceBlocker), or to null if the token opens nothing.
 */
export async function loadLinkContext(token, transaction) {
  const link = await readLink(token);
  const context =
    link && (await loadVersionContext(link.proposalId, link.versionNumber, transaction));
  if (!context) return null;

  const { proposal, opportunity, version } = context;
  const document = JSON.parse(version.documentJson);
  const isRevoked = version.linkToken !== token || proposal.deleted || opportunity.deleted;
  const blocker = isRevoked
    ? 'withdrawn'
    : findAcceptanceBlocker({ version, proposal, document, method: 'link', now: Date.now() });
  return { ...context, document, blocker };
}

/** Runs `write` in a transaction, then pushes to the contractor the { title, body } it returns. */
async function updateThroughLink({ token, services }, write) {
  const { context, notice } = await runTransaction(async (transaction) => {
    const current = await loadLinkContext(token, transaction);
    return { context: current, notice: current && write(transaction, current) };
  });
  if (!notice) return;
  const { proposal, version } = context;
  await sendPush(services, proposal.ownerId, {
    title: notice.title,
    body: notice.body.slice(0, MAX_PUSH_BODY_LENGTH),
    path: `/${getVersionPath(proposal.id, version.version)}`,
  });
}

export function recordView(request) {
  return updateThroughLink(request, (transaction, context) => {
    const { version, document, blocker } = context;
    if (version.viewedAt || version.decision || blocker === 'withdrawn') return null;
    // A view proves that an unconfirmed mail arrived.
    saveVersion(transaction, context, { status: 'sent', viewedAt: Date.now() });
    return {
      title: `${document.client.name} viewed your ${getDocumentNoun(document)}`,
      body: document.title,
    };
  });
}

/** Does nothing if the version cannot be accepted, so the first of two acceptances wins. */
export function acceptThroughLink(request, input) {
  return updateThroughLink(request, (transaction, context) => {
    if (context.blocker) return null;
    const source = { method: 'link', decidedAt: Date.now(), ...request.visitor };
    const { grandTotal } = saveAcceptance(transaction, context, input, source);
    return {
      title: `${input.signerName} accepted your ${getDocumentNoun(context.document)}`,
      body: `${context.document.title} · ${formatMoney(grandTotal)}`,
    };
  });
}

export function declineThroughLink(request, input) {
  return updateThroughLink(request, (transaction, context) => {
    if (context.blocker) return null;
    const { client, title } = context.document;
    saveRejection(transaction, context, input, { method: 'link', ...request.visitor });
    return {
      title: `${client.name} declined your ${getDocumentNoun(context.document)}`,
      body: input.reason || title,
    };
  });
}
