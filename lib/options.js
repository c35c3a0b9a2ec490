// The options of dropdowns and chip groups.

/** Converts { [value]: label } to [{ value, label }]. */
export function toOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
