// The platform's segmented control, as a choice of one among `options`, each { value, label }.

import NativeSegmentedControl from '@react-native-segmented-control/segmented-control';
import { Platform, StyleSheet, View } from 'react-native';

import { COLORS, FONTS, RADII, SIZES } from '@constants/theme';
import { playSelectionHaptic } from '@utils/haptics';

// More segments than this fit a 360-point screen only in the smaller font.
const MAX_LARGE_FONT_SEGMENT_COUNT = 3;

// The iOS control finds a font only by its PostScript name, and without one drops the color too.
const FONT_FAMILY = Platform.select({ ios: 'Inter-Medium', default: FONTS.medium });

export default function SegmentedControl({ label, options, value, onChange, style }) {
  const labels = options.map((option) => option.label);
  const fontSize = options.length > MAX_LARGE_FONT_SEGMENT_COUNT ? 12 : 14;
  const font = { fontFamily: FONT_FAMILY, fontWeight: 'normal', fontSize };

  function handleChange({ nativeEvent }) {
    playSelectionHaptic();
    onChange(options[nativeEvent.selectedSegmentIndex].value);
  }

  return (
    <View role="group" aria-label={label} style={style}>
      <NativeSegmentedControl
        appearance="light"
        values={labels}
        // On Android the library uses a segment's test id as its accessibility label.
        testIDS={labels}
        selectedIndex={options.findIndex((option) => option.value === value)}
        onChange={handleChange}
        enabled
        backgroundColor={COLORS.border}
        tintColor={COLORS.surface}
        fontStyle={{ ...font, color: COLORS.secondary }}
        activeFontStyle={{ ...font, color: COLORS.accent }}
        tabStyle={styles.segment}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { height: SIZES.touchTarget, borderRadius: RADII.dialog },
  segment: { height: SIZES.touchTarget },
});
