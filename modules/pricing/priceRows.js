// Flattens the worksheet into the rows of the price list. Rows are plain data, compared by value.

import { indexById } from '@lib/collections';
import { canFollowWorksheet } from '@lib/pricing/worksheet';

function buildCostRows({ lines, bids, hasOverlap }) {
  return [
    ...bids.map((bid) => ({ ...bid, hasOverlap, type: 'bid', key: `${bid.id}:${bid.sectionId}` })),
    ...lines.map((line) => ({ ...line, type: 'lineCost', key: line.id })),
  ];
}

export function buildPriceRows({ worksheet, prices, method, isWorksheetOpen, problems }) {
  const hasSectionRows = isWorksheetOpen || method === 'per_section';
  if (method === 'none' || (method !== 'per_product' && !hasSectionRows)) return [];

  const pricesById = indexById(prices);
  const problemFields = new Set(problems.map((problem) => problem.field));

  function buildPriceRow(kind, node) {
    const { id, name, suggestedPrice, blankCount, hasOverlap } = node;
    const field = `price:${id}`;
    return {
      type: 'price',
      key: id,
      id,
      field,
      kind,
      name,
      suggestedPrice,
      blankCount,
      hasOverlap,
      amount: pricesById.get(id)?.amount ?? null,
      isTyped: Boolean(pricesById.get(id)?.isTyped),
      canFollow: kind === 'group' && canFollowWorksheet(node),
      hasProblem: problemFields.has(field),
    };
  }

  function buildSectionRows(section) {
    const { id: key, name, cost } = section;
    return [
      method === 'per_section'
        ? buildPriceRow('section', section)
        : { type: 'sectionHeading', key, name, cost },
      ...(isWorksheetOpen ? buildCostRows(section) : []),
    ];
  }

  return worksheet.groups.flatMap((group) => {
    const rows = [
      method === 'per_product'
        ? buildPriceRow('group', group)
        : { type: 'groupHeading', key: group.id, name: group.name },
      ...(hasSectionRows ? group.sections.flatMap(buildSectionRows) : []),
    ];
    return rows.map((row, index) => ({
      ...row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    }));
  });
}
