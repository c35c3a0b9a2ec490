// What the file viewer shows while a file loads, or when it cannot be loaded.

import { StyleSheet } from 'react-native';

import { EmptyState, LoadingState } from '@components/common';
import { COLORS, SIZES, SPACING } from '@constants/theme';
import { RefusalError } from '@services/sync';

export default function FileLoadState({ error, onRetry }) {
  if (!error) return <LoadingState />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="This file didn’t open"
      hint={error instanceof RefusalError ? error.message : 'Check your connection and try again.'}
      action={{ label: 'Try again', onPress: onRetry }}
      style={styles.message}
    />
  );
}

const styles = StyleSheet.create({
  // The padding keeps the text clear of the gallery's Previous and Next buttons.
  message: {
    paddingHorizontal: SIZES.touchTarget + SPACING.lg,
    backgroundColor: COLORS.background,
  },
});
