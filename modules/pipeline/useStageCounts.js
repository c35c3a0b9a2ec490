// Counts a tab's opportunities by stage without reading them all.

import { useEffect, useState } from 'react';

import { getAccount, useAccount } from '@modules/account';
import { isConnectionError } from '@services/firebase';
import { fetchDocumentCount, useCollection, useEditGroups, useIsOnline } from '@services/sync';

import { createListQuery, FIRST_PAGE_SIZE, listTabStages } from './pipelineQueries';

async function fetchStageCounts(tab) {
  const fetchEntry = async (stage) => [
    stage,
    await fetchDocumentCount(createListQuery(getAccount(), { tab, stage })),
  ];
  return Object.fromEntries(await Promise.all(listTabStages(tab).map(fetchEntry)));
}

function countByStage(tab, opportunities) {
  const countStage = (stage) => opportunities.filter((entry) => entry.stage === stage).length;
  return Object.fromEntries(listTabStages(tab).map((stage) => [stage, countStage(stage)]));
}

/** Returns { counts, isEmpty }. `counts` is { [stage]: count }, or null while it is unknown. */
export function useStageCounts(tab) {
  const firstPageQuery = createListQuery(useAccount(), { tab, limit: FIRST_PAGE_SIZE });
  const { documents, status } = useCollection(firstPageQuery);
  const isOnline = useIsOnline();
  const hasQueuedEdits = useEditGroups().some(
    ({ rootPath, failure }) => rootPath.startsWith('opportunities/') && !failure,
  );
  const [serverCountsByTab, setServerCountsByTab] = useState({});

  // Every stage change moves its opportunity onto the first page, so that page signals a recount.
  const firstPageKey = documents
    .map(({ id, stage }) => id + stage)
    .sort()
    .join();
  const isComplete = documents.length < FIRST_PAGE_SIZE;
  const shouldFetch = !isComplete && isOnline && !hasQueuedEdits;

  useEffect(() => {
    if (!shouldFetch) return undefined;
    let isCurrent = true;
    fetchStageCounts(tab).then(
      (counts) => isCurrent && setServerCountsByTab((others) => ({ ...others, [tab]: counts })),
      // The last counts stay on screen until the next change or reconnection fetches them again.
      (error) => isConnectionError(error) || console.warn('Stage counts failed to load:', error),
    );
    return () => {
      isCurrent = false;
    };
  }, [firstPageKey, shouldFetch, tab]);

  if (status !== 'ready') return { counts: null, isEmpty: false };
  const counts = isComplete ? countByStage(tab, documents) : (serverCountsByTab[tab] ?? null);
  return { counts, isEmpty: documents.length === 0 };
}
