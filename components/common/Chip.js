// A selectable chip. `role` is "checkbox", "radio" or, for a chip that only acts, "button".

import { StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '@constants/theme';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Chip({ label, icon, role = 'button', isSelected, onPress }) {
  const color = isSelected ? 'accent' : 'body';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="strong" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    backgroundColor: COLORS.surface,
    outlineOffset: 2,
  },
  selected: {
    borderColor: COLORS.accent,
    backgroundColor: COLORS.selected,
    boxShadow: `inset 0 0 0 1px ${COLORS.accent}`,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
