// The proposal as the client will read it, redrawn with each edit.

import { dequal } from 'dequal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryState, VirtualList } from '@components/common';
import { COLORS, SPACING } from '@constants/theme';
import { useDeferredDocument } from '@modules/proposal';

import CardSegment from './components/CardSegment';
import LayoutRow from './components/LayoutRow';
import { buildLayoutRows } from './layoutRows';

const SheetRow = memo(function SheetRow({ row }) {
  const { isFirst, isLast } = row;
  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <LayoutRow row={row} palette={row.palette} />
    </CardSegment>
  );
}, dequal);

const renderRow = ({ item }) => <SheetRow row={item} />;

const SheetList = memo(function SheetList({ document }) {
  return (
    <VirtualList
      data={buildLayoutRows(document)}
      renderItem={renderRow}
      windowSize={3}
      contentContainerStyle={styles.content}
    />
  );
});

export default function LiveLayout({ proposalId }) {
  const { document, status } = useDeferredDocument(proposalId);
  return (
    <View role="region" aria-label="Live layout" style={styles.pane}>
      <QueryState status={status} subject="proposal" isMissing={!document}>
        <SheetList document={document} />
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: COLORS.surfaceMuted },
  content: { padding: SPACING.lg },
  row: { paddingHorizontal: SPACING.lg },
  firstRow: { paddingTop: SPACING.lg },
  lastRow: { paddingBottom: SPACING.lg },
});
