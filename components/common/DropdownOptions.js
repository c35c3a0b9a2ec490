// The open list of a Dropdown. A long list gets a filter and renders only its first matches.

import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '@constants/theme';

import Icon from './Icon';
import SearchField from './SearchField';
import Text from './Text';
import Touchable from './Touchable';

const MAX_RENDERED_OPTION_COUNT = 50;
// Half a row stays in view to show that the list scrolls.
const VISIBLE_ROW_COUNT = 6.5;

export default function DropdownOptions({ label, options, value, onSelect }) {
  const [filterText, setFilterText] = useState('');
  const searchTerm = filterText.trim().toLowerCase();
  const matches = options.filter((option) => option.label.toLowerCase().includes(searchTerm));
  const hiddenCount = matches.length - MAX_RENDERED_OPTION_COUNT;

  return (
    <>
      {options.length > MAX_RENDERED_OPTION_COUNT && (
        <SearchField
          label="Filter"
          value={filterText}
          onChange={setFilterText}
          style={styles.inset}
        />
      )}
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={styles.list}>
        <View role="radiogroup" aria-label={label}>
          {matches.slice(0, MAX_RENDERED_OPTION_COUNT).map((option) => (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              onPress={() => onSelect(option.value)}
              style={[styles.option, option.value === value && styles.selected]}
            >
              <Text style={styles.label}>{option.label}</Text>
              {Boolean(option.hint) && <Text variant="caption">{option.hint}</Text>}
              {option.value === value && <Icon name="checkmark" size={18} color="accent" />}
            </Touchable>
          ))}
        </View>
        {matches.length === 0 && (
          <Text variant="caption" style={styles.inset}>
            Nothing to choose from.
          </Text>
        )}
        {hiddenCount > 0 && (
          <Text variant="caption" style={styles.inset}>
            Type above to find the other {hiddenCount}.
          </Text>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: SIZES.touchTarget * VISIBLE_ROW_COUNT },
  option: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  selected: { backgroundColor: COLORS.selected },
  label: { flex: 1 },
  inset: { margin: SPACING.md },
});
