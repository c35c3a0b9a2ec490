// Detects the second tap of a double tap, by the browser's click count.

export function detectRepeatedTap(event) {
  return event.detail > 1;
}
