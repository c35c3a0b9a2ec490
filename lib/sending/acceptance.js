// When a sent version can be accepted, and how its acceptance is printed.
//
// A decision's `method` is 'link' (the homeowner's page), 'device' (signed on the contractor's
// device) or 'paper' (recorded by the contractor).

import { formatInstantInZone, formatLongDate, toCalendarDateInZone } from '../dates.js';
import { getDocumentNoun } from '../document/labels.js';

export function getConsentText(document) {
  return `I accept this ${getDocumentNoun(document)} and agree to sign it electronically.`;
}

/** Clamps `signedAt`, which comes from a device's clock, to the interval from `sentAt` to `now`. */
export function clampSigningTime({ signedAt, sentAt, now }) {
  return Math.min(Math.max(signedAt, sentAt), now);
}

function isExpired({ validUntil, timeZone }, now) {
  return validUntil !== null && validUntil < toCalendarDateInZone(now, timeZone);
}

/** Returns the reason why `version` cannot be accepted by `method`, or null if it can. */
export function findAcceptanceBlocker({ version, proposal, document, method, now }) {
  if (method === 'link' && version.linkWithdrawnAt) return 'withdrawn';
  if (version.decision) return version.status;
  if (proposal.version > version.version) return 'superseded';
  if (document.pricing.method === 'ballpark') return 'ballpark';
  if (document.pricing.method === 'none') return 'unpriced';
  // A paper copy may have been signed in time and recorded later.
  return method !== 'paper' && isExpired(version, now) ? 'expired' : null;
}

/** Returns the `acceptance` option of the HTML renderers for an accepted version. */
export function describeAcceptance({ decision, timeZone }) {
  const acceptedOn = decision.signedOn
    ? formatLongDate(decision.signedOn)
    : formatInstantInZone(decision.decidedAt, timeZone);
  return { ...decision, acceptedOn };
}
