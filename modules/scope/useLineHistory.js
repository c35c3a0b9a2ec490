// The catalog lines that the user has added before.

import { getCatalogIds, recordUsage } from '@lib/scope/suggestions';
import { useUserState } from '@modules/account';

const NO_HISTORY = [];

/** Returns { history, recordLine({ module, item, option }) }. */
export function useLineHistory() {
  const [history, setHistory, status] = useUserState('recentLines', NO_HISTORY);

  function recordLine(catalogRow) {
    // Writing before the history has loaded would replace it.
    if (status === 'ready') setHistory(recordUsage(history, getCatalogIds(catalogRow)));
  }

  return { history, recordLine };
}
