// Take-offs: quantities by line that an assignee measures and the owner applies.

import { groupByField, indexById } from '../collections.js';
import { setLineQuantity } from '../scope/edits.js';
import { composeLineText } from '../scope/lineText.js';
import { listSectionOptions, selectSections } from './assignedScope.js';

/** Returns the text of `line` without its quantity. */
export function describeLineWork(line) {
  return composeLineText({ ...line, quantity: null });
}

/** Returns a row for each line of the named sections, with its entry in `quantities`, if any. */
export function listTakeoffRows(workingCopy, sectionIds, quantities = []) {
  const { lines } = selectSections(workingCopy, sectionIds);
  const linesBySectionId = groupByField(lines, 'sectionId');
  const usableRows = compareTakeoff(quantities, lines).filter(
    ({ state }) => state !== 'unitChanged',
  );
  const quantitiesByLineId = new Map(usableRows.map(({ line, quantity }) => [line.id, quantity]));

  return listSectionOptions(workingCopy).flatMap(({ value: sectionId, label: sectionLabel }) =>
    (linesBySectionId.get(sectionId) ?? []).map((line) => ({
      lineId: line.id,
      description: describeLineWork(line),
      sectionLabel,
      unit: line.unit,
      currentQuantity: line.quantity,
      measuredQuantity: quantitiesByLineId.get(line.id) ?? null,
    })),
  );
}

/**
 * Returns { line, quantity, unit, state } for each of `quantities` whose line still exists.
 * `state` is 'applied', 'pending', or 'unitChanged' if the line is now in another unit.
 */
export function compareTakeoff(quantities, lines) {
  const linesById = indexById(lines);
  return quantities.flatMap(({ lineId, quantity, unit }) => {
    const line = linesById.get(lineId);
    if (!line) return [];
    const quantityState = line.quantity === quantity ? 'applied' : 'pending';
    return [{ line, quantity, unit, state: line.unit === unit ? quantityState : 'unitChanged' }];
  });
}

/** Returns the changes that set the pending quantities among the `rows` of compareTakeoff. */
export function applyTakeoff(rows) {
  return rows
    .filter(({ state }) => state === 'pending')
    .flatMap(({ line, quantity }) => setLineQuantity(line.id, quantity));
}
