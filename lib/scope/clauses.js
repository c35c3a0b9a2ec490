// Keeps a proposal's automatic notes and exclusions in sync with the keywords in its lines.

import { findById } from '../collections.js';
import { buildDeletion } from './changes.js';
import { createKeywordMatcher } from './keywords.js';
import { buildOutline } from './workingCopy.js';

const matchersByRules = new WeakMap();

// A clause's own keyword is indexed too, because its rule may since have changed or been deleted.
function getMatcher(rules, clauses) {
  const cachedMatcher = matchersByRules.get(rules);
  if (cachedMatcher && clauses.every(({ keyword }) => cachedMatcher.hasKeyword(keyword))) {
    return cachedMatcher;
  }
  const matcher = createKeywordMatcher([...rules, ...clauses].map(({ keyword }) => keyword));
  matchersByRules.set(rules, matcher);
  return matcher;
}

function listSectionNodes(workingCopy) {
  return buildOutline(workingCopy).flatMap(({ sections }) => sections);
}

/** Maps each keyword in the scope to the { sectionId, matchedWord } of its first occurrence. */
function findTriggers(workingCopy, matcher) {
  const triggers = new Map();
  function addLineTriggers({ sectionId, text }) {
    matcher.findMatches(text).forEach(({ keyword, matchedWord }) => {
      if (!triggers.has(keyword)) triggers.set(keyword, { sectionId, matchedWord });
    });
  }
  listSectionNodes(workingCopy).forEach(({ lines }) => lines.forEach(addLineTriggers));
  return triggers;
}

/**
 * Returns the clause changes that the lines of `workingCopy` call for. A clause has its rule's id,
 * and keeps its text and its `removed` flag for as long as its stored keyword matches.
 * `rules` is indexed once for each array identity.
 */
export function reconcileClauses(workingCopy, rules) {
  const triggers = findTriggers(workingCopy, getMatcher(rules, workingCopy.clauses));
  const changesById = new Map();
  const retainedIds = new Set();

  for (const { id, keyword, sectionId, matchedWord } of workingCopy.clauses) {
    const trigger = triggers.get(keyword);
    if (!trigger) {
      changesById.set(id, buildDeletion('clauses', id));
      continue;
    }
    retainedIds.add(id);
    if (trigger.sectionId !== sectionId || trigger.matchedWord !== matchedWord) {
      changesById.set(id, { collection: 'clauses', id, fields: trigger });
    }
  }

  for (const { id, keyword, kind, text } of rules) {
    if (retainedIds.has(id) || !triggers.has(keyword)) continue;
    const fields = {
      ...triggers.get(keyword),
      keyword,
      kind,
      text,
      removed: false,
      deleted: false,
    };
    changesById.set(id, { collection: 'clauses', id, fields });
  }
  return [...changesById.values()];
}

/**
 * Returns one clause for each distinct text, in reading order. It is a removed clause only when
 * every clause with that text is removed.
 */
export function listDistinctClauses(workingCopy) {
  const sectionNodes = listSectionNodes(workingCopy);
  const sectionIndexes = new Map(sectionNodes.map(({ section }, index) => [section.id, index]));
  const orderedClauses = workingCopy.clauses
    .filter(({ sectionId }) => sectionIndexes.has(sectionId))
    .sort(
      (left, right) =>
        sectionIndexes.get(left.sectionId) - sectionIndexes.get(right.sectionId) ||
        (left.id < right.id ? -1 : 1),
    );

  const clausesByText = new Map();
  for (const clause of orderedClauses) {
    const earlier = clausesByText.get(clause.text);
    if (!earlier || (earlier.removed && !clause.removed)) clausesByText.set(clause.text, clause);
  }
  return orderedClauses.filter((clause) => clausesByText.get(clause.text) === clause);
}

/** Removes or restores a clause, together with the others that share its text. */
export function setClauseRemoved({ clauses }, clauseId, removed) {
  const text = findById(clauses, clauseId)?.text;
  return clauses
    .filter((clause) => clause.text === text)
    .map(({ id }) => ({ collection: 'clauses', id, fields: { removed } }));
}
