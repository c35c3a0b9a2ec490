// The white bar under a thread, with its content in the screen's centered column.

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToastInset } from '@components/common';
import { COLORS, SIZES, SPACING } from '@constants/theme';

export default function ComposerBar({ children }) {
  const [height, setHeight] = useState(0);
  useToastInset(height);

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={styles.bar}>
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
