// Builds the part of the document that comes from the working copy: scope, clauses and prices.

import { groupByField, indexById } from '../collections.js';
import { hasFixedPrice } from '../pricing/methods.js';

function buildAllowance(line, price) {
  if (!price?.amount) return null;
  return {
    basis: price.basis ?? 'flat',
    amount: price.amount,
    quantity: line.quantity ?? null,
    unit: line.unit ?? '',
  };
}

// A section or group without lines is omitted, unless it has a price that the total includes.
function buildGroups({ proposal, groups, sections, lines }, pricesById) {
  const method = proposal.pricingMethod;
  const sectionsByGroup = groupByField(sections, 'groupId');
  const linesBySection = groupByField(lines, 'sectionId');
  const getPrice = (id) => pricesById.get(id)?.amount ?? null;

  const buildLine = (line) => ({
    id: line.id,
    label: line.itemLabel ?? '',
    text: line.text ?? '',
    supply: line.supply ?? null,
    allowance: method === 'none' ? null : buildAllowance(line, pricesById.get(line.id)),
  });
  const buildSection = ({ id, name }) => ({
    id,
    name,
    price: method === 'per_section' ? getPrice(id) : null,
    lines: (linesBySection.get(id) ?? []).map(buildLine).filter((line) => line.text.trim()),
  });
  const buildGroup = ({ id, name }) => ({
    id,
    name,
    price: method === 'per_product' ? getPrice(id) : null,
    sections: (sectionsByGroup.get(id) ?? [])
      .map(buildSection)
      .filter((section) => section.lines.length > 0 || section.price !== null),
  });

  return groups
    .map(buildGroup)
    .filter((group) => group.sections.length > 0 || group.price !== null);
}

/** Returns the upgrade documents among `prices`, in their order. */
export function listUpgrades(prices) {
  return prices
    .filter((price) => price.kind === 'upgrade')
    .sort((left, right) => left.sort - right.sort);
}

function buildUpgrades(prices, { acceptedUpgradeIds = [] }) {
  return listUpgrades(prices)
    .map(({ id, title = '', description = '', amount = null }) => ({
      id,
      title: title.trim(),
      description: description.trim(),
      amount,
      ...(acceptedUpgradeIds.includes(id) && { isAccepted: true }),
    }))
    .filter(({ title, description, amount }) => title || description || amount);
}

function buildPaymentSchedule(payments, { pricingMethod, paymentBaseTotal }) {
  if (!hasFixedPrice(pricingMethod)) return { payments: [] };
  return {
    payments: payments.map(({ label, basis, value }) => ({ label, basis, value })),
    ...(paymentBaseTotal && { paymentBaseTotal }),
  };
}

function buildPricing({ proposal, prices }, proposalPrices, companyTaxRatePct) {
  const method = proposal.pricingMethod;
  const { lumpSum = null, ballparkLow = null, ballparkHigh = null, payments = [] } = proposalPrices;
  const taxRatePct =
    proposalPrices.taxRatePct ?? companyTaxRatePct ?? proposalPrices.companyTaxRatePct ?? '0';

  return {
    method,
    lumpSum: method === 'lump_sum' ? lumpSum : null,
    ballparkLow: method === 'ballpark' ? ballparkLow : null,
    ballparkHigh: method === 'ballpark' ? ballparkHigh : null,
    taxRatePct: method === 'none' ? null : taxRatePct,
    upgrades: method === 'none' ? [] : buildUpgrades(prices, proposal),
    ...buildPaymentSchedule(payments, proposal),
  };
}

function listClauseTexts({ groups, sections, clauses }, kind) {
  const sectionIds = groups.flatMap((group) =>
    sections.filter((section) => section.groupId === group.id).map((section) => section.id),
  );
  const sectionIndexes = new Map(sectionIds.map((id, index) => [id, index]));
  const getSectionIndex = ({ sectionId }) => sectionIndexes.get(sectionId) ?? -1;
  const compareClauses = (left, right) =>
    getSectionIndex(left) - getSectionIndex(right) || (left.id < right.id ? -1 : 1);

  const activeClauses = clauses.filter((clause) => clause.kind === kind && !clause.removed);
  return [...new Set(activeClauses.sort(compareClauses).map((clause) => clause.text))];
}

/**
 * Returns { pricing, groups, notes, exclusions }, holding only the amounts that the pricing method
 * prints. Without `companyTaxRatePct`, the copy stored for assignees applies.
 */
export function buildContent(workingCopy, companyTaxRatePct) {
  const pricesById = indexById(workingCopy.prices);
  return {
    pricing: buildPricing(workingCopy, pricesById.get('proposal') ?? {}, companyTaxRatePct),
    groups: buildGroups(workingCopy, pricesById),
    notes: listClauseTexts(workingCopy, 'note'),
    exclusions: listClauseTexts(workingCopy, 'exclusion'),
  };
}
