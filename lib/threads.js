// A proposal's message threads: who is in each, what is unread, and what a push says.
//
// A thread is { id, label, isPrivate, readerNames }. `readerNames` are the other people in it.

import { groupByField } from './collections.js';
import { joinNames } from './names.js';
import { getThread, isLive, TEAM_THREAD } from './team/assignments.js';

const MAX_PUSH_BODY_LENGTH = 160;

/** Returns the assignments that a queued request will create, as far as the device can know. */
export function predictAssignments({ emails, purpose }) {
  const thread = getThread({ id: null, purpose });
  return emails.map((email) => ({
    assigneeId: null,
    assigneeName: email,
    status: 'invited',
    thread,
  }));
}

/**
 * Returns the owner's threads, the team's first. A thread whose assignees were all revoked has no
 * readers. An invitee without an account will read the team thread, but has no private one yet.
 */
export function listOwnerThreads(assignments) {
  const members = assignments.filter((entry) => entry.assigneeId || entry.thread === TEAM_THREAD);
  const threads = [...groupByField(members, 'thread')].map(([id, threadMembers]) => ({
    id,
    label: id === TEAM_THREAD ? 'Team' : threadMembers[0].assigneeName,
    isPrivate: id !== TEAM_THREAD,
    readerNames: threadMembers.filter(isLive).map(({ assigneeName }) => assigneeName),
  }));
  return threads.sort(
    (left, right) =>
      Number(left.isPrivate) - Number(right.isPrivate) || left.label.localeCompare(right.label),
  );
}

/** An assignee cannot read the other assignments, and so does not know who else is on the team. */
export function getAssigneeThread({ thread, ownerName }) {
  const isPrivate = thread !== TEAM_THREAD;
  return {
    id: thread,
    label: isPrivate ? ownerName : 'Team',
    isPrivate,
    readerNames: isPrivate ? [ownerName] : [ownerName, 'the team on this proposal'],
  };
}

export function describeReaders({ isPrivate, readerNames }) {
  if (readerNames.length === 0) return 'Nobody else can read this thread any more.';
  const names = joinNames(readerNames);
  return isPrivate
    ? `Only you and ${names} can read this.`
    : `${names} can read this. Bidders can’t.`;
}

/** Counts others' messages that are newer than their thread's instant in `readMarkers`. */
export function countUnreadMessages({ messages, readMarkers, userId }) {
  return messages.filter(
    ({ authorId, thread, createdAt }) =>
      authorId !== userId && createdAt > (readMarkers[thread] ?? 0),
  ).length;
}

/** A change of purpose can move the assignee out of the thread of `lastIncomingMessage`. */
export function hasUnreadMessage({ thread, lastIncomingMessage }, readMarkers) {
  return (
    lastIncomingMessage.thread === thread &&
    lastIncomingMessage.createdAt > (readMarkers[thread] ?? 0)
  );
}

/** Returns the ids of the users who can read `message`, except its author. */
export function listRecipientIds({ message, ownerId, assignments }) {
  const assigneeIds = assignments
    .filter((assignment) => isLive(assignment) && assignment.thread === message.thread)
    .map(({ assigneeId }) => assigneeId);
  return [ownerId, ...assigneeIds].filter((userId) => userId && userId !== message.authorId);
}

function summarizeMessage({ body, attachment }) {
  if (!body && attachment) return `Sent ${attachment.name}`;
  const characters = [...body.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_PUSH_BODY_LENGTH ? '…' : '';
  return characters.slice(0, MAX_PUSH_BODY_LENGTH).join('') + ellipsis;
}

export function buildMessagePush({ message, proposal }) {
  return {
    title: [message.authorName, proposal.title].filter(Boolean).join(' · '),
    body: summarizeMessage(message),
    path: `/proposals/${proposal.id}/messages?thread=${encodeURIComponent(message.thread)}`,
  };
}
