// Checks the built-in keyword rules for shape, false hits and contradictions with the presets.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN_PRESETS, BUILT_IN_RULES } from '../../../lib/catalog/index.js';
import {
  CATALOG_LINES,
  listDuplicates,
  listIds,
  listPresetLines,
  listTriggeredRules,
} from './catalogLines.js';

const MAX_PRESET_CLAUSE_COUNT = 20;
const FREE_TEXT_RULE_IDS = ['owner-supplied', 'special-orders'];
const QUALIFIER_PATTERN = /\blisted\b/;

// Maps an exclusion's id to the line text that would sell the excluded work.
const EXCLUDED_WORK_PATTERNS = {
  'tile-sealing': /grout sealer/i,
  'private-lines': /^Irrigation/,
  'tree-roots': /remove roots/i,
  'lifting-cracks': /^(Drywall patching|Plaster repair)/,
  'rooftop-equipment': /realign/i,
  'gas-meter': /^Gas meter/,
  'old-heating-pipes': /heating pipes/i,
  subscriptions: /monitoring|subscription/i,
  'concealed-damage': /^Rot and damage repair/,
  'hazardous-materials': /^(Asbestos abatement|Lead paint control)/,
  'permit-fees': /^Agency fees|review fee/,
  'survey-and-soils': /^Land survey|soils report/,
  'landscape-repair': /^Landscape restoration/,
  'basement-moisture': /^(Interior perimeter drain|Basement wall sealing)/,
  'beam-footings': /^Concrete footings/,
  'panel-capacity': /^Main electrical panel/,
  'make-up-air': /make-up air/,
  'fascia-behind-gutters': /^Fascia/,
  'exterior-wood-replacement': /replace rotted/,
  'wall-sheathing': /^Structural sheathing/,
};

const UNRELATED_PHRASES = [
  'Cabinets have a six-week lead time',
  'Lead carpenter on site',
  'New shoe mold at the island',
  'Crown mold and brick mold',
  'Mold-resistant drywall',
  'French door refrigerator',
  'Deck-mounted tub filler',
  'Roof deck inspection',
  'Finished end panel',
  'Self-leveling laser',
  'Window seat cushion',
];

function listExclusions(rules) {
  return rules.filter((rule) => rule.kind === 'exclusion');
}

test('there are at least 100 rules', () => {
  assert.ok(BUILT_IN_RULES.length >= 100);
});

test('rule ids are unique', () => {
  assert.deepEqual(listDuplicates(listIds(BUILT_IN_RULES)), []);
});

test('rule texts are unique', () => {
  assert.deepEqual(listDuplicates(BUILT_IN_RULES.map((rule) => rule.text)), []);
});

test('a rule is an exclusion when its text says "not included", and otherwise a note', () => {
  for (const { id, kind, text } of BUILT_IN_RULES) {
    assert.equal(kind, text.includes('not included') ? 'exclusion' : 'note', id);
  }
});

test('no rule makes a legal claim', () => {
  for (const { text } of BUILT_IN_RULES)
    assert.doesNotMatch(text, /\b(compliant|binding|liable|legal|law)\b/i);
});

test('a tile backsplash excludes tile sealing', () => {
  const lines = CATALOG_LINES.filter((line) => line.text === 'Tile and Stone – backsplash');
  const exclusions = listExclusions(listTriggeredRules(lines));
  assert.deepEqual(
    exclusions.map((rule) => rule.text),
    ['Tile sealing not included'],
  );
});

test('only Tile and Stone lines exclude tile sealing', () => {
  const otherLines = CATALOG_LINES.filter(({ path }) => !path.startsWith('tile-and-stone/'));
  const triggeringLines = otherLines.filter((line) =>
    listIds(listTriggeredRules([line])).includes('tile-sealing'),
  );
  assert.deepEqual(
    triggeringLines.map((line) => line.text),
    [],
  );
});

test('a sealer line adds a note that limits the sealing exclusion', () => {
  const lines = CATALOG_LINES.filter(({ item }) => item.label === 'Stone and grout sealer');
  assert.ok(listIds(listTriggeredRules(lines)).includes('listed-sealer'));
});

test('only the free-text rules are unreachable from catalog lines', () => {
  const triggeredRules = listTriggeredRules(CATALOG_LINES);
  const unreachableRules = BUILT_IN_RULES.filter((rule) => !triggeredRules.includes(rule));
  assert.deepEqual(listIds(unreachableRules), FREE_TEXT_RULE_IDS);
});

for (const text of UNRELATED_PHRASES) {
  test(`"${text}" triggers no rule`, () => {
    assert.deepEqual(listIds(listTriggeredRules([{ text }])), []);
  });
}

test('an exclusion defers to the listed work or has an excluded-work pattern', () => {
  const uncheckedRules = listExclusions(BUILT_IN_RULES).filter(
    (rule) => !QUALIFIER_PATTERN.test(rule.text) && !(rule.id in EXCLUDED_WORK_PATTERNS),
  );
  assert.deepEqual(listIds(uncheckedRules), []);
});

test('no preset sells work that one of its exclusions rules out', () => {
  for (const preset of BUILT_IN_PRESETS) {
    const lines = listPresetLines(preset);
    const patterns = listTriggeredRules(lines).flatMap(
      (rule) => EXCLUDED_WORK_PATTERNS[rule.id] ?? [],
    );
    const contradictingLines = lines.filter(({ text }) =>
      patterns.some((pattern) => pattern.test(text)),
    );
    assert.deepEqual(
      contradictingLines.map((line) => `${preset.id}: ${line.text}`),
      [],
    );
  }
});

test(`every preset triggers 1 to ${MAX_PRESET_CLAUSE_COUNT} clauses`, () => {
  for (const preset of BUILT_IN_PRESETS) {
    const clauseCount = listTriggeredRules(listPresetLines(preset)).length;
    assert.ok(
      clauseCount >= 1 && clauseCount <= MAX_PRESET_CLAUSE_COUNT,
      `${preset.id}: ${clauseCount}`,
    );
  }
});
