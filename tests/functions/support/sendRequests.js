// Requests to sendProposal, as the app makes them.

import { randomUUID } from 'node:crypto';

import { arrangeProposal, arrangeUser, captureDraft } from '../../support/arrange.js';
import { createTextPdf } from '../../support/printSamples.js';

export const SENT_PDF = await createTextPdf(['The proposal as sent']);

export async function buildSendRequest(proposal) {
  return {
    kind: 'email',
    sendId: randomUUID(),
    proposalId: proposal.id,
    mail: { recipient: proposal.opportunity.clientEmail, message: 'Here it is.' },
    pdf: SENT_PDF.toString('base64'),
    ...(await captureDraft(proposal)),
  };
}

export function buildResendRequest({ proposalId, mail, pdf, document }) {
  return {
    kind: 'resend',
    sendId: randomUUID(),
    proposalId,
    versionNumber: document.version,
    mail,
    pdf,
  };
}

/** Resolves to a new user's draft, and the request that e-mails it to `recipient`. */
export async function arrangeSend({ userOptions, proposalOptions } = {}) {
  const user = await arrangeUser(userOptions);
  const proposal = await arrangeProposal(user, proposalOptions);
  const request = await buildSendRequest(proposal);
  return { user, proposal, request, recipient: request.mail.recipient };
}
