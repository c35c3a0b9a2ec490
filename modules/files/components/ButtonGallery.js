// Full-screen images, one at a time, with Previous and Next buttons.

import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@components/common';
import { SPACING } from '@constants/theme';

import { resolveFileUri } from '../localFiles';
import { useFileLoader } from '../useFileLoader';
import FileLoadState from './FileLoadState';
import ViewerModal from './ViewerModal';

function GalleryImage({ file }) {
  const { value: uri, error, retry } = useFileLoader(file, resolveFileUri);
  const [imageError, setImageError] = useState(null);

  if (!uri) return <FileLoadState error={error} onRetry={retry} />;
  if (imageError) return <FileLoadState error={imageError} onRetry={() => setImageError(null)} />;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={file.name}
      contentFit="contain"
      onError={setImageError}
      style={styles.image}
    />
  );
}

/** `index` can be any integer, and wraps around at both ends of `files`. */
export default function ButtonGallery({
  files,
  index,
  onIndexChange,
  renderHeader,
  renderFooter,
  onClose,
}) {
  const file = files.at(index % files.length);

  return (
    <ViewerModal label={file.name} onClose={onClose}>
      {renderHeader(file)}
      <View style={styles.stage}>
        <GalleryImage key={file.id} file={file} />
        {files.length > 1 && (
          <>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              isRepeatable
              isFilled
              onPress={() => onIndexChange(index - 1)}
              style={styles.previous}
            />
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              isRepeatable
              isFilled
              onPress={() => onIndexChange(index + 1)}
              style={styles.next}
            />
          </>
        )}
      </View>
      {renderFooter(file)}
    </ViewerModal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center' },
  image: { flex: 1 },
  previous: { position: 'absolute', left: SPACING.sm },
  next: { position: 'absolute', right: SPACING.sm },
});
