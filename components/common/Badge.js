// A small count, such as unread messages. Renders nothing for zero.

import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '@constants/theme';

import Text from './Text';

const MAX_SHOWN_COUNT = 99;

export default function Badge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="label" color="onDark" isTabular>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: COLORS.accent,
  },
});
