// The signature block: blank lines for paper, or the record of an acceptance.

import { html } from '../../html.js';
import { formatMoney } from '../../money.js';
import { calculateTotals, listOptionalUpgrades } from '../../pricing/totals.js';
import { formatProposalNumber, getDocumentKind, getDocumentNoun } from '../labels.js';
import { renderFact, renderHeading } from './blocks.js';

/** The size of the coordinate system of a drawn signature's path. */
export const SIGNATURE_SIZE = { width: 600, height: 200 };

function renderSignature({ signerName, signature }) {
  if (!signature) return html`<p class="secondary">Signed on paper</p>`;
  if (signature.kind === 'typed') return html`<p class="typed-signature">${signerName}</p>`;
  return html`<svg
    class="drawn-signature"
    viewBox="0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}"
    preserveAspectRatio="xMinYMax meet"
    role="img"
    aria-label="Signature of ${signerName}"
  >
    <path d="${signature.path}" />
  </svg>`;
}

function renderSignatureLine({ role, name, signature }) {
  return html`<div class="signer">
    <div class="signature-space">${signature}</div>
    <div class="signature-labels caption">
      <p>${role}</p>
      ${!signature && html`<p>Date</p>`}
    </div>
    <p class="strong"><bdi>${name}</bdi></p>
  </div>`;
}

/**
 * `acceptance` is { signerName, signature, acceptedOn (text), upgradeIds, documentHash }.
 * `signature` is { kind: 'typed' }, { kind: 'drawn', path }, or null for an acceptance on paper.
 */
export function renderAcceptance(document, acceptance) {
  const { upgrades, grandTotal } = calculateTotals(document, acceptance.upgradeIds);
  const facts = [
    { label: 'Accepted', value: acceptance.acceptedOn },
    { label: 'Accepted total', value: formatMoney(grandTotal) },
    { label: 'Chosen upgrades', value: upgrades.map((upgrade) => upgrade.title).join('; ') },
  ].filter((fact) => fact.value);

  return html`<section class="block unbreakable">
    ${renderHeading('Acceptance', `${getDocumentKind(document)} ${formatProposalNumber(document)}`)}
    <div class="signers">
      ${renderSignatureLine({
        role: acceptance.signature ? 'Signed electronically by' : 'Accepted by',
        name: acceptance.signerName,
        signature: renderSignature(acceptance),
      })}
      <dl class="signer acceptance-facts">${facts.map(renderFact)}</dl>
    </div>
    <p class="caption spaced">Document fingerprint: ${acceptance.documentHash}</p>
  </section>`;
}

export function renderSignaturePage(page, { document, acceptance }) {
  if (acceptance) return renderAcceptance(document, acceptance);

  const totals = calculateTotals(document);
  if (!totals) return null;

  const upgradeClause = listOptionalUpgrades(document).length > 0 && ', plus checked upgrades';
  return html`<section class="block unbreakable">
    ${renderHeading('Acceptance')}
    <p class="spaced">
      I accept the work described in ${getDocumentNoun(document)} ${formatProposalNumber(document)}
      for a total of
      <b>${formatMoney(totals.grandTotal)}</b>${upgradeClause}.
    </p>
    <div class="signers">
      ${renderSignatureLine({ role: 'Client signature', name: document.client.name })}
      ${renderSignatureLine({ role: 'Contractor signature', name: document.company.name })}
    </div>
  </section>`;
}
