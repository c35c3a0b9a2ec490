// Scores catalog items and their options against the words of a parsed query.
import { listNames } from './searchIndex.js';
import { tokenizeText } from './searchTerms.js';

const FIELD_WEIGHTS = { item: 1, alias: 0.96, option: 0.85, module: 0.75 };
const PHRASE_WEIGHTS = { item: 0.55, alias: 0.45, option: 0.4, module: 0.45 };
const ITEM_ORDER_PENALTY = 0.02;
const OPTION_TIE_BREAK = 0.01;
const ACTION_TERMS = new Set(['remove', 'removal', 'demolition', 'repair']);
const UNREQUESTED_ACTION_FACTOR = 0.92;
const MAX_CANDIDATE_ITEMS = 60;

const phrasesByOwner = new WeakMap();

// `owner` is a module, an item or an option. Its first phrase is its label; the rest are aliases.
function getPhrases(owner) {
  if (!phrasesByOwner.has(owner)) phrasesByOwner.set(owner, listNames(owner).map(tokenizeText));
  return phrasesByOwner.get(owner);
}

function compareScores(first, second) {
  return second.score - first.score;
}

// Modules list their items from most to least used.
function getOrderFactor({ itemIndex }) {
  return 1 - ITEM_ORDER_PENALTY * Math.log1p(itemIndex);
}

function scoreHit({ fieldsByTerm }, word) {
  let score = 0;
  for (const [term, fields] of Object.entries(fieldsByTerm)) {
    for (const field of fields) {
      score = Math.max(score, word.similarityByTerm.get(term) * FIELD_WEIGHTS[field]);
    }
  }
  return score * word.weight;
}

function selectCandidates(words) {
  const wordScoresByEntry = new Map();
  words.forEach((word, index) => {
    for (const hit of word.hits) {
      const wordScores = wordScoresByEntry.get(hit.entry) ?? words.map(() => 0);
      wordScores[index] = Math.max(wordScores[index], scoreHit(hit, word));
      wordScoresByEntry.set(hit.entry, wordScores);
    }
  });
  return [...wordScoresByEntry]
    .map(([entry, wordScores]) => ({ entry, score: sumScores(wordScores) * getOrderFactor(entry) }))
    .sort(compareScores)
    .slice(0, MAX_CANDIDATE_ITEMS)
    .map(({ entry }) => entry);
}

function sumScores(scores) {
  return scores.reduce((total, score) => total + score, 0);
}

function getSimilarity(word, terms) {
  return terms.reduce((best, term) => Math.max(best, word.similarityByTerm.get(term) ?? 0), 0);
}

// Favors a name that the query covers in full: "toilet" ranks "Toilet" above "Toilet seat".
function scorePhrase(terms, words) {
  const matchedCount = terms.filter((term) =>
    words.some((word) => word.similarityByTerm.has(term)),
  ).length;
  if (matchedCount === 0) return 0;
  const matchedWeight = sumScores(words.map((word) => word.weight * getSimilarity(word, terms)));
  return (matchedWeight * matchedCount) / terms.length;
}

function scorePhrases(phrases, words, field) {
  const terms = phrases.flat();
  return {
    wordScores: words.map(
      (word) => word.weight * getSimilarity(word, terms) * FIELD_WEIGHTS[field],
    ),
    phraseScore:
      Math.max(0, ...phrases.map((phrase) => scorePhrase(phrase, words))) * PHRASE_WEIGHTS[field],
  };
}

function mergeMatches(first, second) {
  return {
    wordScores: first.wordScores.map((score, index) => Math.max(score, second.wordScores[index])),
    phraseScore: Math.max(first.phraseScore, second.phraseScore),
  };
}

// Multiplying keeps an exact name for one word from outranking a line that matches every word.
function getMatchScore({ wordScores, phraseScore }, words) {
  const totalWeight = sumScores(words.map((word) => word.weight));
  return sumScores(wordScores) * (1 + phraseScore / totalWeight);
}

// "vanity" means a new vanity: removal and repair items rank lower unless the query names the action.
function getActionFactor(labelTerms, words) {
  const actionTerms = labelTerms.filter((term) => ACTION_TERMS.has(term));
  if (actionTerms.length === 0) return 1;
  return words.some((word) => getSimilarity(word, actionTerms) > 0) ? 1 : UNREQUESTED_ACTION_FACTOR;
}

function scoreOptions(entry, words) {
  const { module, item } = entry;
  const [labelTerms, ...aliases] = getPhrases(item);
  const itemMatch = [
    scorePhrases([labelTerms], words, 'item'),
    scorePhrases(aliases, words, 'alias'),
    scorePhrases(getPhrases(module), words, 'module'),
  ].reduce(mergeMatches);
  const factor = getOrderFactor(entry) * getActionFactor(labelTerms, words);
  const isInLabel = words.map((word) => getSimilarity(word, labelTerms) > 0);

  return item.options.map((option) => {
    const optionMatch = scorePhrases(getPhrases(option), words, 'option');
    // An option that only repeats the item's label must not outrank the item's first option.
    const optionScore = sumScores(optionMatch.wordScores.filter((_, index) => !isInLabel[index]));
    const match = optionScore > 0 ? mergeMatches(itemMatch, optionMatch) : itemMatch;
    const score = (getMatchScore(match, words) + OPTION_TIE_BREAK * optionScore) * factor;
    return { module, item, option, score };
  });
}

/** Returns `{ module, item, option, score }` rows for `words`, highest score first. */
export function rankRows(words) {
  return selectCandidates(words)
    .flatMap((entry) => scoreOptions(entry, words))
    .sort(compareScores);
}
