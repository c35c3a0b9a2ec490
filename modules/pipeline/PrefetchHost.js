// Keeps the user's products, most recent jobs and first page of contact details on the device.

import { useEffect, useState } from 'react';

import { useNow } from '@hooks/useNow';
import { getAttachmentsPath, getDetailsPath } from '@lib/documentPaths';
import { CONTENT_COLLECTIONS } from '@lib/scope/workingCopy';
import { useAccount } from '@modules/account';
import { useOfflineFiles } from '@modules/files';
import { useProductDownload } from '@modules/library';
import {
  createCollectionQuery,
  createProposalsQuery,
  createVersionsQuery,
  listPrintedPhotoIds,
  TOUCH_INTERVAL_MS,
} from '@modules/proposal';
import { createAssignmentsQuery } from '@modules/team';
import {
  createDocumentQuery,
  useCollection,
  usePrefetch,
  usePrefetchedDocuments,
} from '@services/sync';

import { createListQuery, FIRST_PAGE_SIZE } from './pipelineQueries';

const START_DELAY_MS = 5000;
const MAX_JOB_COUNT = 5;
const MAX_PROPOSAL_COUNT_PER_JOB = 2;

/** Returns null while further edits can follow `updatedAt` without changing it. */
function getRevision({ updatedAt }, now) {
  return Math.abs(now - updatedAt) > 2 * TOUCH_INTERVAL_MS ? updatedAt : null;
}

function ContactPrefetch({ opportunity, now }) {
  usePrefetch([createDocumentQuery(getDetailsPath(opportunity.id))], getRevision(opportunity, now));
  return null;
}

function ProposalPrefetch({ proposal, opportunity, now }) {
  const { id } = proposal;
  const contentQueries = CONTENT_COLLECTIONS.map((name) => createCollectionQuery(id, name));
  usePrefetch(contentQueries, getRevision(proposal, now));
  // The server updates the opportunity when it writes a version or an assignment.
  usePrefetch([createVersionsQuery(id), createAssignmentsQuery(id)], getRevision(opportunity, now));
  return null;
}

function JobPrefetch({ opportunity, now }) {
  const { id, ownerId } = opportunity;
  const revision = getRevision(opportunity, now);
  const attachments = usePrefetchedDocuments({ path: getAttachmentsPath(id) }, revision);
  const proposals = [...usePrefetchedDocuments(createProposalsQuery(ownerId, id), revision)]
    .sort((left, right) => right.updatedAt - left.updatedAt)
    .slice(0, MAX_PROPOSAL_COUNT_PER_JOB);
  const photoIds = proposals.flatMap(listPrintedPhotoIds);
  const printedAttachments = attachments.filter((attachment) => photoIds.includes(attachment.id));
  useOfflineFiles(printedAttachments.map(({ file }) => file));

  return proposals.map((proposal) => (
    <ProposalPrefetch key={proposal.id} proposal={proposal} opportunity={opportunity} now={now} />
  ));
}

function PipelinePrefetch() {
  useProductDownload();
  const now = useNow();
  const query = createListQuery(useAccount(), { tab: 'mine', limit: FIRST_PAGE_SIZE });
  const { documents: opportunities } = useCollection(query);
  return (
    <>
      {opportunities.map((opportunity) => (
        <ContactPrefetch key={opportunity.id} opportunity={opportunity} now={now} />
      ))}
      {opportunities.slice(0, MAX_JOB_COUNT).map((opportunity) => (
        <JobPrefetch key={opportunity.id} opportunity={opportunity} now={now} />
      ))}
    </>
  );
}

export default function PrefetchHost() {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsStarted(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isStarted ? <PipelinePrefetch /> : null;
}
