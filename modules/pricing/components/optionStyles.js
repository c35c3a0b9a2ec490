// The layout shared by the entries of the Options tab's cards.

import { StyleSheet } from 'react-native';

import { SPACING } from '@constants/theme';

export const optionStyles = StyleSheet.create({
  entry: { gap: SPACING.sm, padding: SPACING.lg },
  // Offsets the padding inside the heading's 44-point remove button.
  entryHeading: { marginTop: -SPACING.md, marginRight: -SPACING.sm, marginBottom: -SPACING.sm },
  fill: { flex: 1 },
});
