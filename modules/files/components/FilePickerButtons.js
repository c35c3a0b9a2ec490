// A row of buttons that add files, with the reason for any refusal.
//
// It is inline and not a menu, because iOS cannot present a picker while a modal is closing.

import { useState } from 'react';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';

import { Banner, Button, Icon, Row, Text, Touchable } from '@components/common';
import { COLORS, RADII, SPACING } from '@constants/theme';
import { useServices } from '@contexts/ServicesContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { FILE_CATEGORIES } from '@lib/files';

import { pickFiles } from '../pickerService';

const SOURCES = [
  {
    id: 'camera',
    label: 'Camera',
    icon: 'camera-outline',
    categories: ['image'],
    permission: 'Camera',
  },
  {
    id: 'video',
    label: 'Video',
    icon: 'videocam-outline',
    categories: ['video'],
    permission: 'Camera',
  },
  {
    id: 'library',
    label: 'Photos',
    icon: 'images-outline',
    categories: ['image', 'video'],
    permission: 'Photo',
  },
  { id: 'document', label: 'Files', icon: 'folder-open-outline', categories: FILE_CATEGORIES },
];

const PICKER_ERROR_MESSAGE = 'Nothing was added. Try again, or add it through Files.';

function SourceButton({ source, isBusy, ...touchableProps }) {
  return (
    <Touchable aria-busy={isBusy} style={styles.button} {...touchableProps}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={COLORS.accent} />
      ) : (
        <Icon name={source.icon} color="heading" />
      )}
      <Text variant="label" color="heading" align="center" style={styles.label}>
        {isBusy ? 'Adding…' : source.label}
      </Text>
    </Touchable>
  );
}

/**
 * `accept` lists file categories. `onPick(files, { hasProblems })` gets one or more staged FileRefs,
 * and whether a message about other, refused files is now shown here.
 */
export default function FilePickerButtons({
  accept = FILE_CATEGORIES,
  isMultiple = false,
  onPick,
}) {
  const { media } = useServices();
  const [attempt, setAttempt] = useState({});
  const { run, isBusy, errorMessage } = useAsyncAction(async (source) => {
    setAttempt({ source });
    const { files, problems, isDenied } = await pickFiles(source.id, { accept, isMultiple });
    setAttempt({ source, problems, isDenied });
    if (files.length > 0) await onPick(files, { hasProblems: problems.length > 0 });
  });

  if (!media.isAvailable) {
    return (
      <Banner message="Adding photos and files isn’t available in this version of Miterline." />
    );
  }

  const sources = SOURCES.filter(({ categories }) =>
    categories.some((category) => accept.includes(category)),
  );
  return (
    <View style={styles.container}>
      <Banner
        tone="danger"
        message={errorMessage ? PICKER_ERROR_MESSAGE : attempt.problems?.join('\n')}
      />
      {attempt.isDenied && (
        <Banner
          tone="warning"
          title={`${attempt.source.permission} access is off`}
          message="Allow it in Settings, or add a file through Files."
        >
          <Button
            label="Open Settings"
            variant="secondary"
            isCompact
            onPress={() => Linking.openSettings()}
            style={styles.settingsButton}
          />
        </Banner>
      )}
      <Row wrap align="stretch" role="group" aria-label="Add a file">
        {sources.map((source) => (
          <SourceButton
            key={source.id}
            source={source}
            isBusy={isBusy && attempt.source === source}
            disabled={isBusy && attempt.source !== source}
            onPress={() => run(source)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  settingsButton: { alignSelf: 'flex-start', marginTop: SPACING.sm },
  label: { minWidth: 48 },
  button: {
    flexGrow: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    backgroundColor: COLORS.surface,
  },
});
