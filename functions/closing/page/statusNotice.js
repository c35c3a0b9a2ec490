// The notice at the top of the homeowner's page: the answer given, or why none can be.

import { formatLongDate } from '../../../lib/dates.js';
import { html } from '../../../lib/html.js';
import { formatMoney } from '../../../lib/money.js';
import { getSignedCopyAddress } from '../../../lib/sending/versionStatus.js';

function describeAccepted({ version, document }) {
  const { signerName, signature, grandTotal } = version.decision;
  const address = getSignedCopyAddress(version, document);
  const copyNote = signature && address ? ` A signed copy goes to ${address}.` : '';
  return {
    tone: 'success',
    title: 'Accepted. Thank you!',
    message: `${signerName} accepted this proposal for ${formatMoney(grandTotal)}.${copyNote}`,
  };
}

const NOTICES_BY_BLOCKER = {
  accepted: describeAccepted,
  rejected: ({ document }) => ({
    tone: 'neutral',
    title: 'This proposal was declined',
    message: `${document.company.name} has your answer. If you change your mind, get in touch.`,
  }),
  superseded: ({ document }) => ({
    tone: 'warning',
    title: 'There is a newer version',
    message: `This one can no longer be accepted. Open the latest link from ${document.company.name}.`,
  }),
  expired: ({ document }) => ({
    tone: 'warning',
    title: 'This proposal has expired',
    message: `It was valid until ${formatLongDate(document.validUntil)}. Ask ${document.company.name} for an updated one.`,
  }),
  ballpark: ({ document }) => ({
    tone: 'neutral',
    title: 'This is a ballpark estimate',
    message: `A range can’t be accepted. When you are ready, ask ${document.company.name} for a firm price.`,
  }),
  unpriced: ({ document }) => ({
    tone: 'neutral',
    title: 'This is for your review',
    message: `It has no price yet, so it can’t be accepted. Tell ${document.company.name} what to add or change.`,
  }),
};

function renderNotice({ tone, title, message }) {
  return html`<div class="notice ${tone}" role="status">
    <p class="notice-title">${title}</p>
    <p>${message}</p>
  </div>`;
}

export function renderStatusNotices(page) {
  return [
    page.isPreview &&
      renderNotice({
        tone: 'neutral',
        title: 'Preview',
        message: 'This is what your client sees. It doesn’t count as a view, and signing is off.',
      }),
    page.blocker && renderNotice(NOTICES_BY_BLOCKER[page.blocker](page)),
  ];
}
