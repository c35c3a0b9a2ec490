// The products that the user can see, sorted by name, with unsynced edits applied.

import { useMemo } from 'react';
import { useStore } from 'zustand';

import { applyLocalEdits, mergeSortedProducts } from '@lib/library/productList';
import { useAccount } from '@modules/account';
import { mergeStatuses, useStoredDocuments } from '@services/sync';

import { productStore } from './productStore';
import { useChangeListener, useProductDownload, useProductSources } from './useProductSync';

/** Returns { items, status }. Whatever the status, `items` has the products on the device. */
export function useProducts() {
  const { userId, user } = useAccount();
  const { companyId } = user;
  useProductDownload();
  const { own, team, isDownloadRequested } = useStore(productStore);
  const documents = useStoredDocuments({ path: 'products' });

  const items = useMemo(() => {
    const ownProducts = applyLocalEdits(own.products, documents, { userId, companyId });
    return mergeSortedProducts(ownProducts, team.products).filter(({ deleted }) => !deleted);
  }, [own.products, team.products, documents, userId, companyId]);

  const { ownSource, teamSource } = useProductSources();
  const status = mergeStatuses([useChangeListener(ownSource), useChangeListener(teamSource)]);
  const isLoading = !isDownloadRequested || own.isLoading || team.isLoading;
  return { items, status: isLoading ? 'loading' : status };
}
