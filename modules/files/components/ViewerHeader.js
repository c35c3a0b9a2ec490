// The file viewer's top bar: Close, the file's name and size, Share and Delete.

import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, IconButton, Row, Text } from '@components/common';
import { COLORS, SIZES, SPACING } from '@constants/theme';
import { useServices } from '@contexts/ServicesContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { formatFileSize } from '@lib/files';
import { shareFile } from '@utils/shareFile';

import { readFileBytes } from '../localFiles';

export default function ViewerHeader({ file, position, onClose, onDelete }) {
  const insets = useSafeAreaInsets();
  const services = useServices();
  const share = useAsyncAction(async () => {
    const contents = await readFileBytes(file, services);
    await shareFile({ contents, name: file.name, mimeType: file.mimeType });
  });

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <StatusBar style="light" />
      <Row gap="xs" style={styles.bar}>
        <IconButton icon="close" label="Close" color="onDark" onPress={onClose} />
        <View style={styles.titles}>
          <Text variant="strong" color="onDark" numberOfLines={1}>
            {file.name}
          </Text>
          <Text variant="caption" color="onDarkMuted">
            {[position, formatFileSize(file.sizeBytes)].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <IconButton
          icon="share-outline"
          label="Share"
          color="onDark"
          disabled={share.isBusy}
          onPress={share.run}
        />
        {onDelete && (
          <IconButton
            icon="trash-outline"
            label="Delete"
            color="onDark"
            onPress={() => onDelete(file)}
          />
        )}
      </Row>
      {share.errorMessage && (
        <Banner
          tone="danger"
          message="This file wasn’t shared. Check your connection and try again."
          style={styles.error}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: COLORS.rail },
  bar: { minHeight: SIZES.header, paddingHorizontal: SPACING.xs },
  titles: { flex: 1 },
  error: { margin: SPACING.sm },
});
