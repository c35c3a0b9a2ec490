// Full-screen images in browsers, with Previous and Next buttons and the arrow keys.

import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@components/common';
import { SPACING } from '@constants/theme';

import { resolveFileUri } from '../localFiles';
import { useFileLoader } from '../useFileLoader';
import FileLoadState from './FileLoadState';
import ViewerModal from './ViewerModal';

const OFFSETS_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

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

export default function ImageGallery({ files, initialIndex, renderHeader, renderFooter, onClose }) {
  const [offset, setOffset] = useState(0);
  const file = files.at((initialIndex + offset) % files.length);

  useEffect(() => {
    const handleKeyDown = ({ key }) => setOffset((value) => value + (OFFSETS_BY_KEY[key] ?? 0));
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, []);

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
              isFilled
              onPress={() => setOffset(offset - 1)}
              style={styles.previous}
            />
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              isFilled
              onPress={() => setOffset(offset + 1)}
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
