// Room measurements, and the line quantities that follow from them.

const AREA_MEASURES = ['floor', 'ceiling', 'walls', 'wallsAndCeiling'];
// `size` is the number of square feet or feet in one unit.
const MEASURED_UNITS = new Map([
  ['SF', { measures: AREA_MEASURES, size: 1 }],
  ['SY', { measures: AREA_MEASURES, size: 9 }],
  ['LF', { measures: ['perimeter'], size: 1 }],
]);
// Keeps binary rounding error, as in 100 * 1.1, from rounding a whole quantity up.
const ROUNDING_TOLERANCE = 1e-6;

export const MEASURE_LABELS = {
  floor: 'Floor',
  ceiling: 'Ceiling',
  walls: 'Walls',
  wallsAndCeiling: 'Walls and ceiling',
  perimeter: 'Perimeter',
};

export function listMeasuresForUnit(unit) {
  return MEASURED_UNITS.get(unit)?.measures ?? [];
}

function sumOpeningAreas(openings) {
  return openings.reduce(
    (sum, { widthFt, heightFt, count }) => sum + widthFt * heightFt * count,
    0,
  );
}

/**
 * Returns each measure of `room` in square feet or feet, or null where a dimension is missing.
 * Openings reduce the wall area only.
 */
export function measureRoom(room) {
  const { lengthFt, widthFt, heightFt, openings = [] } = room ?? {};
  const floor = lengthFt && widthFt ? lengthFt * widthFt : null;
  const perimeter = floor ? 2 * (lengthFt + widthFt) : null;
  const walls =
    perimeter && heightFt ? Math.max(0, perimeter * heightFt - sumOpeningAreas(openings)) : null;
  const wallsAndCeiling = walls === null ? null : walls + floor;
  return { floor, ceiling: floor, walls, wallsAndCeiling, perimeter };
}

/** Returns the quantity that `room` gives a line, rounded up to a whole unit, or null. */
export function computeMeasuredQuantity({ measure, unit, hasWaste }, room) {
  if (!listMeasuresForUnit(unit).includes(measure)) return null;
  const measurement = measureRoom(room)[measure];
  if (!measurement) return null;
  const wasteFactor = hasWaste ? 1 + (room.wastePct ?? 0) / 100 : 1;
  const quantity = (measurement * wasteFactor) / MEASURED_UNITS.get(unit).size;
  return String(Math.ceil(quantity - ROUNDING_TOLERANCE));
}
