// Subscribes to the rows of the Sync screen.

import { useEditGroups, useJobs, useStoredDocuments, useSyncSummary } from '@services/sync';

import { listQueueRows } from './queueRows';

export function useQueueRows() {
  const { isStalled } = useSyncSummary();
  const editGroups = useEditGroups();
  const jobs = useJobs();
  const storedProposals = useStoredDocuments({ path: 'proposals' });
  return listQueueRows({ editGroups, jobs, storedProposals, isStalled });
}

/** Returns the number of cards on the Sync screen. */
export function useUnsyncedCount() {
  return useQueueRows().filter(({ heading }) => !heading).length;
}
