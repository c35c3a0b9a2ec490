// Checks that the built-in presets resolve against the catalog and cover every project type.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN_MODULES, BUILT_IN_PRESETS } from '../../../lib/catalog/index.js';
import { PROJECT_TYPES } from '../../../lib/projectTypes.js';
import { listDuplicates, listIds, listPresetLines } from './catalogLines.js';

const COUNT_UNITS = ['EA', 'SET', 'PR', 'ROOM'];
const PRESET_LINES = BUILT_IN_PRESETS.flatMap(listPresetLines);
const DEFAULT_KITCHEN = BUILT_IN_PRESETS.find((preset) => preset.projectType === 'kitchen');

function listModuleIds(preset) {
  return preset.sections.map((section) => section.tradeModuleId);
}

test('there are at least 30 presets', () => {
  assert.ok(BUILT_IN_PRESETS.length >= 30);
});

test('preset ids are unique', () => {
  assert.deepEqual(listDuplicates(listIds(BUILT_IN_PRESETS)), []);
});

test('the presets cover exactly the known project types', () => {
  assert.deepEqual(
    new Set(BUILT_IN_PRESETS.map((preset) => preset.projectType)),
    new Set(PROJECT_TYPES),
  );
});

test('every preset line resolves to a catalog option', () => {
  assert.deepEqual(
    PRESET_LINES.filter((line) => !line.option),
    [],
  );
});

test('no preset repeats a line', () => {
  for (const preset of BUILT_IN_PRESETS) {
    assert.deepEqual(
      listDuplicates(listPresetLines(preset).map((line) => line.path)),
      [],
      preset.id,
    );
  }
});

test('a preset has one section per trade, in construction order', () => {
  for (const preset of BUILT_IN_PRESETS) {
    const moduleIds = listModuleIds(preset);
    const expectedIds = listIds(BUILT_IN_MODULES).filter((id) => moduleIds.includes(id));
    assert.deepEqual(moduleIds, expectedIds, preset.id);
  }
});

test('a preset quantity is a count, never a size', () => {
  for (const { path, option, quantity } of PRESET_LINES.filter((line) => 'quantity' in line)) {
    assert.ok(COUNT_UNITS.includes(option.unit), path);
    assert.match(quantity, /^[1-9]\d*$/, path);
  }
});

test('the default kitchen has demolition, cabinets and countertop sections', () => {
  for (const moduleId of ['demolition', 'cabinets', 'countertop']) {
    assert.ok(listModuleIds(DEFAULT_KITCHEN).includes(moduleId), moduleId);
  }
});

test('the default kitchen does not mention tile', () => {
  for (const { text } of listPresetLines(DEFAULT_KITCHEN)) assert.doesNotMatch(text, /tile/i);
});
