// The body of the file viewer for a video, a PDF, or a file that has no preview.

import { StyleSheet } from 'react-native';

import { createLazyComponent, EmptyState, PdfViewer } from '@components/common';
import { COLORS } from '@constants/theme';
import { getFileCategory } from '@lib/files';

import { readFileBytes, resolveFileUri } from '../localFiles';
import { useFileLoader } from '../useFileLoader';
import FileLoadState from './FileLoadState';

const VideoPlayer = createLazyComponent(() => import('./VideoPlayer'));

function VideoContent({ file }) {
  const { value: uri, error, retry } = useFileLoader(file, resolveFileUri);
  if (!uri) return <FileLoadState error={error} onRetry={retry} />;
  return <VideoPlayer uri={uri} onRetry={retry} />;
}

function PdfContent({ file }) {
  const { value: bytes, error, retry } = useFileLoader(file, readFileBytes);
  if (!bytes) return <FileLoadState error={error} onRetry={retry} />;
  return <PdfViewer bytes={bytes} label={file.name} />;
}

export default function FileContent({ file }) {
  const category = getFileCategory(file);
  if (category === 'video') return <VideoContent file={file} />;
  if (category === 'pdf') return <PdfContent file={file} />;
  return (
    <EmptyState
      icon="document-outline"
      title="No preview for this kind of file"
      hint="Use Share to save it or open it in another app."
      style={styles.message}
    />
  );
}

const styles = StyleSheet.create({
  message: { backgroundColor: COLORS.background },
});
