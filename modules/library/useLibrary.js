// Hooks over the library's collections other than products.

import { useMemo } from 'react';

import { getUserStatePath } from '@lib/documentPaths';
import { isItemInForce, listItems } from '@lib/library/items';
import { useAccount, useUserState } from '@modules/account';
import { mergeStatuses, useCollection, useDocument } from '@services/sync';

import {
  createItemQueries,
  DISABLED_BUILT_INS_KEY,
  groupTradeModules,
  NO_DISABLED_BUILT_INS,
  selectItemsInForce,
} from './libraryService';

function useItemSources(collection) {
  const account = useAccount();
  const companyOwnerId = account.company.ownerId;
  const { ownQuery, teamQuery } = createItemQueries(collection, account);
  const { documents: ownDocuments, status: ownStatus } = useCollection(ownQuery);
  const { documents: teamDocuments, status: teamStatus } = useCollection(teamQuery);
  const [disabledBuiltIns] = useUserState(DISABLED_BUILT_INS_KEY, NO_DISABLED_BUILT_INS);

  const sources = useMemo(
    () => ({ ownDocuments, teamDocuments, companyOwnerId, disabledBuiltIns }),
    [ownDocuments, teamDocuments, companyOwnerId, disabledBuiltIns],
  );
  return { sources, status: mergeStatuses([ownStatus, teamStatus]) };
}

function useItemsInForce(collection) {
  const { sources } = useItemSources(collection);
  return useMemo(() => selectItemsInForce(collection, sources), [collection, sources]);
}

/** Returns { items, status } with every item that the user can see. Each has `isInForce`. */
export function useAllItems(collection) {
  const { sources, status } = useItemSources(collection);
  const items = useMemo(
    () =>
      listItems(collection, sources).map((item) => ({
        ...item,
        isInForce: isItemInForce(collection, item, sources),
      })),
    [collection, sources],
  );
  return { items, status };
}

export const useTradeModules = () => groupTradeModules(useItemsInForce('tradeModules'));
export const usePresets = () => useItemsInForce('presets');
export const useKeywordRules = () => useItemsInForce('keywordRules');
export const useStandardInfo = () => useItemsInForce('standardInfo');
export const useCustomPages = () => useItemsInForce('customPages');

/** Returns a query status. Until it is 'ready', the hooks and getters may lack company items. */
export function useLibraryStatus() {
  const { userId } = useAccount();
  return mergeStatuses([
    useDocument(getUserStatePath(userId, DISABLED_BUILT_INS_KEY)).status,
    useItemSources('tradeModules').status,
    useItemSources('presets').status,
    useItemSources('keywordRules').status,
    useItemSources('standardInfo').status,
    useItemSources('customPages').status,
  ]);
}
