// The session's two product lists: the user's own, and the one that teammates share.

import { createStore } from 'zustand/vanilla';

import { createProductCache } from './productCache';

const CLOSED_LIST = { cache: null, products: [], isLoading: false };

export const productStore = createStore(() => ({
  own: CLOSED_LIST,
  team: CLOSED_LIST,
  isDownloadRequested: false,
  // { title, progress } while a bulk change runs.
  task: null,
}));

function updateList(origin, fields) {
  productStore.setState((state) => ({ [origin]: { ...state[origin], ...fields } }));
}

/** Loads the list of `source` into the store. Returns the function that closes it. */
export function openProductList(source) {
  const cache = createProductCache(source, (fields) => updateList(source.origin, fields));
  updateList(source.origin, { cache, isLoading: true });
  return function closeProductList() {
    cache.close();
    updateList(source.origin, CLOSED_LIST);
  };
}
