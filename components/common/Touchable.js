// A Pressable with the button role and the app's focused, pressed and disabled feedback.

import { Pressable, StyleSheet } from 'react-native';

import { COLORS } from '@constants/theme';

// The activation keys that Pressable does not handle in a browser.
const UNHANDLED_KEYS_BY_ROLE = { checkbox: ' ', radio: ' ', switch: ' ', tab: ' ', link: 'Enter' };

export default function Touchable({
  role = 'button',
  disabled,
  onPress,
  style,
  ...pressableProps
}) {
  function pressOnKey(event) {
    if (event.key !== UNHANDLED_KEYS_BY_ROLE[role] || disabled) return;
    event.preventDefault();
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={pressOnKey}
      style={({ pressed }) => [
        styles.focusRing,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  // The ring is inset, because cards and scroll views clip whatever is outside a row.
  focusRing: { outlineColor: COLORS.accent, outlineOffset: -2 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
