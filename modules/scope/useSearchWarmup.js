// Builds the catalog's search index after the builder has opened, so that no tap waits for it.

import { useEffect } from 'react';

import { searchCatalog } from '@lib/catalog/search';
import { useTradeModules } from '@modules/library';

const WARMUP_DELAY_MS = 500;
const WARMUP_QUERY = 'tile';

export function useSearchWarmup() {
  const { companyModules } = useTradeModules();
  useEffect(() => {
    const timer = setTimeout(() => searchCatalog(WARMUP_QUERY, companyModules), WARMUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [companyModules]);
}
