// The box that text inputs, dropdowns and date fields share.

import { StyleSheet } from 'react-native';

import { BANNER_TONES, COLORS, RADII, SIZES, SPACING } from '@constants/theme';

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    backgroundColor: COLORS.surface,
  },
  focused: { borderColor: COLORS.accent, boxShadow: `inset 0 0 0 1px ${COLORS.accent}` },
  invalid: { borderColor: COLORS.danger, backgroundColor: BANNER_TONES.danger.fill },
  focusedInvalid: { boxShadow: `inset 0 0 0 1px ${COLORS.danger}` },
  readOnly: { borderColor: COLORS.border, backgroundColor: COLORS.background },
});
