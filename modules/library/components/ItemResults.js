// The virtualized rows that match a search, or the reason why there are none.

import { memo } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { Divider, EmptyState, QueryState } from '@components/common';
import { useSearchList } from '@hooks/useSearchList';

import ItemRow from './ItemRow';
import ListHeading from './ListHeading';

const ORIGIN_HEADINGS = { own: 'Yours', team: 'From your team', builtIn: 'Built in' };

function EmptyResults({ tab, query, status, emptyAction }) {
  return (
    <QueryState status={status} subject="list">
      {query ? (
        <EmptyState
          icon="search-outline"
          title="Nothing matches"
          hint="Try fewer or other words."
        />
      ) : (
        <EmptyState
          icon={tab.icon}
          title={`No ${tab.label.toLowerCase()} yet`}
          hint={tab.purpose}
          action={emptyAction}
        />
      )}
    </QueryState>
  );
}

function ItemResults({ tab, items, query, status, selectedId, emptyAction, onSelect }) {
  const { Row = ItemRow, ListHeader } = tab;
  const searchListProps = useSearchList(query);

  function renderItem({ item, index }) {
    const hasHeading = tab.isGroupedByOrigin && !query && item.origin !== items[index - 1]?.origin;
    return (
      <>
        {hasHeading && <ListHeading title={ORIGIN_HEADINGS[item.origin]} />}
        <Row tab={tab} item={item} isSelected={item.id === selectedId} onSelect={onSelect} />
      </>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={ListHeader && <ListHeader items={items} query={query} status={status} />}
      ListEmptyComponent={
        <EmptyResults tab={tab} query={query} status={status} emptyAction={emptyAction} />
      }
      ListFooterComponent={items.length > 0 ? Divider : null}
      keyboardShouldPersistTaps="handled"
      // Not `keyboardDismissMode`, which in a browser also reacts to the scroll reset above.
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
      {...searchListProps}
    />
  );
}

export default memo(ItemResults);

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
