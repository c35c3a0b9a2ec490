// Calendar dates (YYYY-MM-DD strings) and instants (epoch milliseconds), in the local time zone.

import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const FALLBACK_TIME_ZONE = 'UTC';

export function toCalendarDate(instant) {
  return format(instant, 'yyyy-MM-dd');
}

export function getToday() {
  return toCalendarDate(Date.now());
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseISO(calendarDate), dayCount));
}

/** Returns the number of days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Formats '2027-03-14' as "March 14, 2027". */
export function formatLongDate(calendarDate) {
  return format(parseISO(calendarDate), 'MMMM d, yyyy');
}

/** Formats '2027-03-14' as "Mar 14, 2027". */
export function formatShortDate(calendarDate) {
  return format(parseISO(calendarDate), 'MMM d, yyyy');
}

/** Formats an instant as "Mar 14, 2027, 3:05 PM". */
export function formatInstant(instant) {
  return format(instant, 'MMM d, yyyy, h:mm a');
}

/** Returns the IANA `timeZone`, or UTC if this runtime's time zone database lacks it. */
export function resolveTimeZone(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch (error) {
    if (error instanceof RangeError) return FALLBACK_TIME_ZONE;
    throw error;
  }
}

function formatInZone(instant, timeZone, options) {
  const zonedOptions = { ...options, timeZone: resolveTimeZone(timeZone) };
  return new Intl.DateTimeFormat('en-US', zonedOptions).format(instant);
}

/** Returns the calendar date of `instant` in the IANA `timeZone`. */
export function toCalendarDateInZone(instant, timeZone) {
  const options = { year: 'numeric', month: '2-digit', day: '2-digit' };
  const [month, day, year] = formatInZone(instant, timeZone, options).split('/');
  return `${year}-${month}-${day}`;
}

/** Formats an instant as "March 14, 2027 at 3:05 PM PDT". */
export function formatInstantInZone(instant, timeZone) {
  const options = { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' };
  const time = formatInZone(instant, timeZone, options);
  return `${formatLongDate(toCalendarDateInZone(instant, timeZone))} at ${time}`;
}

/** Formats an instant for a list: "3:05 PM" today, then "Yesterday", "Mar 14" or "Mar 14, 2026". */
export function formatRecentInstant(instant, today) {
  const date = toCalendarDate(instant);
  if (date === today) return format(instant, 'h:mm a');
  if (countDaysBetween(date, today) === 1) return 'Yesterday';
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return isThisYear ? format(instant, 'MMM d') : formatShortDate(date);
}
