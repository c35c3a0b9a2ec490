// Subscribes to a filtered list of opportunities, newest first, a page at a time.

import { useMemo, useState } from 'react';

import { useDebouncedValue } from '@hooks/useDebouncedValue';
import { matchesSearchTokens, parseSearchTokens } from '@lib/pipeline/clientSearch';
import { useAccount } from '@modules/account';
import { useCollection } from '@services/sync';

import { createListQuery, FIRST_PAGE_SIZE } from './pipelineQueries';

const SEARCH_DEBOUNCE_MS = 200;

/** Returns { opportunities, status, hasMore, loadMore }. */
export function useOpportunityList({ tab, stage = null, searchText }) {
  const account = useAccount();
  const tokens = useMemo(() => parseSearchTokens(searchText), [searchText]);
  // The server filters by the longest word, and the device by the others.
  const searchToken = useDebouncedValue(tokens[0], SEARCH_DEBOUNCE_MS);

  const filterKey = `${tab} ${stage} ${searchToken}`;
  const [page, setPage] = useState(null);
  const limit = page?.filterKey === filterKey ? page.limit : FIRST_PAGE_SIZE;
  const result = useCollection(createListQuery(account, { tab, stage, searchToken, limit }));
  const status = searchToken === tokens[0] ? result.status : 'loading';

  const opportunities = useMemo(
    () => result.documents.filter((opportunity) => matchesSearchTokens(opportunity, tokens)),
    [result.documents, tokens],
  );

  // A longer query reads its earlier pages again. Doubling keeps that under twice the list's size.
  const hasMore = status === 'ready' && result.documents.length === limit;
  const loadMore = () => hasMore && setPage({ filterKey, limit: limit * 2 });
  // The device's filter can leave less than a page, and then no scrolling would ask for more.
  if (opportunities.length < FIRST_PAGE_SIZE) loadMore();

  return { opportunities, status, hasMore, loadMore };
}
