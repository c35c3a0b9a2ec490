// Two panes side by side when wide. On a phone only one of them is rendered.

import { StyleSheet, View } from 'react-native';

import { COLORS } from '@constants/theme';
import { useIsWide } from '@hooks/useIsWide';

import { layoutStyles } from './layoutStyles';

/**
 * With `isList`, the primary pane is a narrow list; otherwise the panes share the width.
 * With `isSecondaryOpen`, a narrow window shows `secondary`, so a form in it survives a rotation.
 * With `isSecondaryHidden`, the primary pane fills a wide window too.
 */
export default function TwoPane({
  primary,
  secondary,
  isList,
  isSecondaryOpen,
  isSecondaryHidden,
}) {
  const isSplit = useIsWide() && !isSecondaryHidden;
  return (
    <View style={styles.panes}>
      {(isSplit || !isSecondaryOpen) && (
        <View style={isSplit && isList ? layoutStyles.listPane : styles.pane}>{primary}</View>
      )}
      {(isSplit || isSecondaryOpen) && (
        <View style={[styles.pane, isSplit && styles.secondaryPane]}>{secondary}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  secondaryPane: { borderLeftWidth: 1, borderLeftColor: COLORS.border },
});
