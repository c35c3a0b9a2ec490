// Today's calendar date, which changes at midnight while the app is open.

import { toCalendarDate } from '@lib/dates';

import { useNow } from './useNow';

export function useToday() {
  return toCalendarDate(useNow());
}
