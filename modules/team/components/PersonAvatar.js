// A person's initials in a circle, or an envelope for someone known only by their address.

import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@components/common';
import { COLORS } from '@constants/theme';

const DIAMETER = 36;

function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export default function PersonAvatar({ name }) {
  return (
    <View aria-hidden style={styles.circle}>
      {name.includes('@') ? (
        <Icon name="mail-outline" size={18} />
      ) : (
        <Text variant="label" color="heading" maxFontSizeMultiplier={1.3}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAMETER / 2,
    backgroundColor: COLORS.surfaceMuted,
  },
});
