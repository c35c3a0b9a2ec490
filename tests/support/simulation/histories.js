// Generates seeded random histories of edits and faults on three devices.

import fc from 'fast-check';

import { LINK_STATES } from './faultyLink.js';

const DEVICE_COUNT = 3;
const DAY_MS = 24 * 60 * 60 * 1000;

const defineAction = (weight, type, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

const ACTION = fc.oneof(
  defineAction(1, 'createProposal'),
  defineAction(2, 'addLine', { targetIndex: fc.nat() }),
  defineAction(10, 'editField', { targetIndex: fc.nat(), fieldIndex: fc.nat(1) }),
  defineAction(1, 'deleteDocument', { targetIndex: fc.nat() }),
  defineAction(4, 'setLinkState', { linkState: fc.constantFrom('connected', ...LINK_STATES) }),
  defineAction(2, 'killAfterWrites', { writeCount: fc.nat(6) }),
  defineAction(1, 'killApp'),
);

const STEP = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: ACTION,
  pauseMs: fc.constantFrom(20, 100, 850, 1000, 3000, 16_000),
});

export function generateHistories({ seed, count, hasClockSkew }) {
  const clockOffset = fc.constantFrom(...(hasClockSkew ? [-400 * DAY_MS, -900, 0, DAY_MS] : [0]));
  const history = fc.record({
    clockOffsetsMs: fc.array(clockOffset, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
    steps: fc.array(STEP, { minLength: 25, maxLength: 45 }),
  });
  return fc.sample(fc.noBias(history), { seed, numRuns: count });
}
