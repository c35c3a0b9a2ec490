// One search box over every trade. While it is blank, it lists recent, frequent and usual lines.

import { useMemo, useState } from 'react';

import { hideToast, ListRow } from '@components/common';
import { useStableCallback } from '@hooks/useStableCallback';
import { searchCatalog } from '@lib/catalog/search';
import { findById } from '@lib/collections';
import {
  collectGroupKeys,
  getCatalogIds,
  getCatalogKey,
  listSuggestions,
} from '@lib/scope/suggestions';
import { getPresets, useTradeModules } from '@modules/library';

import { useBuilder } from '../BuilderContext';
import CatalogRow from './CatalogRow';
import SearchableList from './SearchableList';

const BEST_MATCH_COUNT = 5;
const CUSTOM_LINE_ITEM = Symbol('custom line');

const getRowKey = (catalogRow) => getCatalogKey(getCatalogIds(catalogRow));

// The custom line follows the best matches, since nobody scrolls to the end of 50 results.
function buildMatchSections(matches) {
  return [
    { title: 'Best matches', data: matches.slice(0, BEST_MATCH_COUNT) },
    { title: null, data: [CUSTOM_LINE_ITEM] },
    { title: 'More matches', data: matches.slice(BEST_MATCH_COUNT) },
  ];
}

function buildSuggestionSections({ group, ...options }) {
  const presets = getPresets().filter(({ projectType }) => projectType === group.projectType);
  const { recent, frequent, typical } = listSuggestions({ ...options, presets });
  return [
    { title: 'Recent', data: recent },
    { title: 'Frequent', data: frequent },
    { title: 'Often in this kind of job', data: typical },
  ];
}

/** `onAdd(catalogRow)` returns the id of the new line, or null. `onCustom` receives the query. */
export default function CatalogSearch({
  workingCopy,
  group,
  modules,
  history,
  query,
  onQueryChange,
  onAdd,
  onCustom,
}) {
  const { commands } = useBuilder();
  const { companyModules } = useTradeModules();
  const [lineIdsByKey, setLineIdsByKey] = useState({});
  const usedKeys = useMemo(() => collectGroupKeys(workingCopy, group.id), [workingCopy, group.id]);
  // Computed once, so that no row changes position when a line is added.
  const [suggestionSections] = useState(() =>
    buildSuggestionSections({ group, history, modules, usedKeys }),
  );
  const matches = useMemo(
    () => searchCatalog(query, companyModules).filter(({ module }) => findById(modules, module.id)),
    [query, companyModules, modules],
  );
  const searchText = query.trim();

  const findAddedLine = (key) =>
    lineIdsByKey[key] && findById(workingCopy.lines, lineIdsByKey[key]);

  const toggleLine = useStableCallback((catalogRow) => {
    const key = getRowKey(catalogRow);
    const addedLine = findAddedLine(key);
    if (addedLine) {
      commands.deleteLine(addedLine.id);
      return;
    }
    // Undoing the row's earlier removal would now duplicate its line.
    if (lineIdsByKey[key]) hideToast();
    setLineIdsByKey({ ...lineIdsByKey, [key]: onAdd(catalogRow) });
  });

  const customLineRow = (
    <ListRow
      icon="create-outline"
      title={`Write “${searchText}” as a custom line`}
      subtitle={matches.length === 0 ? 'Nothing in the catalog matches.' : null}
      onPress={() => onCustom(searchText)}
    />
  );

  function renderRow({ item: catalogRow }) {
    if (catalogRow === CUSTOM_LINE_ITEM) return customLineRow;
    const key = getRowKey(catalogRow);
    return (
      <CatalogRow
        {...catalogRow}
        addedLine={findAddedLine(key)}
        isInGroup={usedKeys.has(key)}
        onToggle={toggleLine}
      />
    );
  }

  return (
    <SearchableList
      searchProps={{
        label: 'Search all trades',
        value: query,
        onChange: onQueryChange,
        autoFocus: true,
        selectTextOnFocus: true,
      }}
      sections={searchText ? buildMatchSections(matches) : suggestionSections}
      renderItem={renderRow}
    />
  );
}
