// A mock clock for the functions under test. It advances only by one millisecond for each request.

import { mock } from 'node:test';

// Far from the end of a day or a month, at which valid-until dates and send counts roll over.
const START_INSTANT = Date.UTC(2027, 0, 15, 18);

export function installClock() {
  mock.timers.enable({ apis: ['Date'], now: START_INSTANT });
}

export function advanceClock() {
  mock.timers.tick(1);
}
