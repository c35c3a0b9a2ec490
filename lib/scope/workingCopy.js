// Assembles a proposal's documents into a working copy: sorted, and without orphans.

import { collectIds } from '../collections.js';
import { composeLineText } from './lineText.js';

export const SCOPE_COLLECTIONS = ['groups', 'sections', 'lines'];
export const AMOUNT_COLLECTIONS = ['prices', 'costs'];
export const CONTENT_COLLECTIONS = [...SCOPE_COLLECTIONS, 'clauses', ...AMOUNT_COLLECTIONS];

export const EMPTY_WORKING_COPY = {
  proposal: null,
  groups: [],
  sections: [],
  lines: [],
  clauses: [],
  prices: [],
  costs: [],
};

// A price or cost of these kinds has the id of the group, section or line that it belongs to.
const SCOPE_AMOUNT_KINDS = ['group', 'section', 'allowance', 'line'];

const recomposedLines = new WeakMap();
const assembliesByLines = new WeakMap();

// Two devices can assign the same `sort`; the id gives both of them the same order.
function compareBySort(left, right) {
  return left.sort - right.sort || (left.id < right.id ? -1 : 1);
}

// Fields merge separately, so after edits on two devices the stored text can match neither.
function recomposeLine(line) {
  if (!recomposedLines.has(line)) {
    const text = composeLineText(line);
    recomposedLines.set(line, text === line.text ? line : { ...line, text });
  }
  return recomposedLines.get(line);
}

/** Returns the fields of `document` without its id and the metadata that sync adds. */
export function getContentFields({ id, deleted, stamps, formatVersion, ...fields }) {
  return fields;
}

function sortAttachedDocuments({ groups, sections, lines }) {
  const groupIds = collectIds(groups);
  const attachedSections = sections.filter(({ groupId }) => groupIds.has(groupId));
  const sectionIds = collectIds(attachedSections);
  const attachedLines = lines.filter(({ sectionId }) => sectionIds.has(sectionId));
  return {
    groups: [...groups].sort(compareBySort),
    sections: attachedSections.sort(compareBySort),
    lines: attachedLines.map(recomposeLine).sort(compareBySort),
  };
}

/**
 * Sorts the three scope collections and drops each document whose parent is missing. The same
 * three arrays give the same object, so every reader of one edit shares the work.
 */
export function assembleScope({ groups, sections, lines }) {
  const cached = assembliesByLines.get(lines);
  if (cached?.groups === groups && cached.sections === sections) return cached.scope;
  const scope = sortAttachedDocuments({ groups, sections, lines });
  assembliesByLines.set(lines, { groups, sections, scope });
  return scope;
}

/** Returns the prices or costs in `amounts` without those whose owner is missing from `scope`. */
export function dropOrphanedAmounts(amounts, scope) {
  const belongsToScope = ({ kind }) => SCOPE_AMOUNT_KINDS.includes(kind);
  if (!amounts.some(belongsToScope)) return amounts;
  const scopeIds = collectIds([...scope.groups, ...scope.sections, ...scope.lines]);
  const attachedAmounts = amounts.filter(
    (amount) => !belongsToScope(amount) || scopeIds.has(amount.id),
  );
  return attachedAmounts.length === amounts.length ? amounts : attachedAmounts;
}

/** Returns [{ group, sections: [{ section, lines }] }] in reading order. */
export function buildOutline({ groups, sections, lines }) {
  const groupNodes = new Map(groups.map((group) => [group.id, { group, sections: [] }]));
  const sectionNodes = new Map(sections.map((section) => [section.id, { section, lines: [] }]));
  lines.forEach((line) => sectionNodes.get(line.sectionId).lines.push(line));
  sectionNodes.forEach((node) => groupNodes.get(node.section.groupId).sections.push(node));
  return [...groupNodes.values()];
}
