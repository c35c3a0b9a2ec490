// The threads of a proposal that the user can open, with their unread counts.

import { useNow } from '@hooks/useNow';
import { groupByField } from '@lib/collections';
import { getProposalPath } from '@lib/documentPaths';
import { canPostMessages } from '@lib/team/assignments';
import {
  countUnreadMessages,
  getAssigneeThread,
  listOwnerThreads,
  predictAssignments,
} from '@lib/threads';
import { useAccount } from '@modules/account';
import { usePlan } from '@modules/plan';
import { useAssignJobs, useAssignments, useOwnAssignment } from '@modules/team';
import { mergeStatuses, useCollections, useDocument } from '@services/sync';

import { createThreadQuery } from './messageService';
import { useReadMarkers } from './readMarkers';

/** `isEnabled` is true while the plan of the proposal's owner includes messages. */
function useThreadAccess(proposalId) {
  const { userId } = useAccount();
  const { isPro } = usePlan();
  const now = useNow();
  const { document: proposal, status: proposalStatus } = useDocument(
    proposalId ? getProposalPath(proposalId) : null,
  );
  const isOwner = proposal?.ownerId === userId;
  const { assignments, status: ownerStatus } = useAssignments(isOwner ? proposalId : null);
  const { assignment, status: assigneeStatus } = useOwnAssignment(
    proposal && !isOwner ? proposalId : null,
  );
  const assignJobs = useAssignJobs(proposalId);
  const status = mergeStatuses([proposalStatus, ownerStatus, assigneeStatus]);

  if (isOwner) {
    const queuedAssignments = assignJobs
      .filter(({ failure }) => !failure)
      .flatMap(({ payload }) => predictAssignments(payload));
    const threads = listOwnerThreads([...assignments, ...queuedAssignments]);
    return { proposal, status, isOwner, isEnabled: isPro, threads };
  }
  if (!assignment) return { proposal: null, status, threads: [] };
  const isEnabled = canPostMessages(assignment, now);
  return { proposal, status, isOwner, isEnabled, threads: [getAssigneeThread(assignment)] };
}

/** A thread with nobody else in it is listed only for its history. */
export function useThreads(proposalId) {
  const { userId } = useAccount();
  const access = useThreadAccess(proposalId);
  const readMarkers = useReadMarkers(proposalId);
  // These are the queries that open a thread, so it then opens at once, and offline too.
  const recentMessages = useCollections(
    access.threads.map(({ id }) => createThreadQuery(proposalId, id)),
  );
  const messagesByThread = groupByField(recentMessages, 'thread');

  const threads = access.threads
    .filter(({ id, readerNames }) => readerNames.length > 0 || messagesByThread.has(id))
    .map((thread) => {
      const messages = messagesByThread.get(thread.id) ?? [];
      const unreadCount = readMarkers ? countUnreadMessages({ messages, readMarkers, userId }) : 0;
      return { ...thread, unreadCount };
    });
  return { ...access, threads };
}

/** `proposalId` may be null. */
export function useUnreadCount(proposalId) {
  return useThreads(proposalId).threads.reduce((total, { unreadCount }) => total + unreadCount, 0);
}
