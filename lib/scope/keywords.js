// Whole-word, case-insensitive keyword matching in any script, with literal punctuation.

import { normalizePunctuation } from './punctuation.js';

const MAX_CACHED_TEXT_COUNT = 5000;

// Thai, Lao, Myanmar, Khmer, kana and Han are written without spaces, so a word can start at any
// of their characters.
const UNSPACED_SCRIPTS =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3040-\\u30ff\\u3400-\\u9fff\\u{20000}-\\u{323af}';
// A fraction of an inch or a decimal is one token, so that the keyword 2" does not match 1/2".
const NUMBER_SOURCE =
  '(?:(?:\\d+-)?\\d+/(?:2|4|8|16|32)|\\d+(?:,\\d{3})*(?:\\.\\d+)?)(?![\\p{L}\\p{N}])';
const TOKEN_PATTERN = new RegExp(
  `${NUMBER_SOURCE}|(?:(?![${UNSPACED_SCRIPTS}])[\\p{L}\\p{N}]\\p{M}*)+|\\S\\p{M}*| `,
  'gu',
);
// The comma in "1,000" groups digits and does not separate spellings.
const SPELLING_SEPARATOR_PATTERN = /(?<!\d),|,(?!\d{3})|[，、،]/;

// Upper-casing first folds "ß" to "ss". Final sigma and dotted "İ" have two lower-case forms.
function foldCase(text) {
  return text.toUpperCase().toLowerCase().replaceAll('ς', 'σ').replaceAll('i\u0307', 'i');
}

// NFKC applies only to fractions and width variants, because it would turn "Trex™" into "TrexTM".
function foldCompatibilityForms(text) {
  return text
    .replace(/(\d)(?=[¼-¾⅐-⅞])/g, '$1-')
    .replace(/[¼-¾⅐-⅞\uff01-\uffef]+/g, (characters) => characters.normalize('NFKC'))
    .replace(/(\d)×(?=\d)/g, '$1x');
}

/** Splits `text` into words, numbers, single punctuation marks and single spaces. */
function splitTokens(text) {
  const plainText = normalizePunctuation(foldCompatibilityForms(text));
  return foldCase(plainText).normalize('NFC').match(TOKEN_PATTERN) ?? [];
}

function indexByFirstToken(keywords) {
  const index = new Map();
  for (const keyword of keywords) {
    for (const spelling of keyword.split(SPELLING_SEPARATOR_PATTERN)) {
      const tokens = splitTokens(spelling);
      if (tokens.length === 0) continue;
      if (!index.has(tokens[0])) index.set(tokens[0], []);
      index.get(tokens[0]).push({ keyword, matchedWord: spelling.trim(), tokens });
    }
  }
  return index;
}

function searchIndex(index, text) {
  const textTokens = splitTokens(text);
  const matchesByKeyword = new Map();
  textTokens.forEach((firstToken, startIndex) => {
    for (const { keyword, matchedWord, tokens } of index.get(firstToken) ?? []) {
      if (matchesByKeyword.has(keyword)) continue;
      if (tokens.every((token, offset) => token === textTokens[startIndex + offset])) {
        matchesByKeyword.set(keyword, { keyword, matchedWord });
      }
    }
  });
  return [...matchesByKeyword.values()];
}

/**
 * Indexes `keywords`, each a word, a phrase or a comma-separated list of spellings.
 * `findMatches(text)` returns one { keyword, matchedWord } for each keyword that `text` contains.
 */
export function createKeywordMatcher(keywords) {
  const distinctKeywords = new Set(keywords);
  const index = indexByFirstToken(distinctKeywords);
  const matchesByText = new Map();

  function findMatches(text) {
    if (!matchesByText.has(text)) {
      if (matchesByText.size >= MAX_CACHED_TEXT_COUNT) matchesByText.clear();
      matchesByText.set(text, searchIndex(index, text));
    }
    return matchesByText.get(text);
  }

  return { findMatches, hasKeyword: (keyword) => distinctKeywords.has(keyword) };
}

export function keywordMatches(keyword, text) {
  return searchIndex(indexByFirstToken([keyword]), text).length > 0;
}
