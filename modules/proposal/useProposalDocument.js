// Subscribes to all that a proposal prints, and builds the document of its next version.

import { useMemo } from 'react';

import { useToday } from '@hooks/useToday';
import { buildProposalDocument } from '@lib/document/buildDocument';
import { getDraftState } from '@lib/document/draftState';
import { listDocumentFiles } from '@lib/document/traversal';
import { useAccount } from '@modules/account';
import { useAttachments, useOfflineFiles } from '@modules/files';
import { useCustomPages, useLibraryStatus, useStandardInfo } from '@modules/library';
import { mergeStatuses, useDocument } from '@services/sync';

import { getOpportunityPath } from './proposalPaths';
import { useVersions } from './useVersions';
import { useWorkingCopy } from './useWorkingCopy';

/** Returns { opportunity, details, attachments, status } for `proposal`, which may be null. */
export function useProposalOpportunity(proposal) {
  const path = proposal ? getOpportunityPath(proposal.opportunityId) : null;
  const opportunity = useDocument(path);
  const details = useDocument(path && `${path}/private/details`);
  const { attachments, status: attachmentsStatus } = useAttachments(proposal?.opportunityId);
  // Offline, a proposal that prints no photo must not wait for the list of attachments.
  const hasPhotos = Boolean(proposal?.coverPhotoId) || proposal?.photoIds?.length > 0;
  return {
    opportunity: opportunity.document,
    details: details.document,
    attachments,
    status: mergeStatuses([
      opportunity.status,
      details.status,
      hasPhotos ? attachmentsStatus : 'ready',
    ]),
  };
}

/**
 * Returns { document, contentHash, draftState, workingCopy, latestVersion, status }. The first
 * three are null until everything is ready, and if the proposal or its opportunity is deleted.
 */
export function useProposalDocument(proposalId) {
  const { user: sender, company } = useAccount();
  const today = useToday();
  const { workingCopy, status: workingCopyStatus } = useWorkingCopy(proposalId);
  const { latestVersion, acceptedVersion, status: versionsStatus } = useVersions(proposalId);
  const {
    opportunity,
    details,
    attachments,
    status: opportunityStatus,
  } = useProposalOpportunity(workingCopy?.proposal);
  const standardInfo = useStandardInfo();
  const customPages = useCustomPages();
  // A Library that has never reached this device must not block a proposal that is made offline.
  const libraryStatus = useLibraryStatus() === 'loading' ? 'loading' : 'ready';
  const status = mergeStatuses([
    workingCopyStatus,
    versionsStatus,
    opportunityStatus,
    libraryStatus,
  ]);
  const isComplete = status === 'ready' && Boolean(workingCopy && opportunity);

  const document = useMemo(() => {
    if (!isComplete) return null;
    return buildProposalDocument({
      workingCopy,
      opportunity,
      details,
      company,
      sender,
      standardInfo,
      customPages,
      attachments,
      previousVersion: latestVersion,
      acceptedVersion,
      today,
    });
  }, [
    isComplete,
    workingCopy,
    opportunity,
    details,
    company,
    sender,
    standardInfo,
    customPages,
    attachments,
    latestVersion,
    acceptedVersion,
    today,
  ]);

  const draftState = useMemo(
    () => (isComplete ? getDraftState({ workingCopy, latestVersion }) : null),
    [isComplete, workingCopy, latestVersion],
  );
  useOfflineFiles(document && listDocumentFiles(document));

  const contentHash = draftState?.contentHash ?? null;
  return { document, contentHash, draftState, workingCopy, latestVersion, status };
}
