// Hooks for the product changes that go straight to the server.

import { useStore } from 'zustand';

import { showError } from '@components/common';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { requirePro } from '@modules/plan';
import { useIsOnline, useIsPending } from '@services/sync';

import { setProductsShared } from './productService';
import { productStore } from './productStore';

/** Returns the reason why a bulk change cannot start now, or null. */
export function useBulkBlocker() {
  const isOnline = useIsOnline();
  const hasUnsyncedEdits = useIsPending('products');
  const hasTask = useStore(productStore, ({ task }) => task !== null);
  if (!isOnline) return 'This needs a connection.';
  return hasUnsyncedEdits || hasTask ? 'Waiting for your product changes to sync.' : null;
}

/** Returns changeSharing(products, shared). Sharing needs Pro; ending it does not. */
export function useSharingAction() {
  const { run } = useAsyncAction(setProductsShared, { onError: showError });
  return (products, shared) =>
    shared ? requirePro('sharedLibrary', () => run(products, true)) : run(products, false);
}
