// The styles with which a group's separate list rows together look like one card.

import { StyleSheet } from 'react-native';

import { COLORS, FONTS, RADII, SIZES, SPACING } from '@constants/theme';

const CARD_SIDES = {
  borderLeftWidth: 1,
  borderRightWidth: 1,
  borderColor: COLORS.border,
  backgroundColor: COLORS.surface,
};
const CARD_ROW = { ...CARD_SIDES, flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 };
const TITLE_AREA = { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg };

export const rowStyles = StyleSheet.create({
  list: { padding: SPACING.lg },
  group: {
    ...CARD_ROW,
    paddingRight: SPACING.xs,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  groupTitle: { ...TITLE_AREA, gap: SPACING.sm, paddingVertical: SPACING.md },
  section: { ...CARD_ROW, paddingRight: SPACING.xs, backgroundColor: COLORS.surfaceMuted },
  sectionTitle: {
    ...TITLE_AREA,
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.sm,
  },
  sectionName: { flexShrink: 1, fontFamily: FONTS.semibold, fontSize: 14, color: COLORS.heading },
  line: { ...CARD_ROW, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  clause: { ...CARD_ROW, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  groupEnd: {
    ...CARD_SIDES,
    minHeight: RADII.card,
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
