// Text in Inter. `variant` is a key of TYPOGRAPHY, and `color` a key of COLORS.

import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { COLORS, MAX_FONT_SCALE, TYPOGRAPHY } from '@constants/theme';

function Text({ variant = 'body', color, align, isTabular, style, ...textProps }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.shrinkable,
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

export default memo(Text);

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  // Without it, a browser keeps text in a row as wide as its longest word.
  shrinkable: { minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
});
