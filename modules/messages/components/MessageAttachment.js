// A message's file: a photo as a preview, and any other file as a row with its name and size.

import { StyleSheet } from 'react-native';

import { Touchable } from '@components/common';
import { COLORS, RADII, SPACING } from '@constants/theme';
import { getFileCategory } from '@lib/files';
import { FileSummary, FileThumbnail } from '@modules/files';

export default function MessageAttachment({ file, onPress }) {
  return (
    <Touchable aria-label={`Open ${file.name}`} onPress={onPress} style={styles.attachment}>
      {getFileCategory(file) === 'image' ? (
        <FileThumbnail file={file} hasName style={styles.photo} />
      ) : (
        <FileSummary file={file} style={styles.summary} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  attachment: { width: 216, marginVertical: SPACING.xs },
  photo: { aspectRatio: 4 / 3, borderWidth: 0 },
  summary: { padding: SPACING.xs, borderRadius: RADII.dialog, backgroundColor: COLORS.background },
});
