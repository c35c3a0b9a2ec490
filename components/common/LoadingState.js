// A centered spinner that fills its parent.

import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '@constants/theme';

import Text from './Text';

export default function LoadingState({ label }) {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label ?? 'Loading'} color={COLORS.accent} />
      {Boolean(label) && <Text variant="caption">{label}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
