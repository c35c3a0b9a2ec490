// The upgrades that a homeowner can check, and the total and payments that follow them.

import { renderHeading, renderParagraphs } from '../../../lib/document/html/blocks.js';
import { renderPayments, renderPrice, renderUpgrades } from '../../../lib/document/html/prices.js';
import { summarizePrice } from '../../../lib/document/labels.js';
import { html } from '../../../lib/html.js';
import { formatSignedMoney } from '../../../lib/money.js';
import { listOptionalUpgrades } from '../../../lib/pricing/totals.js';

// The hidden inputs arrive with the total, so the upgrades accepted are those of the total shown.
function renderSelectedTotals(document, upgradeIds) {
  const inputs = document.pricing.upgrades
    .filter(({ id }) => upgradeIds.includes(id))
    .map(({ id }) => html`<input type="hidden" form="accept" name="upgrade" value="${id}" />`);
  return html`${renderPrice(document, upgradeIds)}${renderPayments(document, upgradeIds)}${inputs}`;
}

/** Returns what the page's script replaces when the checked upgrades change. */
export function renderTotalsUpdate(document, upgradeIds) {
  return {
    markup: String(renderSelectedTotals(document, upgradeIds)),
    total: summarizePrice(document, upgradeIds)?.total.value ?? null,
  };
}

function renderUpgradeChoice({ id, title, description, amount }, isChecked) {
  return html`<label class="choice">
    <input type="checkbox" name="upgrade" value="${id}" ${isChecked && 'checked'} />
    <span class="row-label">
      <b>${title}</b>
      ${description && html`<span class="choice-details">${renderParagraphs(description)}</span>`}
    </span>
    <span class="amount strong">${formatSignedMoney(amount)}</span>
  </label>`;
}

// Autocomplete is off, because a browser would restore the checks on reload but not their total.
function renderUpgradeForm(upgrades, upgradeIds) {
  return html`<form id="upgrades" class="block" action="#decision" autocomplete="off">
    ${renderHeading('Optional upgrades', 'Check any you want; prices are before tax')}
    ${upgrades.map((upgrade) => renderUpgradeChoice(upgrade, upgradeIds.includes(upgrade.id)))}
    <noscript><button class="button spaced">Update the total</button></noscript>
    <p id="totals-error" class="error" role="alert" hidden>
      The total could not be updated, so your change was undone. Check your connection and try
      again.
    </p>
  </form>`;
}

export function renderSelectablePrice(document, upgradeIds) {
  const upgrades = listOptionalUpgrades(document);
  return html`${upgrades.length > 0 && renderUpgradeForm(upgrades, upgradeIds)}
    <div id="totals" aria-live="polite">${renderSelectedTotals(document, upgradeIds)}</div>`;
}

export function renderFixedPrice(document, upgradeIds) {
  return [
    renderPrice(document, upgradeIds),
    renderPayments(document, upgradeIds),
    renderUpgrades(document, upgradeIds),
  ];
}
