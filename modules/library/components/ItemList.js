// A tab's items under a search box. `renderActions(query)` replaces the tab's own list actions.

import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, Row, SearchField } from '@components/common';
import { COLORS, SPACING } from '@constants/theme';
import { searchEntries } from '@lib/library/search';

import ItemResults from './ItemResults';

export default function ItemList({ tab, items, renderActions, ...resultProps }) {
  const { ListActions } = tab;
  const [query, setQuery] = useState('');
  // The keystroke is painted first, and the results follow in an interruptible render.
  const deferredQuery = useDeferredValue(query.trim());
  const entries = useMemo(() => tab.toSearchEntries(items), [tab, items]);
  const matches = useMemo(() => searchEntries(entries, deferredQuery), [entries, deferredQuery]);

  return (
    <View style={styles.list}>
      <Row style={styles.toolbar}>
        <SearchField
          label={`Search ${tab.label.toLowerCase()}`}
          value={query}
          onChange={setQuery}
          style={styles.search}
        />
        {renderActions?.(query) ?? (ListActions && <ListActions items={matches} />)}
      </Row>
      <Divider />
      <ItemResults tab={tab} items={matches} query={deferredQuery} {...resultProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, backgroundColor: COLORS.surface },
  toolbar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  search: { flex: 1 },
});
