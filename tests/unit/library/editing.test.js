// The editors' input rules, and the edits of a preset's sections.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as v from 'valibot';

import { BUILT_IN_MODULES, BUILT_IN_PRESETS } from '../../../lib/catalog/index.js';
import { appendLine, removeLine, resolveSections } from '../../../lib/library/presetSections.js';
import {
  CUSTOM_PAGE_SCHEMA,
  KEYWORD_RULE_SCHEMA,
  PRODUCT_SCHEMA,
  TRADE_MODULE_SCHEMA,
} from '../../../lib/schemas/library.js';
import { SAMPLE_PRODUCT } from '../../support/libraryItems.js';

const PAGE = { title: 'Reviews', body: '', file: null };
const LINE = { freeText: 'Drain the pool' };
const SECTION = { tradeModuleId: 'pools', name: 'Pools', lines: [LINE] };

for (const [text, expectedPrice] of [
  ['$1,250.5', '1250.50'],
  [' ', null],
]) {
  test(`a product price typed as "${text}" is stored as ${expectedPrice}`, () => {
    assert.equal(
      v.parse(PRODUCT_SCHEMA, { ...SAMPLE_PRODUCT, unitPrice: text }).unitPrice,
      expectedPrice,
    );
  });
}

for (const [description, schema, input, expectedField] of [
  ['a negative price', PRODUCT_SCHEMA, { ...SAMPLE_PRODUCT, unitPrice: '-5' }, 'unitPrice'],
  [
    'a keyword of only commas',
    KEYWORD_RULE_SCHEMA,
    { keyword: ', ,', kind: 'note', text: 'Note' },
    'keyword',
  ],
  ['a trade module without items', TRADE_MODULE_SCHEMA, { name: 'Pools', items: [] }, 'items'],
  ['an uploaded page without a file', CUSTOM_PAGE_SCHEMA, { ...PAGE, kind: 'upload' }, 'file'],
  ['an intro without text', CUSTOM_PAGE_SCHEMA, { ...PAGE, kind: 'intro' }, 'body'],
]) {
  test(`${description} is an error on ${expectedField}`, () => {
    assert.deepEqual(v.safeParse(schema, input).issues.map(v.getDotPath), [expectedField]);
  });
}

test('a copy of a built-in module keeps its aliases and measures', () => {
  for (const module of BUILT_IN_MODULES) {
    assert.deepEqual(v.parse(TRADE_MODULE_SCHEMA, module).items, module.items);
  }
});

test('a copy of a built-in preset survives the loss of its modules', () => {
  for (const preset of BUILT_IN_PRESETS) {
    const sections = resolveSections(preset.sections, BUILT_IN_MODULES);

    assert.deepEqual(resolveSections(sections, []), sections);
  }
});

test('the first line of a trade creates its section', () => {
  assert.deepEqual(appendLine([], { id: 'pools', name: 'Pools' }, LINE), [SECTION]);
});

test('a further line of a trade joins its section', () => {
  assert.deepEqual(appendLine([SECTION], { id: 'pools' }, LINE), [
    { ...SECTION, lines: [LINE, LINE] },
  ]);
});

test('removing the last line of a section removes the section', () => {
  assert.deepEqual(removeLine([SECTION], { tradeModuleId: 'pools', lineIndex: 0 }), []);
});
