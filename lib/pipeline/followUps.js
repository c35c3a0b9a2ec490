// Which proposals need a follow-up: bids overdue, expiring soon, or sent and unanswered.

import { formatCount } from '../counts.js';
import { countDaysBetween, toCalendarDate } from '../dates.js';

export const UNANSWERED_DAY_COUNT = 3;
export const EXPIRING_DAY_COUNT = 5;

const formatDayCount = (dayCount) => formatCount(dayCount, 'day');

function describeOverdueBid({ nextBidDueAt }, today) {
  if (!nextBidDueAt || nextBidDueAt >= today) return null;
  return `A bid is ${formatDayCount(countDaysBetween(nextBidDueAt, today))} overdue`;
}

function describeExpiry({ status, sentValidUntil }, today) {
  if (status !== 'sent' || !sentValidUntil) return null;
  const dayCount = countDaysBetween(today, sentValidUntil);
  if (dayCount < 0 || dayCount > EXPIRING_DAY_COUNT) return null;
  return dayCount === 0 ? 'Expires today' : `Expires in ${formatDayCount(dayCount)}`;
}

function describeMissingAnswer({ status, sentAt, viewedAt }, today) {
  if (status !== 'sent') return null;
  const dayCount = countDaysBetween(toCalendarDate(sentAt), today);
  if (dayCount < UNANSWERED_DAY_COUNT) return null;
  return `Sent ${formatDayCount(dayCount)} ago, ${viewedAt ? 'viewed but ' : ''}not answered`;
}

// Most urgent first.
const DESCRIBERS = [
  ['overdueBid', describeOverdueBid],
  ['expiring', describeExpiry],
  ['unanswered', describeMissingAnswer],
];

/** Returns [{ proposal, kind, reason }], most urgent first, with each proposal at most once. */
export function listFollowUps(proposals, today) {
  const followUpsById = new Map();
  for (const [kind, describeReason] of DESCRIBERS) {
    for (const proposal of proposals) {
      const reason = describeReason(proposal, today);
      if (reason && !followUpsById.has(proposal.id)) {
        followUpsById.set(proposal.id, { proposal, kind, reason });
      }
    }
  }
  return [...followUpsById.values()];
}
