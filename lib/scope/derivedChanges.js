// Completes an edit with what follows from it: quantities, line text, clauses, prices and title.

import { collectIds, indexById } from '../collections.js';
import { formatCount } from '../counts.js';
import { MAX_PROPOSAL_LINE_COUNT } from '../limits.js';
import { AWARD_ID_PREFIX, deriveFollowingPrices } from '../pricing/worksheet.js';
import { applyChanges, invertChanges, isScopeChange, resolveMissingTargets } from './changes.js';
import { reconcileClauses } from './clauses.js';
import { deriveTitle } from './proposalTitle.js';
import { computeMeasuredQuantity } from './room.js';
import { buildOutline } from './workingCopy.js';

function deriveMeasuredQuantities(workingCopy) {
  const changes = [];
  for (const { group, sections } of buildOutline(workingCopy)) {
    for (const line of sections.flatMap(({ lines }) => lines)) {
      if (line.isQuantityTyped || !line.measure) continue;
      const quantity = computeMeasuredQuantity(line, group.room);
      if (quantity !== line.quantity) {
        changes.push({ collection: 'lines', id: line.id, fields: { quantity } });
      }
    }
  }
  return changes;
}

function deriveLineTexts(previous, next, changes) {
  const changedIds = collectIds(changes.filter(({ collection }) => collection === 'lines'));
  const isChanged = ({ id }) => changedIds.has(id);
  const previousLines = indexById(previous.lines.filter(isChanged));
  return next.lines
    .filter((line) => isChanged(line) && line.text !== previousLines.get(line.id)?.text)
    .map(({ id, text }) => ({ collection: 'lines', id, fields: { text } }));
}

function affectsLines(change) {
  return isScopeChange(change) && Object.keys(change.fields).some((name) => name !== 'name');
}

function affectsFollowingPrices(change) {
  const { collection, id, fields } = change;
  const isCostEdit = collection === 'costs' && !id.startsWith(AWARD_ID_PREFIX);
  const isPriceReleased = collection === 'prices' && (fields.isTyped === false || fields.deleted);
  return affectsLines(change) || isCostEdit || isPriceReleased;
}

/**
 * Applies `requestedChanges` and what follows from them. Returns the next `workingCopy`, all the
 * `changes` to store, and the `undoChanges` that reverse the edit when passed to this function.
 */
export function applyEdit(workingCopy, requestedChanges, rules) {
  const primaryChanges = resolveMissingTargets(workingCopy, requestedChanges);
  const changes = [...primaryChanges];
  let next = applyChanges(workingCopy, primaryChanges);

  function appendChanges(derivedChanges) {
    const resolvedChanges = resolveMissingTargets(next, derivedChanges);
    changes.push(...resolvedChanges);
    next = applyChanges(next, resolvedChanges);
  }

  if (primaryChanges.some(affectsLines)) {
    appendChanges(deriveMeasuredQuantities(next));
    changes.push(...deriveLineTexts(workingCopy, next, changes));
    appendChanges(reconcileClauses(next, rules));
  }
  if (primaryChanges.some(affectsFollowingPrices)) appendChanges(deriveFollowingPrices(next));
  appendChanges(deriveTitle(workingCopy, next));

  // Undo derives everything again, except a deleted clause's stored text and `removed` flag.
  const clauseDeletions = changes.filter(
    ({ collection, fields }) => collection === 'clauses' && fields.deleted,
  );
  const undoChanges = invertChanges(workingCopy, [...primaryChanges, ...clauseDeletions]);
  return { workingCopy: next, changes, undoChanges };
}

/** Returns the message that refuses the edit from `previous` to `next`, or null to allow it. */
export function describeLimitError(previous, next) {
  // Offline edits on two devices can add up to more than the limit, and must remain editable.
  if (next.lines.length <= Math.max(MAX_PROPOSAL_LINE_COUNT, previous.lines.length)) return null;
  return `A proposal can have at most ${formatCount(MAX_PROPOSAL_LINE_COUNT, 'line')}.`;
}
