// The private cost worksheet: line costs, awarded bids and markup, and the prices they suggest.

import { groupByField, indexById } from '../collections.js';
import {
  addPercentage,
  compareAmounts,
  isWithinAmountLimit,
  multiplyAmount,
  splitAmount,
  sumAmounts,
} from '../money.js';

/** The id of an awarded bid's cost is this prefix and the id of its assignment. */
export const AWARD_ID_PREFIX = 'bid-';

function calculateProductCost(line, unitPrice) {
  const quantity = line.quantity ?? (line.unit === 'LS' ? '1' : null);
  return unitPrice && quantity ? multiplyAmount(unitPrice, quantity) : null;
}

function buildLineCost(line, cost) {
  const productCost = calculateProductCost(line, cost?.unitPrice);
  return { id: line.id, text: line.text, cost: cost?.amount ?? productCost };
}

// A bid is one amount for all of its sections, so each section carries an equal share.
// An empty `sectionIds` covers the whole scope.
function splitBid(bid, sections) {
  const coveredSections = bid.sectionIds?.length
    ? sections.filter((section) => bid.sectionIds.includes(section.id))
    : sections;
  if (coveredSections.length === 0) return [];

  return splitAmount(bid.amount, coveredSections.length).map((cost, index) => ({
    id: bid.id,
    sectionId: coveredSections[index].id,
    label: bid.label,
    amount: bid.amount,
    cost,
  }));
}

function summarizeCosts({ costs, blankCount, hasBid, hasOverlap, markupPct }) {
  const cost = costs.some(Boolean) ? sumAmounts(costs) : null;
  const price = cost && addPercentage(cost, markupPct ?? 0);
  const suggestedPrice = price && isWithinAmountLimit(price) ? price : null;
  return { cost, suggestedPrice, blankCount, hasBid, hasOverlap };
}

function mergeSummaries(summaries, markupPct) {
  return summarizeCosts({
    costs: summaries.map((summary) => summary.cost),
    blankCount: summaries.reduce((count, summary) => count + summary.blankCount, 0),
    hasBid: summaries.some((summary) => summary.hasBid),
    hasOverlap: summaries.some((summary) => summary.hasOverlap),
    markupPct,
  });
}

function buildSectionCosts({ section, lines, bids, markupPct }) {
  const hasBid = bids.length > 0;
  const costs = [...lines, ...bids].map((entry) => entry.cost);
  const summary = summarizeCosts({
    costs,
    blankCount: hasBid ? 0 : lines.filter((line) => line.cost === null).length,
    hasBid,
    hasOverlap: hasBid && costs.filter((cost) => compareAmounts(cost ?? 0, 0) > 0).length > 1,
    markupPct,
  });
  return { id: section.id, name: section.name, lines, bids, ...summary };
}

/**
 * Returns { markupPct, groups: [{ id, name, sections: [{ id, name, lines, bids }] }] }. The
 * worksheet, each group and each section also have `cost` and `suggestedPrice` (null when nothing
 * is entered), `hasBid`, and `blankCount`: the number of lines with neither a cost nor a bid.
 * `hasOverlap` is true where a bid adds to another cost of its section, which may be the same work.
 */
export function buildWorksheet({ groups, sections, lines, costs }) {
  const costsById = indexById(costs);
  const markupPct = costsById.get('proposal')?.markupPct ?? null;
  const sectionsByGroup = groupByField(sections, 'groupId');
  const linesBySection = groupByField(lines, 'sectionId');
  const bidShares = costs
    .filter((cost) => cost.kind === 'bid' && cost.amount)
    .flatMap((bid) => splitBid(bid, sections));
  const bidsBySection = groupByField(bidShares, 'sectionId');

  const groupCosts = groups.map(({ id, name }) => {
    const sectionCosts = (sectionsByGroup.get(id) ?? []).map((section) =>
      buildSectionCosts({
        section,
        lines: (linesBySection.get(section.id) ?? []).map((line) =>
          buildLineCost(line, costsById.get(line.id)),
        ),
        bids: bidsBySection.get(section.id) ?? [],
        markupPct,
      }),
    );
    return { id, name, sections: sectionCosts, ...mergeSummaries(sectionCosts, markupPct) };
  });

  return { markupPct, groups: groupCosts, ...mergeSummaries(groupCosts, markupPct) };
}

/** Returns whether the price of `group`, a group of the worksheet, can follow its suggestion. */
export function canFollowWorksheet(group) {
  return !group.hasBid && group.blankCount === 0 && group.suggestedPrice !== null;
}

/**
 * Returns the changes that set each untyped group price to its suggested price, or to null while
 * a line cost is blank. A group with an awarded bid is skipped, so an award changes no price.
 */
export function deriveFollowingPrices(workingCopy) {
  const pricesById = indexById(workingCopy.prices);

  return buildWorksheet(workingCopy).groups.flatMap((group) => {
    const price = pricesById.get(group.id);
    const amount = canFollowWorksheet(group) ? group.suggestedPrice : null;
    if (price?.isTyped || group.hasBid || amount === (price?.amount ?? null)) return [];
    return [
      { collection: 'prices', id: group.id, fields: { kind: 'group', amount, isTyped: false } },
    ];
  });
}
