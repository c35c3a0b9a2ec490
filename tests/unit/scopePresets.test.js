// Starting a scope from presets, and saving a group as a preset.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BUILT_IN_PRESETS } from '../../lib/catalog/index.js';
import { findById } from '../../lib/collections.js';
import { buildInitialScope } from '../../lib/scope/newProposal.js';
import { buildProposalTitle } from '../../lib/scope/proposalTitle.js';
import { buildPresetFromGroup } from '../../lib/scope/presets.js';
import {
  CONTEXT,
  createScope,
  listLineTexts,
  ROOM,
  updateDocument,
} from './support/scopeFixtures.js';

const KITCHEN = findById(BUILT_IN_PRESETS, 'kitchen');

const expandPreset = (preset, context = CONTEXT) =>
  buildInitialScope({ presets: [preset] }, context);
const listGroupNames = (options) =>
  buildInitialScope(options, CONTEXT).groups.map(({ name }) => name);
const buildPreset = (scope) =>
  buildPresetFromGroup(scope, scope.groups[0].id, { name: 'Our kitchen', description: '' });

test('every built-in preset expands to all of its lines', () => {
  for (const preset of BUILT_IN_PRESETS) {
    const expectedCount = preset.sections.flatMap(({ lines }) => lines).length;
    assert.equal(expandPreset(preset).lines.length, expectedCount, preset.id);
  }
});

test('a project type without a preset gets an empty group', () => {
  const options = { presets: [KITCHEN], projectTypes: ['kitchen', 'roofing'] };
  assert.deepEqual(listGroupNames(options), ['Kitchen', 'Roofing']);
});

test('a proposal without presets or project types still has a group', () => {
  assert.deepEqual(listGroupNames({ presets: [] }), ['Scope of work']);
});

test('a saved preset gives the same lines after its modules are deleted', () => {
  const scope = expandPreset(KITCHEN);
  const restored = expandPreset(buildPreset(scope), { ...CONTEXT, tradeModules: [] });
  assert.deepEqual(listLineTexts(restored), listLineTexts(scope));
});

test('a saved preset keeps counts and drops typed and measured sizes', () => {
  const scope = createScope([
    { freeText: 'Outlets', quantity: '6', unit: 'EA' },
    { freeText: 'Countertop', quantity: '42', unit: 'SF' },
    { freeText: 'Floor', measure: 'floor', unit: 'SF' },
  ]);
  const measuredScope = updateDocument(scope, 'groups', scope.groups[0].id, { room: ROOM });
  const texts = listLineTexts(expandPreset(buildPreset(measuredScope)));
  assert.deepEqual(texts, ['Outlets, 6 EA', 'Countertop', 'Floor']);
});

for (const [names, expected] of [
  [['Kitchen'], 'Kitchen project'],
  [['Kitchen', 'Bathroom', 'Deck'], 'Kitchen, Bathroom and Deck project'],
  [['Scope of work'], 'Remodeling project'],
]) {
  test(`a proposal for ${names.join(', ')} is titled "${expected}"`, () => {
    assert.equal(buildProposalTitle(names.map((name) => ({ name }))), expected);
  });
}

test("a saved preset's product starts at its current price", () => {
  const preset = buildPreset(createScope([{ freeText: 'Faucet', productId: 'brass' }]));
  const { lines, costs } = expandPreset(preset, {
    ...CONTEXT,
    getProduct: () => ({ unitPrice: '95.00' }),
  });
  assert.equal(findById(costs, lines[0].id).unitPrice, '95.00');
});
