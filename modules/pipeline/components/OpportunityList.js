// A virtualized card of opportunity rows that loads more as it scrolls.

import { FlatList, StyleSheet, View } from 'react-native';

import { LoadingState, QueryState, Text } from '@components/common';
import { COLORS, RADII, SPACING } from '@constants/theme';
import { useToday } from '@hooks/useToday';

function ListFooter({ opportunities, status, hasMore }) {
  if (opportunities.length === 0) return null;
  if (status === 'loading' || hasMore) return <LoadingState />;
  if (status !== 'unavailable') return null;
  return (
    <Text variant="caption" align="center" style={styles.offlineNote}>
      You’re offline, so only what is on this device is listed.
    </Text>
  );
}

/** `list` is the result of useOpportunityList. */
export default function OpportunityList({
  list,
  RowComponent,
  header,
  emptyState,
  selectedId,
  onOpen,
  contentContainerStyle,
}) {
  const today = useToday();
  const lastIndex = list.opportunities.length - 1;

  const renderRow = ({ item, index }) => (
    <View
      style={[styles.row, index === 0 && styles.firstRow, index === lastIndex && styles.lastRow]}
    >
      <RowComponent
        opportunity={item}
        today={today}
        isSelected={item.id === selectedId}
        onOpen={onOpen}
      />
    </View>
  );

  return (
    <FlatList
      data={list.opportunities}
      renderItem={renderRow}
      initialNumToRender={10}
      windowSize={7}
      onEndReached={list.loadMore}
      onEndReachedThreshold={0.5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={<ListFooter {...list} />}
      ListEmptyComponent={
        <QueryState status={list.status} subject="list">
          {emptyState}
        </QueryState>
      }
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
  row: { overflow: 'hidden', borderWidth: 1, borderTopWidth: 0, borderColor: COLORS.border },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  offlineNote: { padding: SPACING.lg },
});
