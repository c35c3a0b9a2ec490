// The money blocks: totals, allowances, optional upgrades and the payment schedule.

import { html } from '../../html.js';
import { formatMoney, formatPercent } from '../../money.js';
import { formatAllowance, summarizeAllowances } from '../../pricing/allowances.js';
import {
  calculateTotals,
  formatPrice,
  listAcceptedUpgrades,
  listOptionalUpgrades,
} from '../../pricing/totals.js';
import { isChangeOrder, summarizePrice } from '../labels.js';
import {
  renderAmountRow,
  renderHeadedBlocks,
  renderHeading,
  renderParagraphs,
  renderTotals,
} from './blocks.js';

// A table with at most this many rows moves to the next page whole.
const MAX_UNBREAKABLE_ROW_COUNT = 6;

function renderTable(heading, rows) {
  if (rows.length === 0) return null;
  return html`<section class="block ${rows.length <= MAX_UNBREAKABLE_ROW_COUNT && 'unbreakable'}">
    ${renderHeadedBlocks(heading, rows.map(renderAmountRow))}
  </section>`;
}

// The price of each product is repeated beside the total, since the scope can span pages.
function listProductRows({ pricing, groups }) {
  if (pricing.method !== 'per_product' || groups.length < 2) return [];
  return groups.map(({ name, price }) => ({ label: name, value: formatPrice(price) }));
}

export function renderPrice(document, upgradeIds) {
  const summary = summarizePrice(document, upgradeIds);
  if (!summary) return null;
  const rows = [...listProductRows(document), ...summary.rows];
  return html`<section class="block unbreakable">
    ${rows.length > 0 && renderHeading('Price')} ${renderTotals({ rows, total: summary.total })}
  </section>`;
}

function describeAllowance({ group, line, total }) {
  const { basis, quantity, unit } = line.allowance;
  const rate = formatAllowance(line.allowance);
  return {
    label: html`${line.label || line.text.split('\n')[0]}
      <span class="secondary">· ${group.name}</span>`,
    details: basis === 'unit' && total !== null && `${quantity} ${unit} at ${rate}`,
    value: total === null ? rate : formatMoney(total),
  };
}

export function renderAllowances(document) {
  const { rows, total } = summarizeAllowances(document);
  const hasTotal = rows.some((row) => row.total !== null);
  const totalRow = { label: 'Total allowances', value: formatMoney(total), className: 'strong' };
  return renderTable(
    renderHeading('Allowances', 'Budgets for your selections, included in the price'),
    [...rows.map(describeAllowance), ...(hasTotal ? [totalRow] : [])],
  );
}

function describeUpgrade({ title, description, amount }) {
  return {
    label: html`<b>${title}</b>`,
    details: description && renderParagraphs(description),
    value: formatPrice(amount),
  };
}

export function renderAcceptedUpgrades(document) {
  const rows = listAcceptedUpgrades(document).map(describeUpgrade);
  return renderTable(renderHeading('Accepted upgrades', 'Included in the total'), rows);
}

export function renderUpgrades(document, upgradeIds = []) {
  const upgrades = listOptionalUpgrades(document);
  const isChosen = ({ id }) => upgradeIds.includes(id);
  const caption = upgrades.some(isChosen)
    ? 'Chosen upgrades are included in the total'
    : 'Not included in the price; before any tax';
  const rows = upgrades.map((upgrade) => ({
    ...describeUpgrade(upgrade),
    note: isChosen(upgrade) && 'Chosen',
    className: isChosen(upgrade) ? 'upgrade chosen' : 'upgrade',
  }));
  return renderTable(renderHeading('Optional upgrades', caption), rows);
}

export function renderPayments(document, upgradeIds) {
  const payments = calculateTotals(document, upgradeIds)?.payments ?? [];
  const rows = payments.map(({ label, percent, amount }) => ({
    label,
    note: percent && formatPercent(percent),
    value: formatMoney(amount),
  }));
  const caption = isChangeOrder(document) && 'For the whole job, including payments already made';
  return renderTable(renderHeading('Payment schedule', caption), rows);
}
