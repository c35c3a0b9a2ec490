// Text normalization for catalog search: tokenizing, singular forms, inflections and synonyms.
const STOP_WORDS = new Set('a an and as at be by for from of or per the to w with'.split(' '));

// Words that can accompany any line of a scope, so they only break ties.
const FILLER_TERMS = new Set(
  `add after all approx area between customer each existing furnish in including install
  installation installed into labor needed new old on owner provide put replace replacement
  required selected set supplied throughout up where`.split(/\s+/),
);

// Verbs that select a trade. They are frequent in the catalog, yet decide what a query means.
const TRADE_VERBS = new Set('demo frame insulate paint relocate remove repaint stain'.split(' '));

// Spaced dimensions and multi-word verbs, mapped to the one word that the catalog uses.
const QUERY_REWRITES = [
  [/(\d) ?[x×] ?(?=\d)/gi, '$1x'],
  [/\b((tear|rip|take)[ -]?(out|down|up)|pull up|knock out)\b/gi, 'remove'],
  [/\b(remove (and|&) replace|r ?& ?r)(?= \w)/gi, 'replace'],
  [/\bsupply (and|&) install\b/gi, 'install'],
];

const SYNONYM_GROUPS = [
  ['remove', 'removal', 'demo', 'demolish', 'demolition'],
  ['move', 'relocate', 'relocation', 'reroute'],
  ['repair', 'fix', 'patch'],
  ['replace', 'replacement', 'swap', 'change'],
  ['reset', 'reinstall', 'rehang'],
  ['bath', 'bathroom'],
  ['tub', 'bathtub'],
  ['counter', 'countertop'],
  ['exterior', 'outside', 'outdoor'],
  ['interior', 'inside', 'indoor'],
  ['drywall', 'sheetrock'],
  ['molding', 'moulding'],
  ['refrigerator', 'fridge'],
  ['rot', 'rotted', 'rotten', 'decayed', 'damaged'],
  ['temporary', 'temp'],
  ['insulate', 'insulation'],
  ['excavate', 'excavation', 'dig'],
  ['protect', 'protection'],
  ['vent', 'ventilation'],
  ['inspect', 'inspection'],
];

function toSingular(word) {
  if (word.length < 4 || !word.endsWith('s') || word.endsWith('ss')) return word;
  if (/(ss|sh|ch|x)es$/.test(word)) return word.slice(0, -2);
  if (/..ies$/.test(word)) return `${word.slice(0, -3)}y`;
  if (word.endsWith('shelves')) return `${word.slice(0, -3)}f`;
  return word.slice(0, -1);
}

function splitWords(text) {
  const foldedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '');
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function tokenizeText(text) {
  return splitWords(text)
    .filter((word) => !STOP_WORDS.has(word))
    .map(toSingular);
}

export function tokenizeQuery(query) {
  const terms = tokenizeText(
    QUERY_REWRITES.reduce((text, [pattern, word]) => text.replace(pattern, word), query),
  );
  // A lone stop word is the start of a longer word: "to" is typed on the way to "toilet".
  return terms.length > 0 ? terms : splitWords(query).slice(-1);
}

export function isFillerTerm(term) {
  return FILLER_TERMS.has(term) || /^\d+$/.test(term);
}

export function isTradeVerb(term) {
  return TRADE_VERBS.has(term);
}

// Inflections are generated without a dictionary: a form that is not a word matches nothing.
export function listRelatedTerms(term) {
  const stem = term.replace(/(ing|ed|e)$/, '');
  const inflections = stem.length < 3 ? [term] : [stem, `${stem}e`, `${stem}ed`, `${stem}ing`];
  const synonyms = SYNONYM_GROUPS.filter((group) =>
    inflections.some((form) => group.includes(form)),
  ).flat();
  return [...new Set([...inflections, ...synonyms])];
}
