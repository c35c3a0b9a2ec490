// A drawn signature, stored as SVG path data.

import { SIGNATURE_SIZE } from '../document/html/signaturePage.js';

export const SIGNATURE_LIMITS = { ...SIGNATURE_SIZE, maxPathLength: 20_000 };

/**
 * Returns `path` extended to a point whose `x` and `y` are fractions of the pad's size.
 * The homeowner's page embeds this function's source, so it refers only to its parameters.
 */
export function appendSignaturePoint(path, { x, y, isStrokeStart }, limits) {
  const scaleFraction = (fraction, size) => Math.round(Math.min(Math.max(fraction, 0), 1) * size);
  const point = `${scaleFraction(x, limits.width)} ${scaleFraction(y, limits.height)}`;
  // A stroke starts with a zero-length line, so that a tap draws a dot.
  const segment = isStrokeStart ? `M${point}L${point}` : `L${point}`;
  const isFull = path.length + segment.length > limits.maxPathLength;
  return isFull || path.endsWith(segment) ? path : path + segment;
}
