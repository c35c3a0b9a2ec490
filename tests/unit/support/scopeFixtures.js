// Builds small working copies through the same edits that the scope builder uses.

import { randomUUID } from 'node:crypto';

import { BUILT_IN_MODULES } from '../../../lib/catalog/index.js';
import { findById } from '../../../lib/collections.js';
import { applyEdit } from '../../../lib/scope/derivedChanges.js';
import { addLine } from '../../../lib/scope/edits.js';
import { buildInitialScope } from '../../../lib/scope/newProposal.js';
import { buildOutline } from '../../../lib/scope/workingCopy.js';

export const CONTEXT = { createId: randomUUID, tradeModules: BUILT_IN_MODULES, rules: [] };
export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };
export const ROOM = { lengthFt: 12, widthFt: 10, heightFt: 8, openings: [], wastePct: 10 };

export function editScope(workingCopy, changes, rules = []) {
  return applyEdit(workingCopy, changes, rules).workingCopy;
}

export function updateDocument(workingCopy, collection, id, fields, rules) {
  return editScope(workingCopy, [{ collection, id, fields }], rules);
}

/** Appends a line to the first group. `line` is its fields, with optional `id` and `moduleId`. */
export function appendLine(workingCopy, { id, moduleId = 'demolition', ...fields }, rules) {
  const module = findById(BUILT_IN_MODULES, moduleId);
  const target = { groupId: workingCopy.groups[0].id, module, fields, lineId: id };
  return editScope(workingCopy, addLine(workingCopy, target, CONTEXT), rules);
}

/** Returns a working copy with one group, "Kitchen", that holds `lines`. */
export function createScope(lines = [], rules = []) {
  const blankScope = buildInitialScope({ presets: [], projectTypes: ['kitchen'] }, CONTEXT);
  return lines.reduce((workingCopy, line) => appendLine(workingCopy, line, rules), blankScope);
}

export function listLineTexts(workingCopy) {
  return buildOutline(workingCopy)
    .flatMap(({ sections }) => sections)
    .flatMap(({ lines }) => lines.map(({ text }) => text));
}
