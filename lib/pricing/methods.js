// The five pricing methods.

export const PRICING_METHOD_LABELS = {
  lump_sum: 'Lump sum',
  per_product: 'Per product',
  per_section: 'Per section',
  ballpark: 'Ballpark',
  none: 'No price',
};

export const PRICING_METHODS = Object.keys(PRICING_METHOD_LABELS);

/** Returns whether `method` yields a grand total, which payments and an acceptance require. */
export function hasFixedPrice(method) {
  return method !== 'ballpark' && method !== 'none';
}
