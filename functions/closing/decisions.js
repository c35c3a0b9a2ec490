// Builds the record of an acceptance or a rejection. Amounts come only from the frozen version.

import { createHash } from 'node:crypto';

import { calculateTotals } from '../../lib/pricing/totals.js';
import { getConsentText } from '../../lib/sending/acceptance.js';
import { saveVersion } from '../sending/versionStore.js';
import { requestSignedCopy } from './signedCopy.js';

/**
 * `input` is the output of SIGNED_ACCEPTANCE_SCHEMA or PAPER_ACCEPTANCE_SCHEMA. `source` holds the
 * `method`, the `decidedAt` timestamp, and what is known about who made the request. Returns the
 * stored decision.
 */
export function saveAcceptance(transaction, context, input, source) {
  const { documentJson } = context.version;
  const document = JSON.parse(documentJson);
  const { upgrades, grandTotal } = calculateTotals(document, input.upgradeIds);
  const decision = {
    ...source,
    signerName: input.signerName,
    signature: input.signature ?? null,
    signedOn: input.signedOn ?? null,
    consentText: input.hasConsented ? getConsentText(document) : null,
    upgradeIds: upgrades.map((upgrade) => upgrade.id),
    grandTotal,
    documentHash: createHash('sha256').update(documentJson).digest('hex'),
  };
  saveVersion(transaction, context, { status: 'accepted', decision });
  if (decision.signature) requestSignedCopy(transaction, context);
  return decision;
}

export function saveRejection(transaction, context, { reason }, source) {
  const decision = { ...source, decidedAt: Date.now(), reason };
  saveVersion(transaction, context, { status: 'rejected', decision });
}
