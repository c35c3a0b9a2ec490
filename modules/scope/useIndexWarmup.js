// Builds the search and keyword indexes after the builder has opened, so that no tap waits for them.

import { useEffect } from 'react';

import { searchCatalog } from '@lib/catalog/search';
import { reconcileClauses } from '@lib/scope/clauses';
import { useKeywordRules, useTradeModules } from '@modules/library';
import { readWorkingCopy } from '@modules/proposal';

const WARMUP_DELAY_MS = 500;
const WARMUP_QUERY = 'tile';

export function useIndexWarmup(proposalId) {
  const { companyModules } = useTradeModules();
  const rules = useKeywordRules();

  useEffect(() => {
    // Both results are discarded: the calls only fill their caches.
    const timer = setTimeout(() => {
      searchCatalog(WARMUP_QUERY, companyModules);
      const workingCopy = readWorkingCopy(proposalId);
      if (workingCopy) reconcileClauses(workingCopy, rules);
    }, WARMUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [proposalId, companyModules, rules]);
}
