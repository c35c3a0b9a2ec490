// A product list sorted by name: merging changes into it, and packing it for a device file.
//
// A list includes tombstones. A product's `stamp` is the newest of its document's field stamps.

import { indexById } from '../collections.js';
import { findNewestStamp } from '../stamps.js';
import { toSearchText } from './search.js';

function createProduct({ id, name, sku, unit, unitPrice, shared, deleted, stamp }, origin) {
  return {
    id,
    name: name ?? '',
    sku: sku ?? '',
    unit: unit ?? '',
    unitPrice: unitPrice ?? null,
    shared: Boolean(shared),
    deleted: Boolean(deleted),
    stamp,
    origin,
    searchText: toSearchText(`${name ?? ''}  ${sku ?? ''}`),
  };
}

function getDocumentStamp(document) {
  return findNewestStamp(Object.values(document.stamps));
}

/** `origin` is 'own' or 'team'. */
export function toProduct(document, origin) {
  return createProduct({ ...document, stamp: getDocumentStamp(document) }, origin);
}

function compareProducts(left, right) {
  if (left.searchText === right.searchText) return left.id < right.id ? -1 : 1;
  return left.searchText < right.searchText ? -1 : 1;
}

/** Merges two sorted lists in linear time. */
export function mergeSortedProducts(leftProducts, rightProducts) {
  const merged = [];
  let leftIndex = 0;
  for (const right of rightProducts) {
    while (leftIndex < leftProducts.length && compareProducts(leftProducts[leftIndex], right) < 0) {
      merged.push(leftProducts[leftIndex]);
      leftIndex += 1;
    }
    merged.push(right);
  }
  return merged.concat(leftProducts.slice(leftIndex));
}

/** Returns the sorted `products` with each of `changedProducts` added or replaced. */
export function upsertProducts(products, changedProducts) {
  if (changedProducts.length === 0) return products;
  const changedById = indexById(changedProducts);
  return mergeSortedProducts(
    products.filter(({ id }) => !changedById.has(id)),
    [...changedById.values()].sort(compareProducts),
  );
}

/**
 * Overlays the user's cached `products` with those of the sync store's `documents` that are newer.
 * The document of an unsynced edit may hold only the edited fields.
 */
export function applyLocalEdits(products, documents, { userId, companyId }) {
  const documentsById = indexById(documents);
  const cachedById = indexById(products.filter(({ id }) => documentsById.has(id)));

  function isNewer(document) {
    const cached = cachedById.get(document.id);
    if (cached) return getDocumentStamp(document) > cached.stamp;
    // An uncached document of a former team has passed to that team's owner.
    return document.ownerId === userId && document.companyId === companyId;
  }

  const editedProducts = documents
    .filter(isNewer)
    .map((document) => toProduct({ ...cachedById.get(document.id), ...document }, 'own'));
  return upsertProducts(products, editedProducts);
}

export function packProduct({ id, name, sku, unit, unitPrice, shared, deleted, stamp }) {
  return [id, name, sku, unit, unitPrice, Number(shared), Number(deleted), stamp];
}

export function unpackProduct([id, name, sku, unit, unitPrice, shared, deleted, stamp], origin) {
  return createProduct({ id, name, sku, unit, unitPrice, shared, deleted, stamp }, origin);
}
