// Lays its children out in a row. `gap` is a key of SPACING.

import { StyleSheet, View } from 'react-native';

import { SPACING } from '@constants/theme';

export default function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...viewProps }) {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[styles.row, layout, wrap && styles.wrapping, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
