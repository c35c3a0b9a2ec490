// Checks the size and shape of the built-in trade modules.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN_MODULES, UNITS } from '../../../lib/catalog/index.js';
import { buildOptionFields } from '../../../lib/scope/lineText.js';
import { CATALOG_LINES, listDuplicates, listIds } from './catalogLines.js';

const ITEMS = BUILT_IN_MODULES.flatMap((module) => module.items);
const OPTIONS = ITEMS.flatMap((item) => item.options);

test('the catalog has at least 35 modules, 450 items and 1,800 options', () => {
  assert.ok(BUILT_IN_MODULES.length >= 35);
  assert.ok(ITEMS.length >= 450);
  assert.ok(OPTIONS.length >= 1800);
});

test('ids are kebab-case', () => {
  for (const id of listIds([...BUILT_IN_MODULES, ...ITEMS, ...OPTIONS])) {
    assert.match(id, /^[a-z0-9]+(-[a-z0-9]+)*$/);
  }
});

test('ids are unique among siblings', () => {
  const siblingLists = [
    BUILT_IN_MODULES,
    ...BUILT_IN_MODULES.map((module) => module.items),
    ...ITEMS.map((item) => item.options),
  ];
  assert.deepEqual(
    siblingLists.flatMap((siblings) => listDuplicates(listIds(siblings))),
    [],
  );
});

test('item labels are unique across modules', () => {
  assert.deepEqual(listDuplicates(ITEMS.map((item) => item.label.toLowerCase())), []);
});

test('every item has aliases', () => {
  assert.deepEqual(listIds(ITEMS.filter((item) => item.aliases.length === 0)), []);
});

test('every item offers a choice of options', () => {
  assert.deepEqual(listIds(ITEMS.filter((item) => item.options.length < 2)), []);
});

test('every option has a known unit', () => {
  assert.deepEqual(
    OPTIONS.filter((option) => !UNITS.includes(option.unit)),
    [],
  );
});

test('no option is a generic tier or states a price', () => {
  for (const { label } of OPTIONS)
    assert.doesNotMatch(label, /^(basic|standard|premium|other)\b|\$/i);
});

test("an option's own measure suits its unit", () => {
  for (const { path, item, option } of CATALOG_LINES.filter((line) => line.option.measure)) {
    assert.equal(buildOptionFields(item, option).measure, option.measure, path);
  }
});

test("an item's measure applies to at least one of its options", () => {
  for (const item of ITEMS.filter(({ measure }) => measure)) {
    const measures = item.options.map((option) => buildOptionFields(item, option).measure);
    assert.ok(measures.includes(item.measure), item.id);
  }
});
