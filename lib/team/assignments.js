// Purposes, permissions and statuses of assignments, and the access that follows from them.

import { groupByField } from '../collections.js';
import { countDaysBetween } from '../dates.js';
import { SCOPE_COLLECTIONS } from '../scope/workingCopy.js';

export const PURPOSE_LABELS = {
  bid: 'Bid',
  estimate: 'Estimate',
  takeoff: 'Take-off',
  sales: 'Sales',
  consult: 'Consult',
};

/** Each completes the sentence "They asked you for …". */
export const PURPOSE_PHRASES = {
  bid: 'a bid',
  estimate: 'an estimate',
  takeoff: 'a take-off',
  sales: 'help with a sale',
  consult: 'a consultation',
};

export const PERM_LABELS = { scope: 'Scope', photos: 'Photos', files: 'Files', pricing: 'Pricing' };

export const PURPOSES = Object.keys(PURPOSE_LABELS);
export const PERMS = Object.keys(PERM_LABELS);
export const TEAM_THREAD = 'team';
export const REQUIRED_PERMS_MESSAGE = 'A take-off needs access to the scope.';

const SUBMISSION_PURPOSES = ['bid', 'estimate', 'takeoff'];
const COLLECTIONS_BY_PERM = { scope: [...SCOPE_COLLECTIONS, 'clauses'], pricing: ['prices'] };

/** Returns the subcollections of a proposal that an assignee with `perms` can read. */
export function listPermittedCollections(perms) {
  return perms.flatMap((perm) => COLLECTIONS_BY_PERM[perm] ?? []);
}

export function formatPerms(perms) {
  return perms.map((perm) => PERM_LABELS[perm]).join(', ') || 'Messages only';
}

export function isLive(assignment) {
  return assignment.status !== 'revoked';
}

export function expectsSubmission({ purpose }) {
  return SUBMISSION_PURPOSES.includes(purpose);
}

export function hasRequiredPerms({ purpose, perms }) {
  return purpose !== 'takeoff' || perms.includes('scope');
}

function isAwaitingSubmission(assignment) {
  return isLive(assignment) && expectsSubmission(assignment) && !assignment.bid;
}

/** Returns by how many days an outstanding submission is overdue on the calendar date `today`. */
export function countDaysLate(assignment, today) {
  if (!assignment.dueAt || !isAwaitingSubmission(assignment)) return 0;
  return Math.max(countDaysBetween(assignment.dueAt, today), 0);
}

/** Returns the status that an assignment has unless it is revoked. */
export function getLiveStatus({ bid, acceptedAt }) {
  if (bid) return 'submitted';
  return acceptedAt ? 'accepted' : 'invited';
}

/** A bidder's thread is private, and is named by the assignment's id, which is their user id. */
export function getThread({ id, purpose }) {
  return purpose === 'bid' ? id : TEAM_THREAD;
}

/** No write marks the expiry of the owner's plan, so the assignment also carries its instant. */
export function canPostMessages({ messagesEnabled, messagesExpireAt }, now) {
  return messagesEnabled && !(messagesExpireAt && messagesExpireAt <= now);
}

/** Returns a Map from each user id with a live assignment to the union of their permissions. */
export function collectGrants(assignments) {
  const activeAssignments = assignments.filter((entry) => isLive(entry) && entry.assigneeId);
  return new Map(
    [...groupByField(activeAssignments, 'assigneeId')].map(([userId, ownAssignments]) => [
      userId,
      PERMS.filter((perm) => ownAssignments.some(({ perms }) => perms.includes(perm))),
    ]),
  );
}

/** Returns the earliest calendar date on which an outstanding submission is due, or null. */
export function findNextDueDate(assignments) {
  const dueDates = assignments.filter(isAwaitingSubmission).map(({ dueAt }) => dueAt);
  return dueDates.filter(Boolean).sort()[0] ?? null;
}
