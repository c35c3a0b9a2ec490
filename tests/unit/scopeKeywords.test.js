// Keyword matching: whole words in any script, no stemming, literal punctuation.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createKeywordMatcher, keywordMatches } from '../../lib/scope/keywords.js';
import { PROPERTY_OPTIONS } from './support/scopeFixtures.js';

const CASES = [
  ['tile', 'Tile and Stone – backsplash', true],
  ['tile', 'Textile wall covering', false],
  ['tile', 'Reset 4 tiles', false],
  ['tile', 'Wall (tile/stone)', true],
  ['tile, tiles', 'Reset 4 TILES.', true],
  ['tile,tiles,', 'Reset 4 tiles', true],
  ['lead paint', 'Cabinet lead time; paint to follow', false],
  ['lead paint', 'Test for lead  paint', true],
  ['lead paint', 'Test for lead\u00a0\npaint', true],
  ['lead paint', 'Test for lead, paint later', false],
  ['A/C', 'Relocate a/c condenser', true],
  ['a.c', 'Relocate a/c condenser', false],
  ['1/2"', 'Drywall – 1/2" board, 320 SF', true],
  ['1/2"', 'Drywall – 1/2” board', true],
  ['1/2"', 'Drywall – 11/2" board', false],
  ["owner's", 'Owner’s fixtures', true],
  ['1/2"', 'Drywall – ½" board', true],
  ['1/2"', 'Drain – 1-1/2" pipe', false],
  ['1-1/2"', 'Drain – 1½" pipe', true],
  ['2"', 'Drywall – 1/2" board', false],
  ['5 ton', 'Condenser – 2.5 ton', false],
  ['240V', 'Outlet – 120/240V', true],
  ['2x4', 'Wall – 2×4 studs', true],
  ['tile', 'ｔｉｌｅ', true],
  ['タイル', 'ﾀｲﾙ', true],
  ["owner's", 'Ownerʼs fixtures', true],
  ['1,000 gallon', 'Set a 1,000 gallon tank', true],
  ['1,000 gallon', 'Toilet, 1 EA', false],
  ['(optional)', 'Niche (optional)', true],
  ['.*', 'Any text', false],
  ['trex', 'Trex™ decking', true],
  ['café', 'Café doors', true],
  ['café', 'Cafe\u0301 doors', true],
  ['cafe', 'Cafe\u0301 doors', false],
  ['caf', 'Café doors', false],
  ['straße', 'STRASSE', true],
  ['izolasyon', 'İZOLASYON', true],
  ['τοίχος', 'ΤΟΊΧΟΣ.Α', true],
  ['плитка', 'ПЛИТКА на пол', true],
  ['плит', 'Плитка на пол', false],
  ['אריח', 'אריחים', false],
  ['टाइल', 'टाइलें', false],
  ['瓷砖', '安装瓷砖地板', true],
  ['tile', '安装tile地板', true],
  ['', 'Any text', false],
  [' , ', 'Any, text', false],
];

for (const [keyword, text, expected] of CASES) {
  const verb = expected ? 'matches' : 'does not match';
  test(`${JSON.stringify(keyword)} ${verb} ${JSON.stringify(text)}`, () => {
    assert.equal(keywordMatches(keyword, text), expected);
  });
}

const letterArbitrary = fc.constantFrom(...'abéñжяλאב7');
const wordArbitrary = fc.string({ unit: letterArbitrary, minLength: 1, maxLength: 3 });

test('a word matches in either case between any separators', () => {
  const separator = fc.constantFrom(' ', ', ', '(', ')', '/', ' – ', '\n', '"');
  const property = fc.property(wordArbitrary, separator, separator, (word, before, after) => {
    assert.ok(keywordMatches(word, `x${before}${word.toUpperCase()}${after}x`));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a word never matches inside a longer word', () => {
  const property = fc.property(wordArbitrary, letterArbitrary, (word, letter) => {
    assert.equal(keywordMatches(word, `${letter}${word} ${word}${letter}`), false);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the index finds exactly the phrases that a scan of the text finds', () => {
  const createPhrase = (maxLength) =>
    fc
      .array(fc.constantFrom('a', 'b', 'ab', 'я'), { minLength: 1, maxLength })
      .map((words) => words.join(' '));
  const keywordsArbitrary = fc.uniqueArray(createPhrase(3));
  const property = fc.property(keywordsArbitrary, createPhrase(10), (keywords, text) => {
    const matches = createKeywordMatcher(keywords).findMatches(text);
    const expected = keywords.filter((keyword) => ` ${text} `.includes(` ${keyword} `));
    assert.deepEqual(matches.map(({ keyword }) => keyword).sort(), expected.sort());
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a keyword with several spellings matches once, and names the first in the text', () => {
  const matcher = createKeywordMatcher(['tile, tiles']);
  assert.deepEqual(matcher.findMatches('Reset tiles and seal tile'), [
    { keyword: 'tile, tiles', matchedWord: 'tiles' },
  ]);
});

test('the matches of a text are cached', () => {
  const matcher = createKeywordMatcher(['tile']);
  assert.equal(matcher.findMatches('Floor tile'), matcher.findMatches('Floor tile'));
});
