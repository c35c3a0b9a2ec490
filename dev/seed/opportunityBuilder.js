// Builds the documents of a sample opportunity.

import { randomUUID } from 'node:crypto';

import { getDetailsPath, getOpportunityPath } from '../../lib/documentPaths.js';
import { buildSearchTokens } from '../../lib/pipeline/clientSearch.js';

/** Returns { opportunity, documents }. `fields` may set any field of the card or its details. */
export function buildOpportunity({ userId, companyId }, fields = {}) {
  const {
    id = randomUUID(),
    clientEmail = `client-${id.slice(-12)}@example.com`,
    clientPhone = '(503) 555-0199',
    notes = '',
    stage = 'new',
    createdAt = Date.now(),
    ...cardFields
  } = fields;
  const details = { clientEmail, clientPhone, notes };
  const card = {
    ownerId: userId,
    ownerCompanyId: companyId,
    createdBy: userId,
    clientName: 'Jordan Sample',
    address: '12 Sample Lane, Portland, OR',
    projectTypes: ['kitchen'],
    stage,
    stageHistory: [{ stage, changedAt: createdAt }],
    createdAt,
    updatedAt: createdAt,
    ...cardFields,
  };
  card.searchTokens = buildSearchTokens(card);
  return {
    opportunity: { id, ...card, ...details },
    documents: { [getOpportunityPath(id)]: card, [getDetailsPath(id)]: details },
  };
}
