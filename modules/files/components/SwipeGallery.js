// Full-screen images on phones, with swiping and pinch zoom.

import { createContext, use, useState } from 'react';
import ImageViewing from 'react-native-image-viewing';

import { Banner } from '@components/common';
import { COLORS } from '@constants/theme';
import { findById } from '@lib/collections';
import { useIsOnline } from '@services/sync';
import { isHttpUrl } from '@utils/fetchFile';

import { resolveFileUri } from '../localFiles';
import { useFileLoader } from '../useFileLoader';

// The library takes its bars as component types, which must stay the same between renders.
const GalleryContext = createContext(null);

/** An image that has not been uploaded from another device gets a source without a URI. */
async function resolveImageSources(files, services) {
  const results = await Promise.allSettled(files.map((file) => resolveFileUri(file, services)));
  return results.map(({ value }, index) => ({ fileId: files[index].id, uri: value }));
}

function useGalleryImage(imageIndex) {
  const { files, sources, ...renderers } = use(GalleryContext);
  const { fileId, uri } = sources[Math.min(imageIndex, sources.length - 1)];
  return { file: findById(files, fileId), uri, ...renderers };
}

function GalleryHeader({ imageIndex }) {
  const { file, uri, renderHeader } = useGalleryImage(imageIndex);
  const isOnline = useIsOnline();
  const isUnavailable = !uri || (isHttpUrl(uri) && !isOnline);
  return (
    <>
      {file && renderHeader(file)}
      {isUnavailable && (
        <Banner icon="cloud-offline-outline" message="This photo isn’t on this device yet." />
      )}
    </>
  );
}

function GalleryFooter({ imageIndex }) {
  const { file, renderFooter } = useGalleryImage(imageIndex);
  return file ? renderFooter(file) : null;
}

export default function SwipeGallery({ files, initialIndex, renderHeader, renderFooter, onClose }) {
  // The library remounts its modal when this index changes.
  const [openingIndex] = useState(initialIndex);
  const { value: sources } = useFileLoader(files, resolveImageSources);
  if (!sources) return null;

  return (
    <GalleryContext value={{ files, sources, renderHeader, renderFooter }}>
      <ImageViewing
        visible
        animationType="none"
        images={sources}
        imageIndex={openingIndex}
        keyExtractor={({ fileId }) => fileId}
        backgroundColor={COLORS.rail}
        HeaderComponent={GalleryHeader}
        FooterComponent={GalleryFooter}
        onRequestClose={onClose}
      />
    </GalleryContext>
  );
}
