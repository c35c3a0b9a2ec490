// Subscribes to a proposal's sent versions, and derives whether its working copy is a draft.

import { useDeferredValue, useMemo } from 'react';

import { getDraftState } from '@lib/document/draftState';
import { getProposalPath } from '@lib/documentPaths';
import { mergeStatuses, useCollection, useDocument } from '@services/sync';

import { createCollectionQuery } from './proposalQueries';
import { useWorkingCopy } from './useWorkingCopy';

export function createVersionsQuery(proposalId) {
  return { ...createCollectionQuery(proposalId, 'versions'), orderBy: ['version', 'desc'] };
}

/**
 * Returns { versions, latestVersion, acceptedVersion, status }, with `versions` newest first.
 * A version whose send is still pending is left out.
 */
export function useVersions(proposalId) {
  const { document: proposal } = useDocument(getProposalPath(proposalId));
  const { documents, status } = useCollection(createVersionsQuery(proposalId));
  const versions = useMemo(
    () => documents.filter((version) => version.status !== 'pending'),
    [documents],
  );
  const isNeverSent = proposal !== null && !proposal.version;
  return {
    versions,
    latestVersion: versions[0] ?? null,
    acceptedVersion: versions.find((version) => version.status === 'accepted') ?? null,
    status: isNeverSent ? 'ready' : status,
  };
}

/** Returns { isDraft, version, latestVersion, status }. It reads the scope only after a send. */
export function useDraftState(proposalId) {
  const { latestVersion, status: versionsStatus } = useVersions(proposalId);
  const { workingCopy, status } = useWorkingCopy(latestVersion ? proposalId : null);
  // Hashing the scope takes time, so it follows an edit at low priority.
  const deferredCopy = useDeferredValue(workingCopy) ?? workingCopy;
  const { isDraft, version } = useMemo(
    () =>
      deferredCopy
        ? getDraftState({ workingCopy: deferredCopy, latestVersion })
        : { isDraft: !latestVersion, version: latestVersion?.version ?? 1 },
    [deferredCopy, latestVersion],
  );
  return { isDraft, version, latestVersion, status: mergeStatuses([versionsStatus, status]) };
}
