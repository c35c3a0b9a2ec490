// Reads and writes a version, keeping its proposal's summary and its opportunity's stage current.

import { buildAcceptedTerms } from '../../lib/document/acceptedTerms.js';
import { getOpportunityPath, getProposalPath, getVersionPath } from '../../lib/documentPaths.js';
import { buildStageChange } from '../../lib/stages.js';
import { readDocument, writeDocument, writeStampedDocument } from '../shared/documents.js';
import { createRefusal } from '../shared/refusals.js';

const UNDELIVERED_STATUSES = ['pending', 'unconfirmed'];

export function createUnsentRefusal() {
  return createRefusal('not-found', 'This version has not been sent yet.', 'no-version');
}

/** Resolves to { proposal, opportunity, version }, or to null if any of them does not exist. */
export async function loadVersionContext(proposalId, versionNumber, transaction) {
  const [proposal, version] = await Promise.all([
    readDocument(getProposalPath(proposalId), transaction),
    readDocument(getVersionPath(proposalId, versionNumber), transaction),
  ]);
  if (!proposal || !version) return null;
  const opportunity = await readDocument(getOpportunityPath(proposal.opportunityId), transaction);
  return opportunity && { proposal, opportunity, version };
}

// A deleted proposal can be restored after its opportunity was offered to, or taken by, another.
function canChangeStage(proposal, opportunity) {
  return proposal.ownerId === opportunity.ownerId && opportunity.stage !== 'offered';
}

function getNextStage(stage, previousStatus, status) {
  if (status === 'accepted' || stage === 'won') return 'won';
  return UNDELIVERED_STATUSES.includes(previousStatus) ? 'sent' : stage;
}

function updateOpportunity(transaction, opportunity, stage) {
  const now = Date.now();
  writeStampedDocument(transaction, getOpportunityPath(opportunity.id), opportunity, {
    firstSentAt: opportunity.firstSentAt ?? now,
    updatedAt: now,
    ...(stage !== opportunity.stage && buildStageChange(opportunity, stage, now)),
  });
}

function updateProposal(transaction, proposal, version) {
  writeStampedDocument(transaction, getProposalPath(proposal.id), proposal, {
    version: version.version,
    status: version.status,
    sentAt: version.sentAt,
    viewedAt: version.viewedAt,
    sentValidUntil: version.validUntil,
    ...(version.status === 'accepted' && buildAcceptedTerms(proposal, version)),
  });
}

/** Writes `fields` to the version of a context that was loaded in `transaction`. */
export function saveVersion(transaction, { proposal, opportunity, version }, fields) {
  const savedVersion = { ...version, ...fields };
  const { status } = savedVersion;
  writeDocument(transaction, getVersionPath(proposal.id, version.version), fields);
  if (version.version >= (proposal.version ?? 0)) {
    updateProposal(transaction, proposal, savedVersion);
  }
  const affectsStage = status !== version.status && !UNDELIVERED_STATUSES.includes(status);
  if (affectsStage && canChangeStage(proposal, opportunity)) {
    const stage = getNextStage(opportunity.stage, version.status, status);
    updateOpportunity(transaction, opportunity, stage);
  }
}
