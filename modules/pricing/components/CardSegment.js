// One row's part of a card, so that a virtualized list can draw a card around several rows.

import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '@constants/theme';

export default function CardSegment({ isFirst, isLast, style, children }) {
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
