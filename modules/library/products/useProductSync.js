// Keeps the product lists current. A listener on each list's newest product signals its changes.

import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@modules/account';
import { usePlan } from '@modules/plan';
import { useCollection, useIsOnline, useStoredDocuments } from '@services/sync';

import { openProductList, productStore } from './productStore';

const RETRY_DELAY_MS = 10_000;

/** The lists are queried apart, because one OR query would be denied whole when Pro lapses. */
export function useProductSources() {
  const { userId, user, company } = useAccount();
  const { isPro } = usePlan();
  const { companyId } = user;
  // An unshared product is no longer readable, so no query reports it as a change.
  const unsharedAt = company.productsUnsharedAt ?? 0;

  const ownSource = useMemo(
    () => ({ userId, origin: 'own', where: [['ownerId', '==', userId]], cacheKey: companyId }),
    [userId, companyId],
  );
  const teamSource = useMemo(() => {
    const where = [
      ['companyId', '==', companyId],
      ['shared', '==', true],
    ];
    return { userId, origin: 'team', where, cacheKey: `${companyId}:${unsharedAt}` };
  }, [userId, companyId, unsharedAt]);
  return { ownSource, teamSource: isPro ? teamSource : null };
}

/** Listens to the most recently updated product of `source`, and returns that query's status. */
export function useChangeListener(source) {
  const orderBy = ['updatedAt', 'desc'];
  return useCollection(source && { path: 'products', where: source.where, orderBy, limit: 1 })
    .status;
}

function useListSync(source) {
  useEffect(() => (source ? openProductList(source) : undefined), [source]);
  useChangeListener(source);

  const cache = useStore(productStore, (state) => source && state[source.origin].cache);
  const documents = useStoredDocuments(source && { path: 'products', where: source.where });
  const isDownloadRequested = useStore(productStore, (state) => state.isDownloadRequested);
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!cache || !isOnline) return undefined;
    let retryTimer;
    const newestUpdatedAt = Math.max(0, ...documents.map(({ updatedAt }) => updatedAt));
    cache.refreshThrough(newestUpdatedAt, { isDownloadRequested }).catch((error) => {
      console.warn(`Product refresh failed and is retried in ${RETRY_DELAY_MS} ms:`, error);
      retryTimer = setTimeout(() => setRetryCount(retryCount + 1), RETRY_DELAY_MS);
    });
    return () => clearTimeout(retryTimer);
  }, [cache, documents, isDownloadRequested, isOnline, retryCount]);
}

export function useProductSync() {
  const { ownSource, teamSource } = useProductSources();
  useListSync(ownSource);
  useListSync(teamSource);
  useEffect(() => () => productStore.setState({ isDownloadRequested: false }), []);
}

/**
 * Downloads the lists if the device has no copy. That costs one read for each product, so it waits
 * for a screen that shows products, or for the background prefetch.
 */
export function useProductDownload() {
  useEffect(() => {
    productStore.setState({ isDownloadRequested: true });
  }, []);
}
