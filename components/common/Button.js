// A labeled button. While `isBusy`, it shows a spinner and ignores presses.

import { ActivityIndicator, StyleSheet } from 'react-native';

import { BANNER_TONES, COLORS, RADII, SIZES, SPACING } from '@constants/theme';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'onDark',
  success: 'onDark',
  secondary: 'heading',
  danger: 'danger',
  link: 'accent',
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  onPress,
  style,
  ...touchableProps
}) {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={COLORS[color]} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="strong" color={color} align="center" numberOfLines={3} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.transparent,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
  primary: { backgroundColor: COLORS.primary, outlineOffset: 2 },
  success: { backgroundColor: COLORS.success, outlineOffset: 2 },
  secondary: { backgroundColor: COLORS.surface, borderColor: COLORS.borderStrong },
  danger: { backgroundColor: BANNER_TONES.danger.fill, borderColor: BANNER_TONES.danger.border },
  link: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.sm, gap: SPACING.xs },
});
