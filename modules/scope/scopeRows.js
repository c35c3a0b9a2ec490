// Flattens a scope into the rows of one virtualized list.

import { groupByField } from '@lib/collections';
import { listDistinctClauses } from '@lib/scope/clauses';
import { buildOutline } from '@lib/scope/workingCopy';

function buildSectionRows({ section, lines }, clauses = []) {
  const { groupId } = section;
  return [
    { type: 'section', key: section.id, groupId, section, lineCount: lines.length },
    ...lines.map((line) => ({ type: 'line', key: line.id, groupId, line })),
    ...clauses.map((clause) => ({ type: 'clause', key: `clause-${clause.id}`, groupId, clause })),
  ];
}

/** A row has a `type` (group, section, line, clause or groupEnd), a `key` and a `groupId`. */
export function buildScopeRows(scope, collapsedGroupIds = []) {
  const clausesBySection = groupByField(listDistinctClauses(scope), 'sectionId');
  return buildOutline(scope).flatMap(({ group, sections }) => {
    const groupId = group.id;
    const isCollapsed = collapsedGroupIds.includes(groupId);
    const lineCount = sections.reduce((count, { lines }) => count + lines.length, 0);
    const sectionCount = sections.length;
    const groupRow = {
      type: 'group',
      key: groupId,
      groupId,
      group,
      sectionCount,
      lineCount,
      isCollapsed,
    };
    if (isCollapsed) return [groupRow];
    return [
      groupRow,
      ...sections.flatMap((node) => buildSectionRows(node, clausesBySection.get(node.section.id))),
      { type: 'groupEnd', key: `end-${groupId}`, groupId, group, lineCount },
    ];
  });
}
