// Chooses the cover photo and the printed photos from those of the opportunity.

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ListRow, showError, Text } from '@components/common';
import { SIZES, SPACING } from '@constants/theme';
import { findById } from '@lib/collections';
import { MAX_PRINTED_PHOTO_COUNT } from '@lib/limits';
import { addAttachment, FilePickerButtons, FileThumbnail } from '@modules/files';

import { usePricingActions } from '../PricingContext';
import PhotoPickerDialog from './PhotoPickerDialog';

function JobPhotosDialog({ photos, photoIds, onClose }) {
  const { saveProposal } = usePricingActions();

  function savePhotoIds(nextIds) {
    if (nextIds.length <= MAX_PRINTED_PHOTO_COUNT) saveProposal({ photoIds: nextIds });
    else showError(`A proposal can print at most ${MAX_PRINTED_PHOTO_COUNT} photos.`);
  }

  const togglePhoto = (id) =>
    savePhotoIds(
      photoIds.includes(id) ? photoIds.filter((other) => other !== id) : [...photoIds, id],
    );
  const bulkAction =
    photoIds.length === photos.length
      ? { label: 'Select none', onPress: () => savePhotoIds([]) }
      : { label: 'Select all', onPress: () => savePhotoIds(photos.map(({ id }) => id)) };

  return (
    <PhotoPickerDialog
      title="Job photos"
      subtitle="They print in the order you pick them"
      photos={photos}
      selectedIds={photoIds}
      isOrdered
      secondaryAction={bulkAction}
      onToggle={togglePhoto}
      onClose={onClose}
    />
  );
}

/** `photoIds` holds only ids that are still among `photos`. */
export default function PhotosCard({ proposal, photos, photoIds }) {
  const { saveProposal } = usePricingActions();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const { coverPhotoId, opportunityId } = proposal;
  const coverPhoto = findById(photos, coverPhotoId);
  const hasPhotos = photos.length > 0;

  return (
    <>
      <Card title="Photos" icon="images-outline" isList>
        {hasPhotos && (
          <ListRow
            title="Cover photo"
            subtitle={coverPhoto ? coverPhoto.file.name : 'None chosen'}
            trailing={
              coverPhoto && <FileThumbnail file={coverPhoto.file} style={styles.thumbnail} />
            }
            onPress={() => setOpenDialog('cover')}
          />
        )}
        {hasPhotos && (
          <ListRow
            title="Job photos"
            subtitle={`${photoIds.length} of ${photos.length} chosen`}
            onPress={() => setOpenDialog('photos')}
          />
        )}
        <View style={styles.pickers}>
          <Text variant="caption">Add job photos, then choose which print.</Text>
          <FilePickerButtons
            accept={['image']}
            isMultiple
            onPick={(files) => files.forEach((file) => addAttachment(opportunityId, file))}
          />
        </View>
      </Card>
      {openDialog === 'cover' && (
        <PhotoPickerDialog
          title="Cover photo"
          photos={photos}
          selectedIds={[coverPhotoId]}
          onToggle={(id) => saveProposal({ coverPhotoId: id === coverPhotoId ? null : id })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'photos' && (
        <JobPhotosDialog photos={photos} photoIds={photoIds} onClose={closeDialog} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pickers: { gap: SPACING.md, padding: SPACING.lg },
  thumbnail: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
