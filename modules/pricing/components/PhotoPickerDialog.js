// A grid of the job's photos, from which one or several are chosen.

import { FlatList, StyleSheet, View } from 'react-native';

import { Dialog, Icon, Touchable } from '@components/common';
import { COLORS, RADII, SPACING } from '@constants/theme';
import { FileThumbnail } from '@modules/files';

const COLUMN_COUNT = 3;

function PhotoTile({ photo, isSelected, onPress }) {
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
        <View style={styles.checkmark}>
          <Icon name="checkmark" size={18} color="onDark" />
        </View>
      )}
    </Touchable>
  );
}

export default function PhotoPickerDialog({
  photos,
  selectedIds,
  onToggle,
  onClose,
  ...dialogProps
}) {
  return (
    <Dialog
      icon="images-outline"
      scroll={false}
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
            isSelected={selectedIds.includes(item.id)}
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
  checkmark: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    padding: 2,
    borderRadius: RADII.control,
    backgroundColor: COLORS.accent,
  },
});
