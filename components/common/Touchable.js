// A Pressable with the button role and the app's pressed and disabled feedback.

import { Pressable, StyleSheet } from 'react-native';

export default function Touchable({
  role = 'button',
  disabled,
  onPress,
  style,
  ...pressableProps
}) {
  // In a browser, Pressable answers the space bar only for buttons, not for checkboxes or tabs.
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
