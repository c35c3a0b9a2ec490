// A MiniSearch index of trade modules, built on first use and cached by array identity.
import MiniSearch from 'minisearch';
import { tokenizeText } from './searchTerms.js';

const indexesByModules = new WeakMap();

/** Lists the label and aliases of a module, item or option, then each hyphenated name closed up. */
export function listNames({ label, name, aliases = [] }) {
  const names = [label ?? name, ...aliases];
  const hyphenatedNames = names.filter((text) => text.includes('-'));
  return [...names, ...hyphenatedNames.map((text) => text.replaceAll('-', ''))];
}

// One document per item, not per option, keeps the build short. Options are ranked at query time.
function buildIndex(modules) {
  const entries = modules.flatMap((module) =>
    module.items.map((item, itemIndex) => ({ module, item, itemIndex })),
  );
  const miniSearch = new MiniSearch({
    fields: ['item', 'option', 'module'],
    tokenize: (text) => [...new Set(tokenizeText(text))],
    processTerm: (term) => term,
    searchOptions: { tokenize: (term) => [term] },
  });
  miniSearch.addAll(
    entries.map(({ module, item }, id) => ({
      id,
      item: listNames(item).join(' '),
      option: item.options.flatMap(listNames).join(' '),
      module: listNames(module).join(' '),
    })),
  );
  return { entries, miniSearch };
}

function getIndex(modules) {
  if (!indexesByModules.has(modules)) indexesByModules.set(modules, buildIndex(modules));
  return indexesByModules.get(modules);
}

/** Returns one hit per item that contains any of `terms`, which must already be tokenized. */
export function findHits(moduleLists, terms, searchOptions) {
  return moduleLists.flatMap((modules) => {
    const { entries, miniSearch } = getIndex(modules);
    return miniSearch
      .search({ queries: terms, ...searchOptions })
      .map(({ id, match }) => ({ entry: entries[id], fieldsByTerm: match }));
  });
}
