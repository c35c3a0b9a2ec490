// A Pressable with the button role and the app's focused, pressed and disabled feedback.

import { Pressable, StyleSheet } from 'react-native';

import { COLORS } from '@constants/theme';

import { detectRepeatedTap } from './repeatedTaps';

// The activation keys that Pressable does not handle in a browser.
const UNHANDLED_KEYS_BY_ROLE = { checkbox: ' ', radio: ' ', switch: ' ', tab: ' ', link: 'Enter' };

/**
 * The second tap of a double tap is ignored, since it lands on whatever the first one opened.
 * `isRepeatable` accepts it, for a control that users press in quick succession.
 */
export default function Touchable({
  role = 'button',
  disabled,
  isRepeatable,
  onPress,
  style,
  ...pressableProps
}) {
  function handlePress(event) {
    if (!detectRepeatedTap(event) || isRepeatable) onPress?.(event);
  }

  function pressOnKey(event) {
    if (event.key !== UNHANDLED_KEYS_BY_ROLE[role] || disabled) return;
    event.preventDefault();
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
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
