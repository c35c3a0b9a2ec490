// A decorative preview of a file: the image itself, or an icon for its category. `style` sizes it.

import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@components/common';
import { COLORS, RADII, SPACING } from '@constants/theme';
import { getFileCategory } from '@lib/files';
import { useIsOnline } from '@services/sync';

import { resolveFileUri } from '../localFiles';
import { useFileLoader } from '../useFileLoader';

const CATEGORY_ICONS = {
  image: 'image-outline',
  video: 'play-circle-outline',
  pdf: 'document-text-outline',
  other: 'document-outline',
};

/** With `hasName`, a file that has no picture shows its name. */
export default function FileThumbnail({ file, hasName, contentFit = 'cover', style }) {
  const category = getFileCategory(file);
  const { value: uri } = useFileLoader(category === 'image' ? file : null, resolveFileUri);
  // An image that failed to load is requested again when the connection changes.
  const requestKey = `${uri} ${useIsOnline()}`;
  const [failedRequestKey, setFailedRequestKey] = useState(null);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && requestKey !== failedRequestKey ? (
        <Image
          source={{ uri }}
          accessibilityLabel={file.name}
          contentFit={contentFit}
          onError={() => setFailedRequestKey(requestKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Icon name={CATEGORY_ICONS[category]} size={26} />
          {hasName && (
            <Text variant="label" align="center" numberOfLines={1} style={styles.name}>
              {file.name}
            </Text>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.dialog,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surfaceMuted,
  },
  name: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm, left: SPACING.sm },
});
