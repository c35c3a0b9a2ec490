// Flattens a proposal document into the rows of the live layout. Rows are compared by value.

import { deriveBrandPalette } from '@lib/document/brandColor';
import {
  getChangesTitle,
  getDocumentKind,
  listLineMarks,
  listScheduleFacts,
  summarizePrice,
} from '@lib/document/labels';
import { PAGE_TITLES } from '@lib/document/pages';
import { formatMoney } from '@lib/money';
import { formatAllowance, summarizeAllowances } from '@lib/pricing/allowances';
import { calculateTotals, formatPrice, listOptionalUpgrades } from '@lib/pricing/totals';

function buildBlock(title, type, rows) {
  if (rows.length === 0) return [];
  return [
    { type: 'heading', key: title, label: title },
    ...rows.map((row, index) => ({ type, key: `${title}:${index}`, ...row })),
  ];
}

function buildScopeRows({ groups, pricing: { method } }) {
  const buildLineRow = (line) => ({
    type: 'line',
    key: line.id,
    label: line.text,
    marks: listLineMarks(line),
  });
  const buildSectionRows = ({ id, name, price, lines }) => [
    {
      type: 'section',
      key: id,
      label: name,
      value: method === 'per_section' && formatPrice(price),
    },
    ...lines.map(buildLineRow),
  ];
  return groups.flatMap(({ id, name, price, sections }) => [
    {
      type: 'heading',
      key: id,
      label: name,
      value: method === 'per_product' && formatPrice(price),
    },
    ...sections.flatMap(buildSectionRows),
  ]);
}

/** Returns the rows of allowances, totals, payments and upgrades. Reads `pricing` and `groups`. */
export function buildAmountRows(content) {
  const summary = summarizePrice(content);
  if (!summary) return [];

  const allowances = summarizeAllowances(content).rows.map(({ line, total }) => ({
    label: line.label || line.text,
    value: total === null ? formatAllowance(line.allowance) : formatMoney(total),
  }));
  const payments = (calculateTotals(content)?.payments ?? []).map(({ label, amount }) => ({
    label,
    value: formatMoney(amount),
  }));
  const upgrades = listOptionalUpgrades(content).map(({ title, amount }) => ({
    label: title,
    value: formatPrice(amount),
  }));
  return [
    ...buildBlock('Allowances', 'amount', allowances),
    ...buildBlock('Price', 'amount', [...summary.rows, { ...summary.total, type: 'total' }]),
    ...buildBlock('Payment schedule', 'amount', payments),
    ...buildBlock('Optional upgrades', 'amount', upgrades),
  ];
}

function buildScopePageRows(document) {
  const toRows = (texts) => texts.map((label) => ({ label }));
  const facts = [
    { label: 'Prepared for', value: document.client.name },
    ...listScheduleFacts(document),
  ];
  const scopeRows = buildScopeRows(document);
  return [
    {
      type: 'title',
      key: 'title',
      label: document.title,
      companyName: document.company.name,
      facts,
    },
    ...(scopeRows.length > 0 ? scopeRows : [{ type: 'empty', key: 'empty' }]),
    ...buildBlock('Notes', 'line', toRows(document.notes)),
    ...buildBlock('Exclusions', 'exclusion', toRows(document.exclusions)),
    ...buildAmountRows(document),
  ];
}

function buildPageRows(page, document) {
  if (page.kind === 'scope') return buildScopePageRows(document);
  if (page.kind === 'cover') {
    const caption = `${getDocumentKind(document)} for ${document.client.name}`;
    return [{ type: 'cover', key: page.id, label: document.title, caption, file: page.file }];
  }
  const label =
    page.kind === 'changes' ? getChangesTitle(page) : (PAGE_TITLES[page.kind] ?? page.title);
  return [{ type: 'page', key: page.id, kind: page.kind, label }];
}

export function buildLayoutRows(document) {
  const palette = deriveBrandPalette(document.company.brandColor);
  return document.pages.flatMap((page) =>
    buildPageRows(page, document).map((row, index, rows) => ({
      ...row,
      palette,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  );
}
