// Detects the second tap of a double tap. Touch events on a phone carry no tap count.

const MAX_INTERVAL_MS = 350;
const MAX_DISTANCE_POINTS = 24;

// Shared by all controls, because the first tap can replace the control under the finger.
let previousTap = null;

/** Records the press `event`, and returns whether it repeats the previous tap. */
export function detectRepeatedTap(event) {
  const { pageX, pageY, timestamp } = event.nativeEvent;
  // A press by screen reader or keyboard has no coordinates.
  if (pageX === undefined) return false;

  const isRepeated =
    previousTap !== null &&
    timestamp - previousTap.timestamp <= MAX_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) <= MAX_DISTANCE_POINTS;
  previousTap = { pageX, pageY, timestamp };
  return isRepeated;
}
