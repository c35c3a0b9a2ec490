// The main page: letterhead, facts, the scope of work, and everything about its price.

import { formatLongDate } from '../../dates.js';
import { html } from '../../html.js';
import { getDocumentKind, listScheduleFacts } from '../labels.js';
import { renderFact, renderTitle } from './blocks.js';
import { renderLetterhead } from './letterhead.js';
import {
  renderAcceptedUpgrades,
  renderAllowances,
  renderPayments,
  renderPrice,
  renderUpgrades,
} from './prices.js';
import { renderClauses, renderScope } from './scope.js';

export function renderFacts(document) {
  const { name, address, phone, email } = document.client;
  const versionDetails = document.version > 1 ? [`Version ${document.version}`] : [];
  const facts = [
    { label: 'Proposal no.', value: document.number, details: versionDetails },
    { label: 'Date', value: formatLongDate(document.date) },
    ...listScheduleFacts(document),
  ];
  return html`<div class="facts">
    <dl class="client">
      ${renderFact({ label: 'Prepared for', value: name, details: [address, phone, email] })}
    </dl>
    <dl class="fact-grid">${facts.map(renderFact)}</dl>
  </div>`;
}

export function renderScopePage(page, { document, images, acceptance }) {
  const upgradeIds = acceptance?.upgradeIds;
  return [
    renderLetterhead(document, images),
    renderTitle(getDocumentKind(document), document.title),
    renderFacts(document),
    renderScope(document),
    renderClauses(document),
    renderAllowances(document),
    renderAcceptedUpgrades(document),
    renderPrice(document, upgradeIds),
    renderPayments(document, upgradeIds),
    renderUpgrades(document, upgradeIds),
  ];
}
