// Finds opportunities by the starts of the words in their client name and address.
//
// Firestore has no text search, so each opportunity stores those prefixes as `searchTokens`.

import { toSearchText } from '../library/search.js';

const MAX_TOKEN_LENGTH = 15;
const MAX_TOKEN_COUNT = 500;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

const splitWords = (searchText) => searchText.match(WORD_PATTERN) ?? [];

function listPrefixes(word) {
  const characters = [...word].slice(0, MAX_TOKEN_LENGTH);
  return characters.map((character, index) => characters.slice(0, index + 1).join(''));
}

/** Returns a token for each word of `text`, longest first. "O’Brien" is the one word "obrien". */
export function parseSearchTokens(text) {
  return splitWords(toSearchText(text).replaceAll("'", ''))
    .map((word) => listPrefixes(word).at(-1))
    .sort((left, right) => right.length - left.length);
}

export function buildSearchTokens({ clientName, address }) {
  const text = `${clientName} ${address}`;
  const words = [...parseSearchTokens(text), ...splitWords(toSearchText(text))];
  return [...new Set(words.flatMap(listPrefixes))].slice(0, MAX_TOKEN_COUNT);
}

export function matchesSearchTokens(opportunity, tokens) {
  return tokens.every((token) => opportunity.searchTokens.includes(token));
}
