// A grid of the job's photos, from which one or several are chosen.

import { FlatList, StyleSheet, View } from 'react-native';

import { Dialog, Icon, Text, Touchable } from '@components/common';
import { COLORS, RADII, SPACING } from '@constants/theme';
import { FileThumbnail } from '@modules/files';

const COLUMN_COUNT = 3;

function PhotoTile({ photo, selectionIndex, isOrdered, onPress }) {
  const isSelected = selectionIndex !== -1;
  return (
    <Touchable
      role="checkbox"
      aria-label={photo.file.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <FileThumbnail file={photo.file} style={[styles.thumbnail, isSelected && styles.selected]} />
      {isSelected && (
        <View style={styles.badge}>
          {isOrdered ? (
            <Text variant="label" color="onDark">
              {selectionIndex + 1}
            </Text>
          ) : (
            <Icon name="checkmark" size={18} color="onDark" />
          )}
        </View>
      )}
    </Touchable>
  );
}

/** With `isOrdered`, a chosen photo shows its position in `selectedIds`. */
export default function PhotoPickerDialog({
  photos,
  selectedIds,
  isOrdered,
  onToggle,
  onClose,
  ...dialogProps
}) {
  return (
    <Dialog
      icon="images-outline"
      scroll={false}
      isTall={false}
      onClose={onClose}
      primaryAction={{ label: 'Done', onPress: onClose }}
      {...dialogProps}
    >
      <FlatList
        data={photos}
        numColumns={COLUMN_COUNT}
        initialNumToRender={5}
        windowSize={3}
        renderItem={({ item }) => (
          <PhotoTile
            photo={item}
            selectionIndex={selectedIds.indexOf(item.id)}
            isOrdered={isOrdered}
            onPress={() => onToggle(item.id)}
          />
        )}
        contentContainerStyle={styles.grid}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { padding: SPACING.md },
  tile: { width: `${100 / COLUMN_COUNT}%`, padding: SPACING.xs },
  thumbnail: { aspectRatio: 1 },
  selected: { borderWidth: 3, borderColor: COLORS.accent },
  badge: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    minWidth: SPACING.xl,
    minHeight: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: COLORS.accent,
  },
});
