// The notice at the top of the homeowner's page: the answer given, or why none can be.

import { formatLongDate } from '../../../lib/dates.js';
import { getDocumentNoun, isChangeOrder } from '../../../lib/document/labels.js';
import { html } from '../../../lib/html.js';
import { formatMoney } from '../../../lib/money.js';
import { getSignedCopyAddress } from '../../../lib/sending/versionStatus.js';

function describeAcceptedVersion({ version, document }) {
  const { signerName, signature, grandTotal } = version.decision;
  const address = getSignedCopyAddress(version, document);
  const copyNote = signature && address ? ` A signed copy goes to ${address}.` : '';
  return {
    tone: 'success',
    title: 'Accepted. Thank you!',
    message: `${signerName} accepted this ${getDocumentNoun(document)} for ${formatMoney(grandTotal)}.${copyNote}`,
  };
}

function describeRejectedVersion({ document }) {
  const acceptanceNote = isChangeOrder(document) ? ' What you accepted earlier is unchanged.' : '';
  return {
    tone: 'neutral',
    title: `This ${getDocumentNoun(document)} was declined`,
    message: `${document.company.name} has your answer.${acceptanceNote} If you change your mind, get in touch.`,
  };
}

function describeLaterVersion({ document, proposal }) {
  return {
    tone: 'neutral',
    title: 'There is a newer version',
    message: `This is version ${document.version}. ${document.company.name} has since sent version ${proposal.version}, which has its own link.`,
  };
}

const NOTICES_BY_BLOCKER = {
  accepted: describeAcceptedVersion,
  rejected: describeRejectedVersion,
  superseded: ({ document }) => ({
    tone: 'warning',
    title: 'There is a newer version',
    message: `This one can no longer be accepted. Open the latest link from ${document.company.name}.`,
  }),
  expired: ({ document }) => ({
    tone: 'warning',
    title: `This ${getDocumentNoun(document)} has expired`,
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
  const { proposal, version } = page;
  const isRevisedSinceDecision = version.decision && proposal.version > version.version;
  return [
    page.isPreview &&
      renderNotice({
        tone: 'neutral',
        title: 'Preview',
        message: 'This is what your client sees. It doesn’t count as a view, and signing is off.',
      }),
    page.blocker && renderNotice(NOTICES_BY_BLOCKER[page.blocker](page)),
    isRevisedSinceDecision && renderNotice(describeLaterVersion(page)),
  ];
}
