// Reads a proposal's assignments, the user's own, and the jobs queued for them.

import { useEffect, useMemo } from 'react';

import { getAssignmentPath, getAssignmentsPath, getProposalPath } from '@lib/documentPaths';
import { isLive } from '@lib/team/assignments';
import { useAccount } from '@modules/account';
import { mergeStatuses, useCollection, useDocument, useJobs } from '@services/sync';

import { addAccessRecord, reportAccessRecordError } from './accessRecords';
import { JOB_TYPES } from './assignmentService';

export function createAssignmentsQuery(proposalId) {
  return { path: getAssignmentsPath(proposalId), orderBy: ['assignedAt', 'asc'] };
}

/** For the owner. Returns { assignments, status }, oldest first, with the revoked ones. */
export function useAssignments(proposalId) {
  const { documents, status } = useCollection(proposalId && createAssignmentsQuery(proposalId));
  return { assignments: documents, status };
}

/** Returns { assignment, proposal, status }. Both are null unless the user is a live assignee. */
export function useLiveAssignment(proposalId) {
  const { userId } = useAccount();
  const stored = useDocument(proposalId && getAssignmentPath(proposalId, userId));
  const isAssigned = stored.document !== null && isLive(stored.document);
  const { document: proposal, status } = useDocument(
    isAssigned ? getProposalPath(proposalId) : null,
  );
  return {
    assignment: proposal ? stored.document : null,
    proposal,
    status: mergeStatuses([stored.status, status]),
  };
}

/** As useLiveAssignment, and has TeamHost purge the proposal from the device when access ends. */
export function useOwnAssignment(proposalId) {
  const { userId } = useAccount();
  const { assignment, proposal, status } = useLiveAssignment(proposalId);
  const opportunityId = proposal?.opportunityId;

  useEffect(() => {
    if (!assignment) return;
    const { perms, thread } = assignment;
    const record = { proposalId, opportunityId, perms, thread };
    addAccessRecord(userId, record).catch(reportAccessRecordError);
  }, [assignment, opportunityId, proposalId, userId]);

  return { assignment, proposal, status };
}

export function useProposalJobs(jobType, proposalId) {
  const jobs = useJobs(jobType);
  return useMemo(
    () => jobs.filter(({ payload }) => payload.proposalId === proposalId),
    [jobs, proposalId],
  );
}

/** Returns the queued assignments. Each job's payload is that of assignProposal. */
export function useAssignJobs(proposalId) {
  return useProposalJobs(JOB_TYPES.assign, proposalId);
}
