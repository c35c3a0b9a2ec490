// Expands each word of a search query into the indexed terms that it can stand for.
import { findHits } from './searchIndex.js';
import { isFillerTerm, isTradeVerb, listRelatedTerms, tokenizeQuery } from './searchTerms.js';

const MAX_QUERY_LENGTH = 200;
const MAX_QUERY_TERMS = 12;
const MIN_COMPOUND_PART_LENGTH = 2;
const MAX_COMPOUND_LENGTH = 24;
const MIN_FUZZY_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 6;
const FILLER_WEIGHT = 0.6;
const TRADE_VERB_WEIGHT = 3.5;
const RARITY_SCALE = 600;
const SIMILARITY = { exact: 1, related: 0.85, completed: 0.8, corrected: 0.6, extended: 0.55 };

function listMatchedTerms(hits) {
  return [...new Set(hits.flatMap((hit) => Object.keys(hit.fieldsByTerm)))];
}

function isIndexed(moduleLists, terms, searchOptions) {
  return findHits(moduleLists, terms, { combineWith: 'AND', ...searchOptions }).length > 0;
}

// Splits "minisplit" into "mini" and "split" when only the parts are indexed.
function splitCompound(moduleLists, term) {
  if (term.length > MAX_COMPOUND_LENGTH || term.length < 2 * MIN_COMPOUND_PART_LENGTH)
    return [term];
  if (isIndexed(moduleLists, [term], { prefix: true })) return [term];
  for (
    let index = MIN_COMPOUND_PART_LENGTH;
    index <= term.length - MIN_COMPOUND_PART_LENGTH;
    index += 1
  ) {
    const parts = [term.slice(0, index), term.slice(index)];
    if (isIndexed(moduleLists, parts)) return parts;
  }
  return [term];
}

// Joins the term at `index` to each neighbor, so that both words of "sub panel" match "subpanel".
function listCompounds(terms, index) {
  const compounds = [];
  if (index > 0) compounds.push(terms[index - 1] + terms[index]);
  if (index < terms.length - 1) compounds.push(terms[index] + terms[index + 1]);
  return compounds;
}

function listFuzzyTerms(moduleLists, term, editDistance) {
  const matchedTerms = listMatchedTerms(findHits(moduleLists, [term], { fuzzy: editDistance }));
  // Typos rarely change the first letter, while unknown brand names often resemble other words.
  return matchedTerms.filter((matchedTerm) => matchedTerm[0] === term[0]);
}

// MiniSearch counts a swap of adjacent letters as two edits, so swaps are generated here.
function listTranspositions(term) {
  return Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  );
}

function listCorrections(moduleLists, term) {
  if (term.length < MIN_FUZZY_LENGTH) return [];
  const corrections = [
    ...listMatchedTerms(findHits(moduleLists, listTranspositions(term))),
    ...listFuzzyTerms(moduleLists, term, 1),
  ];
  if (corrections.length > 0 || term.length < MIN_TWO_EDIT_LENGTH) return corrections;
  return listFuzzyTerms(moduleLists, term, 2);
}

function findExpansions(moduleLists, terms, index) {
  const term = terms[index];
  const exactHits = findHits(moduleLists, [term, ...listCompounds(terms, index)]);
  const relatedHits = findHits(moduleLists, listRelatedTerms(term));
  const isKnownWord = exactHits.length > 0;
  const isLastTerm = index === terms.length - 1;
  const expansions = [
    { hits: exactHits, similarity: SIMILARITY.exact },
    { hits: relatedHits, similarity: SIMILARITY.related },
  ];
  if (isLastTerm || !isKnownWord) {
    expansions.push({
      hits: findHits(moduleLists, [term], { prefix: true }),
      similarity: isKnownWord ? SIMILARITY.extended : SIMILARITY.completed,
    });
  }
  if (expansions.some(({ hits }) => hits.length > 0)) return expansions;
  return [
    {
      hits: findHits(moduleLists, listCorrections(moduleLists, term)),
      similarity: SIMILARITY.corrected,
    },
  ];
}

function getWeight(term, hits) {
  if (isFillerTerm(term)) return FILLER_WEIGHT;
  if (isTradeVerb(term)) return TRADE_VERB_WEIGHT;
  const itemCount = new Set(hits.map((hit) => hit.entry)).size;
  return Math.log(1 + RARITY_SCALE / itemCount);
}

function buildQueryWord(term, expansions) {
  const similarityByTerm = new Map();
  for (const { hits, similarity } of expansions) {
    for (const matchedTerm of listMatchedTerms(hits)) {
      if (!similarityByTerm.has(matchedTerm)) similarityByTerm.set(matchedTerm, similarity);
    }
  }
  const hits = expansions.flatMap((expansion) => expansion.hits);
  return { hits, similarityByTerm, weight: getWeight(term, hits) };
}

/** Returns `{ hits, similarityByTerm, weight }` for each word of `query` that matches an item. */
export function parseQuery(query, moduleLists) {
  const terms = tokenizeQuery(query.slice(0, MAX_QUERY_LENGTH))
    .slice(0, MAX_QUERY_TERMS)
    .flatMap((term) => splitCompound(moduleLists, term));
  return terms
    .map((term, index) => buildQueryWord(term, findExpansions(moduleLists, terms, index)))
    .filter((word) => word.hits.length > 0);
}
