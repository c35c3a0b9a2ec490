// A decorative preview of a file: the image, a video's first frame, or an icon. `style` sizes it.

import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@components/common';
import { COLORS, RADII, SPACING } from '@constants/theme';
import { getFileCategory } from '@lib/files';
import { useIsOnline } from '@services/sync';

import { resolveFileUri } from '../localFiles';
import { useFileLoader } from '../useFileLoader';
import { extractVideoFrame } from '../videoFrame';

const CATEGORY_ICONS = {
  image: 'image-outline',
  video: 'play-circle-outline',
  pdf: 'document-text-outline',
  other: 'document-outline',
};

const PICTURED_CATEGORIES = ['image', 'video'];
const MAX_VIDEO_FRAME_EDGE = 640;

async function loadImageSource(file, services) {
  const uri = await resolveFileUri(file, services);
  return getFileCategory(file) === 'video' ? extractVideoFrame(uri, MAX_VIDEO_FRAME_EDGE) : { uri };
}

/** With `hasName`, a file that has no picture shows its name. */
export default function FileThumbnail({ file, hasName, contentFit = 'cover', style }) {
  const category = getFileCategory(file);
  const hasPicture = PICTURED_CATEGORIES.includes(category);
  const { value: source } = useFileLoader(hasPicture ? file : null, loadImageSource);
  // An image that failed to load is requested again when the connection changes.
  const requestKey = `${source?.uri} ${useIsOnline()}`;
  const [failedRequestKey, setFailedRequestKey] = useState(null);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {source && requestKey !== failedRequestKey ? (
        <>
          <Image
            source={source}
            accessibilityLabel={file.name}
            contentFit={contentFit}
            onError={() => setFailedRequestKey(requestKey)}
            style={StyleSheet.absoluteFill}
          />
          {category === 'video' && (
            <View style={styles.playBadge}>
              <Icon name="play" size={16} color="onDark" />
            </View>
          )}
        </>
      ) : (
        <View style={hasName && styles.namedIcon}>
          <Icon name={CATEGORY_ICONS[category]} size={26} style={styles.icon} />
          {hasName && (
            <Text variant="label" align="center" numberOfLines={2}>
              {file.name}
            </Text>
          )}
        </View>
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
  playBadge: { padding: 6, borderRadius: RADII.control, backgroundColor: COLORS.primary },
  // The top padding leaves room for a tile's tags.
  namedIcon: { alignSelf: 'stretch', paddingTop: SPACING.xl, paddingHorizontal: SPACING.xs },
  icon: { alignSelf: 'center' },
});
