// The white bar under a thread, with its content in the screen's centered column.

import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '@constants/theme';

export default function ComposerBar({ children }) {
  return (
    <View style={styles.bar}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  column: { width: '100%', maxWidth: SIZES.content, gap: SPACING.sm, padding: SPACING.sm },
});
