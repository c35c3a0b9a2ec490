// The selling prices that an assignee with the pricing permission sees.

import { buildContent } from '../document/buildContent.js';
import { summarizePrice } from '../document/labels.js';
import { formatMoney } from '../money.js';

const ITEMIZED_METHODS = ['per_product', 'per_section'];

const createNote = (note) => ({ rows: [], total: null, note });

function listItemRows(groups) {
  const items = groups.flatMap((group) => [
    { label: group.name, price: group.price },
    ...group.sections.map(({ name, price }) => ({
      label: groups.length > 1 ? `${group.name}: ${name}` : name,
      price,
    })),
  ]);
  return items
    .filter(({ price }) => price !== null)
    .map(({ label, price }) => ({ label, value: formatMoney(price) }));
}

/** Returns { rows, total }, each { label, value }, or a null total and a `note` that says why. */
export function summarizeSharedPrices(workingCopy, perms) {
  const { pricingMethod } = workingCopy.proposal;
  if (pricingMethod === 'none') return createNote('This proposal has no prices.');
  // Without the scope, the price of a deleted section cannot be told from a current one.
  if (ITEMIZED_METHODS.includes(pricingMethod) && !perms.includes('scope')) {
    return createNote('These prices are itemized, so they show only when the scope is shared too.');
  }
  const content = buildContent(workingCopy);
  const { rows, total } = summarizePrice(content);
  return { rows: [...listItemRows(content.groups), ...rows], total };
}
