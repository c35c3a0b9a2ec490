// A 44-point button that shows only an icon. `label` is its accessible name.

import { StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES } from '@constants/theme';

import Badge from './Badge';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  color = 'secondary',
  isFilled,
  badgeCount,
  onPress,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={badgeCount ? `${label}, ${badgeCount} new` : label}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={isFilled ? 'onDark' : color} />
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  filled: { backgroundColor: COLORS.primary, outlineOffset: 2 },
  badge: { position: 'absolute', top: 0, right: 0 },
});
