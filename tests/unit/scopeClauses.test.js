// Automatic notes and exclusions as the scope and the rules change.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { listDistinctClauses, setClauseRemoved } from '../../lib/scope/clauses.js';
import { applyEdit } from '../../lib/scope/derivedChanges.js';
import { deleteLine } from '../../lib/scope/edits.js';
import { keywordMatches } from '../../lib/scope/keywords.js';
import { moveToIndex } from '../../lib/scope/ordering.js';
import {
  appendLine,
  createScope,
  editScope,
  PROPERTY_OPTIONS,
  updateDocument,
} from './support/scopeFixtures.js';

const TILE_RULE = { id: 'tile', keyword: 'tile, tiles', kind: 'exclusion', text: 'No sealing' };
const STONE_RULE = { ...TILE_RULE, id: 'stone', keyword: 'stone' };
const RULES = [TILE_RULE, STONE_RULE];
const TILE_LINE = { id: 'floor', freeText: 'Floor tile' };
const PAINT_LINE = { id: 'paint', freeText: 'Paint', moduleId: 'painting' };

const removeLine = (scope, lineId, rules = RULES) =>
  editScope(scope, deleteLine(scope, lineId), rules);
const removeClause = (scope, id) => editScope(scope, setClauseRemoved(scope, id, true), RULES);
const listActiveTexts = (scope) =>
  listDistinctClauses(scope)
    .filter(({ removed }) => !removed)
    .map(({ text }) => text);

test('a rule adds one clause however many lines match', () => {
  const scope = createScope([TILE_LINE, { freeText: 'Wall tiles' }], RULES);
  assert.deepEqual(
    scope.clauses.map(({ id, matchedWord }) => [id, matchedWord]),
    [['tile', 'tile']],
  );
});

test('only line text is matched, not the name of a section', () => {
  const scope = createScope([{ freeText: 'Grout', moduleId: 'tile-and-stone' }], RULES);
  assert.deepEqual(scope.clauses, []);
});

test('deleting the last matching line deletes the clause', () => {
  assert.deepEqual(removeLine(createScope([TILE_LINE], RULES), 'floor').clauses, []);
});

test('a clause moves to the first section that triggers it', () => {
  const scope = createScope([TILE_LINE, { ...PAINT_LINE, freeText: 'Paint tiles' }], RULES);
  const { id } = scope.sections[1];
  const moved = editScope(
    scope,
    moveToIndex(scope, { collection: 'sections', id, index: 0 }),
    RULES,
  );
  assert.deepEqual([moved.clauses[0].sectionId, moved.clauses[0].matchedWord], [id, 'tiles']);
});

test('a removed clause stays removed while any line has its keyword', () => {
  let scope = removeClause(createScope([TILE_LINE], RULES), 'tile');
  scope = appendLine(scope, { ...PAINT_LINE, freeText: 'Paint tiles' }, RULES);
  assert.deepEqual(listActiveTexts(removeLine(scope, 'floor')), []);
});

test('a removed clause returns after its keyword disappears and returns', () => {
  const scope = removeLine(removeClause(createScope([TILE_LINE], RULES), 'tile'), 'floor');
  assert.deepEqual(listActiveTexts(appendLine(scope, TILE_LINE, RULES)), ['No sealing']);
});

test('undoing the deletion of a line keeps its clause removed', () => {
  const scope = removeClause(createScope([TILE_LINE], RULES), 'tile');
  const { workingCopy, undoChanges } = applyEdit(scope, deleteLine(scope, 'floor'), RULES);
  assert.equal(editScope(workingCopy, undoChanges, RULES).clauses[0].removed, true);
});

test('identical texts show once', () => {
  const scope = createScope([{ freeText: 'Stone tile' }], RULES);
  assert.deepEqual(listActiveTexts(scope), ['No sealing']);
});

test('removing a text removes it for each rule that gives it', () => {
  const scope = createScope([{ freeText: 'Stone tile' }], RULES);
  assert.deepEqual(listActiveTexts(removeClause(scope, 'stone')), []);
});

for (const [description, rules] of [
  ['deleted', []],
  ['reworded', [{ ...TILE_RULE, text: 'New text' }]],
  ['given another keyword', [{ ...TILE_RULE, keyword: 'marble' }]],
]) {
  test(`a clause whose rule was ${description} stays while its stored keyword matches`, () => {
    const scope = appendLine(createScope([TILE_LINE], RULES), PAINT_LINE, rules);
    assert.deepEqual(listActiveTexts(scope), ['No sealing']);
  });

  test(`a clause whose rule was ${description} is deleted with its keyword`, () => {
    assert.deepEqual(removeLine(createScope([TILE_LINE], RULES), 'floor', rules).clauses, []);
  });
}

test('a new rule applies at the next scope change', () => {
  const scope = appendLine(createScope([TILE_LINE]), PAINT_LINE, RULES);
  assert.deepEqual(listActiveTexts(scope), ['No sealing']);
});

test('a new rule does not apply when a price is typed', () => {
  const scope = createScope([TILE_LINE]);
  assert.deepEqual(
    updateDocument(scope, 'prices', 'proposal', { lumpSum: '5.00' }, RULES).clauses,
    [],
  );
});

test('after any sequence of edits, the clauses are those of the matching rules', () => {
  const step = fc.oneof(fc.constantFrom('tile', 'Tiles', 'stone', 'textile', 'paint'), fc.nat());
  const property = fc.property(fc.array(step, { maxLength: 20 }), (steps) => {
    let scope = createScope();
    for (const value of steps) {
      const { lines } = scope;
      if (typeof value === 'string') scope = appendLine(scope, { freeText: value }, RULES);
      else if (lines.length > 0) scope = removeLine(scope, lines[value % lines.length].id);
    }
    const matchingRules = RULES.filter(({ keyword }) =>
      scope.lines.some(({ text }) => keywordMatches(keyword, text)),
    );
    const listIds = (documents) => documents.map(({ id }) => id).sort();
    assert.deepEqual(listIds(scope.clauses), listIds(matchingRules));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
