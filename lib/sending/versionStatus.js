// How the state of a sent version is worded for the contractor.

const STATUSES = {
  unconfirmed: { label: 'May have been sent', tone: 'amber' },
  sent: { label: 'Sent', tone: 'blue' },
  viewed: { label: 'Viewed', tone: 'blue' },
  accepted: { label: 'Accepted', tone: 'green' },
  rejected: { label: 'Declined', tone: 'red' },
};

/** A message for each result of findAcceptanceBlocker that applies to the contractor. */
export const BLOCKER_MESSAGES = {
  accepted: 'This version has already been accepted.',
  rejected: 'This version was declined. Reopen it to take an acceptance.',
  superseded: 'A newer version has been sent. Only the latest one can be accepted.',
  ballpark: 'A ballpark can’t be accepted. Edit the proposal and send a firm price.',
  unpriced: 'A scope review has no price to accept. Edit the proposal and send a firm price.',
  expired: 'This version has expired. Edit the proposal and send it with a new date.',
};

/** Returns { label, tone } for a version, or for a proposal, which mirrors its latest version. */
export function describeVersionStatus({ status, viewedAt }) {
  return STATUSES[status === 'sent' && viewedAt ? 'viewed' : status];
}

function describeDecision({ status, decision }) {
  if (status === 'rejected') {
    return decision.method === 'link' ? 'Declined online' : 'Recorded as declined';
  }
  const labelsByMethod = {
    link: `Signed online by ${decision.signerName}`,
    device: `Signed in person by ${decision.signerName}`,
    paper: `Paper acceptance by ${decision.signerName} recorded`,
  };
  return labelsByMethod[decision.method];
}

function describeFirstSend({ channel, status, recipient }) {
  if (channel === 'share') return 'Shared as a PDF';
  return status === 'unconfirmed' ? `E-mail to ${recipient} not confirmed` : `Sent to ${recipient}`;
}

/** Returns the history of `version` as [{ kind, label, occurredAt }], oldest first. */
export function listVersionEvents(version) {
  const { sentAt, resentAt, resentTo, viewedAt, linkWithdrawnAt, decision } = version;
  return [
    { kind: 'sent', label: describeFirstSend(version), occurredAt: sentAt },
    { kind: 'resent', label: `Resent to ${resentTo}`, occurredAt: resentAt },
    { kind: 'viewed', label: 'Viewed online', occurredAt: viewedAt },
    { kind: 'withdrawn', label: 'Link withdrawn', occurredAt: linkWithdrawnAt },
    decision && {
      kind: version.status,
      label: describeDecision(version),
      occurredAt: decision.decidedAt,
    },
  ]
    .filter((event) => event?.occurredAt)
    .sort((left, right) => left.occurredAt - right.occurredAt);
}

/** Returns the address last used for the client of `version`, or ''. */
export function getClientAddress(version, document) {
  return version.resentTo ?? version.recipient ?? document.client.email;
}

export function wasMailed({ recipient, resentTo }) {
  return Boolean(recipient ?? resentTo);
}

/** Returns '' if the link is withdrawn, because it may have been mailed to the wrong person. */
export function getSignedCopyAddress(version, document) {
  return version.linkWithdrawnAt ? '' : getClientAddress(version, document);
}
