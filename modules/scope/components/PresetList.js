// The presets by project type, with a search box.

import { useState } from 'react';

import { EmptyState, Icon, ListRow, Text } from '@components/common';
import { formatCount } from '@lib/counts';
import { searchEntries, toSearchText } from '@lib/library/search';
import { PROJECT_TYPE_LABELS, PROJECT_TYPES } from '@lib/projectTypes';
import { usePresets } from '@modules/library';

import SearchableList from './SearchableList';

function addSearchText(preset) {
  const { name, description, projectType } = preset;
  return {
    ...preset,
    searchText: toSearchText(`${name} ${description} ${PROJECT_TYPE_LABELS[projectType]}`),
  };
}

function PresetRow({ preset, isChecked, onPress }) {
  const isCheckbox = isChecked !== undefined;
  const lineCount = preset.sections.reduce((count, { lines }) => count + lines.length, 0);
  const checkboxIcon = (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      size={24}
      color={isChecked ? 'accent' : 'muted'}
    />
  );
  return (
    <ListRow
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={preset.name}
      aria-checked={isChecked}
      title={preset.name}
      subtitle={preset.description}
      leading={isCheckbox && checkboxIcon}
      trailing={<Text variant="caption">{formatCount(lineCount, 'line')}</Text>}
      numberOfLines={3}
      isSelected={isChecked}
      hasChevron={false}
      onPress={() => onPress(preset)}
    />
  );
}

/** Presets of `projectTypes` come first. With `selectedIds`, the rows are checkboxes. */
export default function PresetList({ projectTypes = [], selectedIds, onPress }) {
  const presets = usePresets();
  const [query, setQuery] = useState('');
  const matches = searchEntries(presets.map(addSearchText), query);
  const sections = [...new Set([...projectTypes, ...PROJECT_TYPES])].map((projectType) => ({
    title: PROJECT_TYPE_LABELS[projectType],
    data: matches.filter((preset) => preset.projectType === projectType),
  }));

  return (
    <SearchableList
      searchProps={{ label: 'Search presets', value: query, onChange: setQuery }}
      sections={sections}
      renderItem={({ item }) => (
        <PresetRow preset={item} isChecked={selectedIds?.includes(item.id)} onPress={onPress} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title="No preset found"
          hint="Try a room or a trade, such as “bath” or “roof”."
        />
      }
    />
  );
}
