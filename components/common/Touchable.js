// A Pressable with the button role and the app's pressed and disabled feedback.

import { Pressable, StyleSheet } from 'react-native';

export default function Touchable({ role = 'button', disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
