// Saved proposals and company presets refer to catalog ids, so a published id is never removed.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN_PRESETS, BUILT_IN_RULES } from '../../../lib/catalog/index.js';
import { LINES_BY_PATH, listIds } from './catalogLines.js';
import publishedIds from './fixtures/published-ids.json' with { type: 'json' };

function listMissingIds(expectedIds, actualIds) {
  const actualIdSet = new Set(actualIds);
  return expectedIds.filter((id) => !actualIdSet.has(id));
}

test('every published module, item and option id still exists', () => {
  const paths = Object.entries(publishedIds.optionIdsByItem).flatMap(([itemPath, optionIds]) =>
    optionIds.split(' ').map((optionId) => `${itemPath}/${optionId}`),
  );
  assert.deepEqual(listMissingIds(paths, LINES_BY_PATH.keys()), []);
});

test('every published preset id still exists', () => {
  assert.deepEqual(listMissingIds(publishedIds.presetIds, listIds(BUILT_IN_PRESETS)), []);
});

test('every published rule id still exists', () => {
  assert.deepEqual(listMissingIds(publishedIds.ruleIds, listIds(BUILT_IN_RULES)), []);
});
