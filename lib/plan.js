// Which plan a company is on, and the month in which a send is counted.

import { toCalendarDateInZone } from './dates.js';

/** The id of the Pro subscription in the app stores. */
export const PRO_PRODUCT_ID = 'pro';

/** Returns 'pro' or 'free'. A pro plan whose `planExpiresAt` is not after `now` is free. */
export function getEffectivePlan({ plan, planExpiresAt }, now) {
  const isExpired = Boolean(planExpiresAt) && planExpiresAt <= now;
  return plan === 'pro' && !isExpired ? 'pro' : 'free';
}

/** Returns the calendar month of `instant` in the IANA `timeZone`, as YYYY-MM. */
export function getUsageMonth(instant, timeZone) {
  return toCalendarDateInZone(instant, timeZone).slice(0, 'YYYY-MM'.length);
}
