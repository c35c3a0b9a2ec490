// Backdates the seed's steps, so that the app's own code writes the dates of a company's past.

import FakeTimers from '@sinonjs/fake-timers';
import { millisecondsInDay } from 'date-fns/constants';

export function getInstantDaysAgo(dayCount) {
  return Math.round(Date.now() - dayCount * millisecondsInDay);
}

/** Runs `operation` with the process's clock set back. Calls must not overlap or nest. */
export async function runDaysAgo(dayCount, operation) {
  const clock = FakeTimers.install({ now: getInstantDaysAgo(dayCount), toFake: ['Date'] });
  try {
    return await operation();
  } finally {
    clock.uninstall();
  }
}
