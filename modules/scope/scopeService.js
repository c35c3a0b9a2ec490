// The scope builder's commands: each saves one edit, and a deletion offers Undo.

import { showUndo } from '@components/common';
import { findById } from '@lib/collections';
import { setClauseRemoved } from '@lib/scope/clauses';
import * as edits from '@lib/scope/edits';
import { moveToIndex } from '@lib/scope/ordering';
import { addPreset } from '@lib/scope/presets';
import { editProposal, readWorkingCopy } from '@modules/proposal';
import { createId } from '@services/sync';
import { playSelectionHaptic } from '@utils/haptics';

/**
 * Returns the commands for one proposal. Each returns a falsy value if its edit was refused.
 * `collapseGroups(groupIds)` and `expandGroup(groupId)` bring what was added into view.
 */
export function createScopeCommands(proposalId, { collapseGroups, expandGroup }) {
  const saveEdit = (edit) => editProposal(proposalId, edit);
  const updateDocument = (collection, id, fields) => saveEdit([{ collection, id, fields }]);

  function saveWithUndo(message, edit) {
    const undo = saveEdit(edit);
    if (undo) showUndo(message, undo);
    return undo;
  }

  function saveNewGroup(message, edit) {
    const earlierGroups = readWorkingCopy(proposalId).groups;
    const undo = saveEdit(edit);
    if (!undo) return false;
    collapseGroups(earlierGroups.map(({ id }) => id));
    showUndo(message, () => {
      undo();
      collapseGroups([]);
    });
    return true;
  }

  /** Returns the id of the new line. */
  function addLine({ groupId, module, fields }) {
    const lineId = createId();
    const isSaved = saveEdit((workingCopy, context) =>
      edits.addLine(workingCopy, { groupId, module, fields, lineId }, context),
    );
    if (!isSaved) return null;
    expandGroup(groupId);
    playSelectionHaptic();
    return lineId;
  }

  return {
    addLine,
    updateDocument,
    hasLine: (lineId) => Boolean(findById(readWorkingCopy(proposalId)?.lines ?? [], lineId)),
    setLineQuantity: (lineId, quantity) => saveEdit(edits.setLineQuantity(lineId, quantity)),
    setLineMeasure: (lineId, measure) => saveEdit(edits.setLineMeasure(lineId, measure)),
    setLineOption: (line, item, option) =>
      saveEdit((workingCopy) => edits.setLineOption(workingCopy, line, { item, option })),
    setLineProduct: (lineId, product) =>
      saveEdit((workingCopy) => edits.setLineProduct(workingCopy, lineId, product)),
    setClauseRemoved: (clauseId, isRemoved) =>
      saveEdit((workingCopy) => setClauseRemoved(workingCopy, clauseId, isRemoved)),
    moveToIndex: (move) => saveEdit((workingCopy) => moveToIndex(workingCopy, move)),

    addEmptyGroup: (name) =>
      saveNewGroup(`${name} added.`, (workingCopy, context) =>
        edits.addGroup(workingCopy, { name, projectType: 'other' }, context),
      ),
    addPreset: (preset) =>
      saveNewGroup(`${preset.name} added.`, (workingCopy, context) =>
        addPreset(workingCopy, preset, context),
      ),
    duplicateGroup: ({ id, name }) =>
      saveNewGroup(`${name} duplicated.`, (workingCopy, context) =>
        edits.duplicateGroup(workingCopy, id, context),
      ),

    replaceRoom: (groupId, room, message) =>
      saveWithUndo(message, [{ collection: 'groups', id: groupId, fields: { room } }]),
    deleteLine: (lineId) =>
      saveWithUndo('Line deleted.', (workingCopy) => edits.deleteLine(workingCopy, lineId)),
    deleteSubtree: ({ id, name }) =>
      saveWithUndo(`${name} deleted.`, (workingCopy) => edits.deleteSubtree(workingCopy, id)),
  };
}
