// Two panes side by side when wide. On a phone only one of them is rendered.

import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES } from '@constants/theme';
import { useIsWide } from '@hooks/useIsWide';

/**
 * With `isList`, the primary pane is a narrow list; otherwise the panes share the width.
 * With `isSecondaryOpen`, a narrow window shows `secondary`, so a form in it survives a rotation.
 */
export default function TwoPane({ primary, secondary, isList, isSecondaryOpen }) {
  const isWide = useIsWide();
  return (
    <View style={styles.panes}>
      {(isWide || !isSecondaryOpen) && (
        <View style={isWide && isList ? styles.listPane : styles.pane}>{primary}</View>
      )}
      {(isWide || isSecondaryOpen) && (
        <View style={[styles.pane, isWide && styles.secondaryPane]}>{secondary}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  listPane: { width: SIZES.listPane, maxWidth: '50%' },
  secondaryPane: { borderLeftWidth: 1, borderLeftColor: COLORS.border },
});
