// The tinted heading above a run of rows.

import { StyleSheet } from 'react-native';

import { Text } from '@components/common';
import { COLORS, SPACING } from '@constants/theme';

export default function ListHeading({ title }) {
  return (
    <Text role="heading" aria-level={2} variant="label" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: COLORS.surfaceMuted,
  },
});
