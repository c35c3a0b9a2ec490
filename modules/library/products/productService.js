// Looks up a product, and changes products in bulk. Bulk changes need a connection.

import { indexById } from '@lib/collections';
import { applyLocalEdits } from '@lib/library/productList';
import { planImport } from '@lib/priceList/importPlan';
import { createStamp, findNewestStamp } from '@lib/stamps';
import { getAccount } from '@modules/account';
import { callFunction } from '@services/firebase';
import { createId, readDocument } from '@services/sync';

import { commitProductWrites } from './productRemote';
import { productStore } from './productStore';

const BATCH_SIZE = 500;
const SHARE_TIMEOUT_MS = 300_000;

const indexesByList = new WeakMap();

function findCachedProduct({ products }, productId) {
  if (!indexesByList.has(products)) indexesByList.set(products, indexById(products));
  return indexesByList.get(products).get(productId);
}

/** Returns the product as the device holds it, or null. */
export function getProduct(productId) {
  const { userId, user } = getAccount();
  const { own, team } = productStore.getState();
  const [ownProduct] = applyLocalEdits(
    [findCachedProduct(own, productId)].filter(Boolean),
    [readDocument(`products/${productId}`)].filter(Boolean),
    { userId, companyId: user.companyId },
  );
  const product = ownProduct ?? findCachedProduct(team, productId);
  return product && !product.deleted ? product : null;
}

/** Runs `operation(fetchChanges, reportProgress)` as the store's task. */
async function runTask(title, operation) {
  const reportProgress = (progress) => productStore.setState({ task: { title, progress } });
  reportProgress(null);
  try {
    const { cache } = productStore.getState().own;
    await cache.runExclusively((fetchChanges) => operation(fetchChanges, reportProgress));
  } finally {
    productStore.setState({ task: null });
  }
}

/** `createWrites` receives the server's current products, so a repeat writes only what is left. */
function writeProducts(title, createWrites) {
  return runTask(title, async (fetchChanges, reportProgress) => {
    const products = await fetchChanges();
    const writes = createWrites(products);
    if (writes.length === 0) return;
    const newestStamp = findNewestStamp(products.map(({ stamp }) => stamp));
    const stamp = createStamp({ now: Date.now(), newestStamp, writerId: 'bulk' });

    // Each product counts twice: once written, and once read back into the cache.
    let completedCount = 0;
    function advanceProgress(productCount) {
      completedCount += productCount;
      reportProgress(Math.min(1, completedCount / (2 * writes.length)));
    }

    for (let startIndex = 0; startIndex < writes.length; startIndex += BATCH_SIZE) {
      const batch = writes.slice(startIndex, startIndex + BATCH_SIZE);
      await commitProductWrites(batch, stamp);
      advanceProgress(batch.length);
    }
    await fetchChanges(advanceProgress);
  });
}

export function importProducts(importedProducts) {
  const { userId, user } = getAccount();
  const ownerFields = { ownerId: userId, companyId: user.companyId, deleted: false };
  return writeProducts('Importing products', (products) => {
    const { creations, updates } = planImport(importedProducts, products);
    return [
      ...creations.map((fields) => ({ id: createId(), fields: { ...fields, ...ownerFields } })),
      ...updates.map(({ product, fields }) => ({ id: product.id, fields })),
    ];
  });
}

export function setProductsDeleted(products, deleted) {
  const title = deleted ? 'Deleting products' : 'Restoring products';
  return writeProducts(title, () => products.map(({ id }) => ({ id, fields: { deleted } })));
}

export function setProductsShared(products, shared) {
  return runTask(shared ? 'Sharing with your team' : 'Ending sharing', async (fetchChanges) => {
    const productIds = products.map(({ id }) => id);
    await callFunction('shareProducts', { productIds, shared }, { timeoutMs: SHARE_TIMEOUT_MS });
    await fetchChanges();
  });
}
