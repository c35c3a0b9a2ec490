// The lines offered while the search box is blank.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getCatalogKey, listSuggestions, recordUsage } from '../../lib/scope/suggestions.js';

const OPTIONS = [...'abcdefgh'].map((id) => ({ id }));
const MODULES = [{ id: 'trade', items: [{ id: 'item', options: OPTIONS }] }];

const buildIds = (optionId) => ({ moduleId: 'trade', itemId: 'item', optionId });
const buildPreset = (optionIds) => ({
  sections: [{ tradeModuleId: 'trade', lines: optionIds.map(buildIds) }],
});
const listOptionIds = (rows) => rows.map(({ option }) => option.id);

function suggestLines({ addedIds = [], presets = [], usedIds = [] }) {
  const history = addedIds.map(buildIds).reduce(recordUsage, []);
  const usedKeys = new Set(usedIds.map(buildIds).map(getCatalogKey));
  return listSuggestions({ history, modules: MODULES, presets, usedKeys });
}

test('recent lines are listed once, latest first', () => {
  assert.deepEqual(listOptionIds(suggestLines({ addedIds: ['a', 'b', 'a'] }).recent), ['a', 'b']);
});

test('lines older than the recent ones are listed by how often they were added', () => {
  const { frequent } = suggestLines({ addedIds: ['a', 'a', 'b', 'c', 'd', 'e', 'f', 'g'] });
  assert.deepEqual(listOptionIds(frequent), ['a', 'b']);
});

test('a line that the catalog no longer has is not offered', () => {
  assert.deepEqual(listOptionIds(suggestLines({ addedIds: ['a', 'deleted'] }).recent), ['a']);
});

test('typical lines are those of most presets that the group does not have', () => {
  const presets = [buildPreset(['a', 'b', 'c']), buildPreset(['a', 'c'])];
  assert.deepEqual(listOptionIds(suggestLines({ presets, usedIds: ['a'] }).typical), ['c', 'b']);
});
