// Per-field last-write-wins merging, ordered by hybrid logical clock stamps.
//
// A stamp is "<counter>-<writerId>". The counter has a fixed width, so stamps compare as strings.
// A stamped write is { fields, stamps }, with one stamp for each field.

import { FORMAT_VERSION } from './formatVersion.js';
import { mergeStageHistories } from './stages.js';

const COUNTER_RADIX = 36;
const COUNTER_LENGTH = 9;
// The counter stays below "z00000000" (the year 5098), which leaves room to count upward.
const STAMP_PATTERN = /^[0-9a-y][0-9a-z]{8}-/;
const NEW_DOCUMENT = { deleted: false, formatVersion: FORMAT_VERSION, stamps: {} };

/** Returns a stamp greater than `newestStamp`, even when the clock (`now`) is behind it. */
export function createStamp({ now, newestStamp, writerId }) {
  const newestCounter = newestStamp ? parseInt(newestStamp, COUNTER_RADIX) : 0;
  const counter = Math.max(now, newestCounter + 1);
  return `${counter.toString(COUNTER_RADIX).padStart(COUNTER_LENGTH, '0')}-${writerId}`;
}

/** Returns the greatest well-formed stamp in the array `stamps`, or '' when there is none. */
export function findNewestStamp(stamps) {
  const isNewer = (stamp, other) => stamp > other && STAMP_PATTERN.test(stamp);
  return stamps.reduce((newest, stamp) => (isNewer(stamp, newest) ? stamp : newest), '');
}

export function stampFields(fields, stamp) {
  return { fields, stamps: Object.fromEntries(Object.keys(fields).map((name) => [name, stamp])) };
}

/**
 * Returns the fields to update so that `document` includes `write`, with the complete `stamps`
 * map among them, or null when the document already has everything in the write.
 */
export function computeStampedUpdate(document, write) {
  const update = {};
  const stamps = { ...document.stamps };
  for (const [name, stamp] of Object.entries(write.stamps)) {
    if (stamp > (stamps[name] ?? '')) {
      update[name] = write.fields[name];
      stamps[name] = stamp;
    }
  }
  // The stage history is append-only: concurrent entries are combined, whichever stamp is newer.
  if (write.stamps.stageHistory && document.stageHistory) {
    const history = mergeStageHistories(document.stageHistory, write.fields.stageHistory);
    if (update.stageHistory || history.length > document.stageHistory.length) {
      update.stageHistory = history;
    }
  }
  return Object.keys(update).length > 0 ? { ...update, stamps } : null;
}

/** Merges `write` into `document`, which may be null. Returns the same object if nothing changes. */
export function applyStampedWrite(document, write) {
  const base = document ?? NEW_DOCUMENT;
  const update = computeStampedUpdate(base, write);
  return update ? { ...base, ...update } : base;
}
