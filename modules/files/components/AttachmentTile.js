// A square thumbnail of an attachment, marked with its kind and while it is not uploaded.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@components/common';
import { COLORS, RADII, SPACING } from '@constants/theme';
import { ATTACHMENT_KIND_LABELS } from '@lib/files';

import FileThumbnail from './FileThumbnail';

const TAGGED_KINDS = ['plan', 'design'];

function AttachmentTile({ attachment: { kind, file }, onOpen }) {
  const kindLabel = ATTACHMENT_KIND_LABELS[kind];
  return (
    <Touchable
      aria-label={`${kindLabel}: ${file.name}${file.storageKey ? '' : ', not uploaded yet'}`}
      onPress={() => onOpen(file.id)}
      style={styles.tile}
    >
      <FileThumbnail file={file} hasName style={styles.thumbnail} />
      {TAGGED_KINDS.includes(kind) && (
        <View style={[styles.tag, styles.kindTag]}>
          <Text variant="label" color="onDark">
            {kindLabel}
          </Text>
        </View>
      )}
      {!file.storageKey && (
        <View style={[styles.tag, styles.uploadTag]}>
          <Icon name="cloud-upload-outline" size={16} color="onDark" />
        </View>
      )}
    </Touchable>
  );
}

export default memo(AttachmentTile);

const styles = StyleSheet.create({
  tile: { borderRadius: RADII.dialog },
  thumbnail: { aspectRatio: 1 },
  tag: {
    position: 'absolute',
    top: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.control,
    backgroundColor: COLORS.primary,
  },
  kindTag: { left: SPACING.xs },
  uploadTag: { right: SPACING.xs },
});
