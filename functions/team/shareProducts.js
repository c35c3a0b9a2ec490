// Shares products with the owner's team, or makes them private again.
//
// Members read a shared product through its `companyId`. A product from before its owner joined the
// team takes the team's id while it is shared, and keeps its own in `originCompanyId`.

import { decodeSnapshot } from '../../lib/documentCodec.js';
import { getCompanyPath } from '../../lib/documentPaths.js';
import { loadAccount, requirePro } from '../shared/access.js';
import { getDatabase } from '../shared/admin.js';
import { updateInBatches } from '../shared/batches.js';
import { createRefusal } from '../shared/refusals.js';

async function loadOwnedProducts(productIds, userId) {
  const database = getDatabase();
  const references = productIds.map((productId) => database.doc(`products/${productId}`));
  const snapshots = await database.getAll(...references);
  if (snapshots.some((snapshot) => snapshot.get('ownerId') !== userId)) {
    throw createRefusal('permission-denied', 'Only a product’s owner can share it.', 'not-owner');
  }
  return snapshots.map((snapshot) => ({ ...decodeSnapshot(snapshot), path: snapshot.ref.path }));
}

function buildSharedFields(product, company) {
  const fields = { shared: true, updatedAt: Date.now() };
  if (product.companyId === company.id) return fields;
  return { ...fields, companyId: company.id, originCompanyId: product.companyId };
}

function buildPrivateFields(product) {
  const companyId = product.originCompanyId ?? product.companyId;
  return { shared: false, updatedAt: Date.now(), companyId, originCompanyId: null };
}

export async function unshareProducts(products, company) {
  if (products.length === 0) return;
  await updateInBatches(products, buildPrivateFields);
  // Teammates can no longer read these products, so this is how their caches learn of the change.
  const companyReference = getDatabase().doc(getCompanyPath(company.id));
  await companyReference.update({ productsUnsharedAt: new Date() });
}

export async function shareProducts({ productIds, shared }, { caller }) {
  const account = await loadAccount(caller.userId);
  const products = await loadOwnedProducts(productIds, caller.userId);
  if (shared) {
    requirePro(account, 'Sharing products needs Miterline Pro.');
    await updateInBatches(products, (product) => buildSharedFields(product, account.company));
  } else {
    await unshareProducts(products, account.company);
  }
  return {};
}
