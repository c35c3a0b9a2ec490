// The company's letterhead, and the footer that is stamped on every generated page.

import { html } from '../../html.js';
import { formatProposalNumber } from '../labels.js';
import { renderDottedList } from './blocks.js';

function formatLicense({ licenseNumber }) {
  if (!licenseNumber) return '';
  return /\blic/i.test(licenseNumber) ? licenseNumber : `License ${licenseNumber}`;
}

function getContactEmail({ company, sender }) {
  return company.email || sender.email;
}

export function renderLetterhead(document, images = {}) {
  const { company } = document;
  const logoUri = company.logo && images[company.logo.id];
  const renderLines = (texts) => texts.filter(Boolean).map((text) => html`<p>${text}</p>`);

  return html`<div class="letterhead">
    ${logoUri && html`<img class="logo" src="${logoUri}" alt="" />`}
    <div class="identity">
      <p class="company-name">${company.name}</p>
      ${renderLines([company.address, formatLicense(company)])}
    </div>
    <div class="contact">
      ${renderLines([company.phone, getContactEmail(document), company.website])}
    </div>
  </div>`;
}

export function renderFooter(document) {
  const { company, client } = document;
  return html`<div class="footer new-sheet">
    <p>${renderDottedList([`Proposal ${formatProposalNumber(document)}`, client.name])}</p>
    <p>
      ${renderDottedList([company.name, company.phone, getContactEmail(document), formatLicense(company)])}
    </p>
  </div>`;
}
