// Substring search that ignores case, accents and the style of quotation marks.

import { normalizePunctuation } from '../scope/punctuation.js';

const NON_ASCII_PATTERN = /[^ -~]/;

export function toSearchText(text) {
  // On Hermes, normalize() is a call into the platform, which is too slow for 20,000 products.
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return normalizePunctuation(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function includesAll(text, terms) {
  return terms.every((term) => text.includes(term));
}

/**
 * Returns the `entries` whose `searchText` contains every word of `query`. Those that start with
 * its first word come first; otherwise the order is kept.
 */
export function searchEntries(entries, query) {
  const [firstTerm, ...otherTerms] = toSearchText(query).split(' ').filter(Boolean);
  if (!firstTerm) return entries;

  const prefixMatches = [];
  const otherMatches = [];
  for (const entry of entries) {
    const matchIndex = entry.searchText.indexOf(firstTerm);
    if (matchIndex === -1 || !includesAll(entry.searchText, otherTerms)) continue;
    (matchIndex === 0 ? prefixMatches : otherMatches).push(entry);
  }
  return prefixMatches.concat(otherMatches);
}
