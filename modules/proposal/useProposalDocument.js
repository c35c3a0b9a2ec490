// Subscribes to all that a proposal prints, and builds the document of its next version.

import { useDeferredValue, useMemo } from 'react';

import { useToday } from '@hooks/useToday';
import { findById } from '@lib/collections';
import { buildProposalDocument } from '@lib/document/buildDocument';
import { getDraftState } from '@lib/document/draftState';
import { listDocumentFiles } from '@lib/document/traversal';
import { getDetailsPath, getOpportunityPath } from '@lib/documentPaths';
import { useAccount } from '@modules/account';
import { useAttachments, useOfflineFiles } from '@modules/files';
import { useCustomPages, useLibraryStatus, useStandardInfo } from '@modules/library';
import { mergeStatuses, useDocument } from '@services/sync';

import { useVersions } from './useVersions';
import { useWorkingCopy } from './useWorkingCopy';

export function listPrintedPhotoIds({ coverPhotoId, photoIds }) {
  return coverPhotoId ? [coverPhotoId, ...photoIds] : photoIds;
}

/** Returns { opportunity, details, attachments, status } for `proposal`, which may be null. */
export function useProposalOpportunity(proposal) {
  const opportunity = useDocument(proposal ? getOpportunityPath(proposal.opportunityId) : null);
  const details = useDocument(proposal ? getDetailsPath(proposal.opportunityId) : null);
  const { attachments, status: attachmentsStatus } = useAttachments(proposal?.opportunityId);
  // Offline, a proposal whose photos are all on the device must not wait for the complete list.
  const hasAllPhotos =
    !proposal || listPrintedPhotoIds(proposal).every((id) => findById(attachments, id));
  return {
    opportunity: opportunity.document,
    details: details.document,
    attachments,
    status: mergeStatuses([
      opportunity.status,
      // Without the client's contact details the proposal omits them, and Send asks for an address.
      details.status === 'unavailable' ? 'ready' : details.status,
      hasAllPhotos ? 'ready' : attachmentsStatus,
    ]),
  };
}

/**
 * Returns { sources, status }, where `sources` is the argument of buildProposalDocument. It is null
 * until everything is ready, and if the proposal or its opportunity is deleted.
 */
function useDocumentSources(proposalId) {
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

  const sources = useMemo(() => {
    if (!isComplete) return null;
    return {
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
    };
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

  return { sources, status };
}

function useBuiltDocument(sources) {
  const document = useMemo(() => sources && buildProposalDocument(sources), [sources]);
  useOfflineFiles(document && listDocumentFiles(document));
  return document;
}

/** Returns { document, status }. The document follows edits at low priority, so no input waits. */
export function useDeferredDocument(proposalId) {
  const { sources, status } = useDocumentSources(proposalId);
  const deferredSources = useDeferredValue(sources) ?? sources;
  return { document: useBuiltDocument(sources && deferredSources), status };
}

/** Returns { document, contentHash, draftState, status }. The first three are null without sources. */
export function useProposalDocument(proposalId) {
  const { sources, status } = useDocumentSources(proposalId);
  const document = useBuiltDocument(sources);
  const draftState = useMemo(
    () =>
      sources &&
      getDraftState({ workingCopy: sources.workingCopy, latestVersion: sources.previousVersion }),
    [sources],
  );
  return { document, contentHash: draftState?.contentHash ?? null, draftState, status };
}
