// The plan's status and usage in words.

import { formatCount } from '@lib/counts';
import { formatLongDate, toCalendarDate } from '@lib/dates';
import { FREE_SENDS_PER_MONTH } from '@lib/limits';

export function describeUsage({ isPro, sendCount }) {
  if (!isPro && sendCount <= FREE_SENDS_PER_MONTH) {
    return `${sendCount} of ${FREE_SENDS_PER_MONTH} proposals sent this month`;
  }
  return `${formatCount(sendCount, 'proposal')} sent this month`;
}

/** Returns null for a plan without an end date. */
export function describeExpiry(isPro, planExpiresAt) {
  if (!planExpiresAt) return null;
  const date = formatLongDate(toCalendarDate(planExpiresAt));
  return isPro ? `Paid through ${date}` : `Pro ended on ${date}`;
}
