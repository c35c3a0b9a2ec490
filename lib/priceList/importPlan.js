// Matches a price list to the user's products: by SKU, else by name.

import { groupByField } from '../collections.js';
import { toSearchText } from '../library/search.js';

/** A blank cell keeps the product's value. */
function findChangedFields(product, imported) {
  return Object.fromEntries(
    Object.entries(imported).filter(([field, value]) => value && value !== product[field]),
  );
}

/** Returns a Map from imported products to existing ones. No product is matched twice. */
function matchProducts(importedProducts, products) {
  const entries = products.map((product) => ({
    product,
    sku: toSearchText(product.sku),
    name: toSearchText(product.name),
  }));
  const matches = new Map();
  const matchedIds = new Set();

  function matchByField(field, isCompatible) {
    const entriesByValue = groupByField(entries, field);
    for (const imported of importedProducts) {
      if (matches.has(imported) || !imported[field]) continue;
      const candidates = entriesByValue.get(toSearchText(imported[field])) ?? [];
      const entry = candidates.find(
        ({ product }) => !matchedIds.has(product.id) && isCompatible(product, imported, candidates),
      );
      if (!entry) continue;
      matches.set(imported, entry.product);
      matchedIds.add(entry.product.id);
    }
  }

  const importedByName = groupByField(
    importedProducts.map(({ name }) => ({ name: toSearchText(name) })),
    'name',
  );
  const isUniqueName = (candidates) =>
    candidates.length === 1 && importedByName.get(candidates[0].name).length === 1;

  matchByField('sku', () => true);
  matchByField('name', (product, imported) => !product.sku && !imported.sku);
  // Two different SKUs are two products, and a repeated name does not identify a SKU.
  matchByField(
    'name',
    (product, imported, candidates) => !product.sku || (!imported.sku && isUniqueName(candidates)),
  );
  return matches;
}

/**
 * Returns { creations, updates, unchangedCount }. A creation is the fields of a new product, and
 * an update is { product, fields } with only the fields that change.
 */
export function planImport(importedProducts, products) {
  const ownProducts = products.filter(({ origin, deleted }) => origin === 'own' && !deleted);
  const matches = matchProducts(importedProducts, ownProducts);
  const creations = importedProducts
    .filter((imported) => !matches.has(imported))
    .map((imported) => ({ ...imported, sku: imported.sku ?? '' }));
  const updates = [...matches]
    .map(([imported, product]) => ({ product, fields: findChangedFields(product, imported) }))
    .filter(({ fields }) => Object.keys(fields).length > 0);
  return { creations, updates, unchangedCount: matches.size - updates.length };
}
