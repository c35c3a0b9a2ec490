// A grid of attachment tiles. It grows a few rows at a time, so only those images are loaded.

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/common';
import { SPACING } from '@constants/theme';

import AttachmentTile from './AttachmentTile';

const MIN_COLUMN_COUNT = 3;
const MIN_TILE_WIDTH = 124;
const INITIAL_ROW_COUNT = 2;
const ROW_COUNT_INCREMENT = 4;

export default function AttachmentGrid({ attachments, onOpen }) {
  const [columnCount, setColumnCount] = useState(MIN_COLUMN_COUNT);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const visibleAttachments = attachments.slice(0, columnCount * rowCount);
  const hiddenCount = attachments.length - visibleAttachments.length;

  function fitColumns({ nativeEvent: { layout } }) {
    setColumnCount(Math.max(MIN_COLUMN_COUNT, Math.floor(layout.width / MIN_TILE_WIDTH)));
  }

  return (
    <>
      <View onLayout={fitColumns} style={styles.grid}>
        {visibleAttachments.map((attachment) => (
          <View
            key={attachment.id}
            style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
          >
            <AttachmentTile attachment={attachment} onOpen={onOpen} />
          </View>
        ))}
      </View>
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={`Show more (${hiddenCount})`}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
