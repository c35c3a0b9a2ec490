// Text in Inter. `variant` is a key of TYPOGRAPHY, and `color` a key of COLORS.

import { Text as NativeText, StyleSheet } from 'react-native';

import { COLORS, TYPOGRAPHY } from '@constants/theme';

export default function Text({ variant = 'body', color, align, isTabular, style, ...textProps }) {
  return (
    <NativeText
      style={[
        styles[variant],
        color && { color: COLORS[color] },
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  tabular: { fontVariant: ['tabular-nums'] },
});
