// A proposal's scope with its notes and exclusions, read-only and without amounts.

import { useMemo } from 'react';
import { View } from 'react-native';

import { EmptyState, StatusChip, Text, VirtualList } from '@components/common';

import ClauseText from './components/ClauseText';
import GroupTitle from './components/GroupTitle';
import LineText from './components/LineText';
import { rowStyles } from './components/rowStyles';
import { buildScopeRows } from './scopeRows';

function SummaryRow({ row, sectionIds }) {
  switch (row.type) {
    case 'group':
      return (
        <View style={rowStyles.group}>
          <View style={rowStyles.groupTitle}>
            <GroupTitle group={row.group} lineCount={row.lineCount} role="heading" aria-level={2} />
          </View>
        </View>
      );
    case 'section':
      return (
        <View style={rowStyles.section}>
          <View style={rowStyles.sectionTitle}>
            <Text role="heading" aria-level={3} style={rowStyles.sectionName}>
              {row.section.name}
            </Text>
            {sectionIds.includes(row.section.id) && <StatusChip label="Your part" tone="blue" />}
          </View>
        </View>
      );
    case 'line':
      return (
        <View style={rowStyles.line}>
          <LineText line={row.line} />
        </View>
      );
    case 'clause':
      return (
        <View style={rowStyles.clause}>
          <ClauseText clause={row.clause} />
        </View>
      );
    default:
      return <View style={rowStyles.groupEnd} />;
  }
}

/** A list that fills its parent and takes FlatList's props. `sectionIds` are marked "Your part". */
export default function ScopeSummary({ workingCopy, sectionIds = [], ...listProps }) {
  const rows = useMemo(
    () => buildScopeRows(workingCopy).filter(({ clause }) => !clause?.removed),
    [workingCopy],
  );
  return (
    <VirtualList
      data={workingCopy.lines.length > 0 ? rows : []}
      renderItem={({ item }) => <SummaryRow row={item} sectionIds={sectionIds} />}
      contentContainerStyle={rowStyles.list}
      ListEmptyComponent={
        <EmptyState
          icon="list-outline"
          title="No scope yet"
          hint="The lines appear here as soon as they’re added."
        />
      }
      {...listProps}
    />
  );
}
