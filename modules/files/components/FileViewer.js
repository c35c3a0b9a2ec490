// Shows a file full screen while it is rendered. An image opens in a gallery of all the images.

import { findById } from '@lib/collections';
import { getFileCategory } from '@lib/files';

import FileContent from './FileContent';
import ImageGallery from './ImageGallery';
import ViewerFooter from './ViewerFooter';
import ViewerHeader from './ViewerHeader';
import ViewerModal from './ViewerModal';

/** `onDelete(file)` and `renderFooter(file)` are optional. */
export default function FileViewer({ files, initialFileId, onClose, onDelete, renderFooter }) {
  const initialFile = findById(files, initialFileId);
  if (!initialFile) return null;

  const renderHeaderBar = (file, position) => (
    <ViewerHeader file={file} position={position} onClose={onClose} onDelete={onDelete} />
  );
  const renderFooterBar = (file) => <ViewerFooter>{renderFooter?.(file)}</ViewerFooter>;

  if (getFileCategory(initialFile) !== 'image') {
    return (
      <ViewerModal label={initialFile.name} onClose={onClose}>
        {renderHeaderBar(initialFile)}
        <FileContent file={initialFile} />
        {renderFooterBar(initialFile)}
      </ViewerModal>
    );
  }

  const images = files.filter((file) => getFileCategory(file) === 'image');
  const describePosition = (file) =>
    images.length > 1 ? `${images.indexOf(file) + 1} of ${images.length}` : null;
  return (
    <ImageGallery
      files={images}
      initialIndex={images.indexOf(initialFile)}
      renderHeader={(file) => renderHeaderBar(file, describePosition(file))}
      renderFooter={renderFooterBar}
      onClose={onClose}
    />
  );
}
