// An ActionMenu whose actions may wait for the server. It shows their progress and their errors.

import { ActivityIndicator, StyleSheet } from 'react-native';

import { ActionMenu, showError } from '@components/common';
import { COLORS, SIZES } from '@constants/theme';
import { useAsyncAction } from '@hooks/useAsyncAction';

export default function RequestMenu({ name, actions }) {
  const { run, isBusy } = useAsyncAction((action) => action.onPress(), { onError: showError });
  if (isBusy) {
    return <ActivityIndicator aria-label="Saving" color={COLORS.accent} style={styles.spinner} />;
  }
  const menuActions = actions
    .filter(Boolean)
    .map((action) => ({ ...action, onPress: () => run(action) }));
  return <ActionMenu label={`Actions for ${name}`} title={name} actions={menuActions} />;
}

const styles = StyleSheet.create({
  spinner: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
