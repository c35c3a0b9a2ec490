// Two panes side by side when wide. On a phone only `primary` is rendered.

import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES } from '@constants/theme';
import { useIsWide } from '@hooks/useIsWide';

/** With `isList`, the primary pane is a narrow list; otherwise the panes share the width. */
export default function TwoPane({ primary, secondary, isList }) {
  const isWide = useIsWide();
  return (
    <View style={styles.panes}>
      <View style={isWide && isList ? styles.listPane : styles.pane}>{primary}</View>
      {isWide && <View style={[styles.pane, styles.secondaryPane]}>{secondary}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  listPane: { width: SIZES.listPane, maxWidth: '50%' },
  secondaryPane: { borderLeftWidth: 1, borderLeftColor: COLORS.border },
});
