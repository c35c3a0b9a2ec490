// What changed since an earlier version; titled as a change order after an acceptance.

import { html } from '../../html.js';
import { formatMoney, formatSignedMoney } from '../../money.js';
import { listOptionalUpgrades } from '../../pricing/totals.js';
import { CHANGE_KIND_LABELS } from '../changes.js';
import { getChangesTitle } from '../labels.js';
import {
  renderHeadedBlocks,
  renderHeading,
  renderParagraphs,
  renderTitle,
  renderTotals,
} from './blocks.js';
import { renderLetterhead } from './letterhead.js';

function renderEntry({ kind, location, before, after }) {
  return html`<div class="change unbreakable">
    <p class="change-kind ${kind}">${CHANGE_KIND_LABELS[kind]}</p>
    <div class="change-text">
      <p class="caption">${location}</p>
      ${renderParagraphs(after ?? before ?? '')}
      ${before && after && html`<div class="secondary">${renderParagraphs(`Was: ${before}`)}</div>`}
    </div>
  </div>`;
}

function renderPriceChange({ baseVersion, price }, document) {
  const hasOptionalUpgrades = listOptionalUpgrades(document).length > 0;
  const rows = [
    { label: `Total of version ${baseVersion}`, value: formatMoney(price.before) },
    { label: 'Difference', value: formatSignedMoney(price.difference) },
  ];
  return html`<section class="block unbreakable">
    ${renderHeading('Change in price', hasOptionalUpgrades && 'Without upgrades not yet accepted')}
    ${renderTotals({ rows, total: { label: 'New total', value: formatMoney(price.after) } })}
  </section>`;
}

export function renderChanges(page, document) {
  const { entries, baseVersion, isChangeOrder } = page;
  const caption = `Compared with ${isChangeOrder ? 'accepted ' : ''}version ${baseVersion}`;
  const scopeChanges = renderHeadedBlocks(
    renderHeading('Changes to the scope', caption),
    entries.map(renderEntry),
  );
  return [
    entries.length > 0 && html`<section class="block">${scopeChanges}</section>`,
    page.price && renderPriceChange(page, document),
  ];
}

export function renderChangesPage(page, { document, images }) {
  return [
    renderLetterhead(document, images),
    renderTitle(`Version ${document.version}`, getChangesTitle(page)),
    renderChanges(page, document),
  ];
}
