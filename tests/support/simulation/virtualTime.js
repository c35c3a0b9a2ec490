// Replaces setTimeout for the duration of a test, so that minutes of retries take no real time.

import FakeTimers from '@sinonjs/fake-timers';

/** Returns `advanceTime(durationMs)`, which runs the timers that fall due and settles promises. */
export function installVirtualTime(testContext) {
  const clock = FakeTimers.install({ toFake: ['setTimeout', 'clearTimeout'] });
  testContext.after(() => clock.uninstall());
  return (durationMs) => clock.tickAsync(durationMs);
}
