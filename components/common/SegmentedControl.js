// The platform's segmented control, as a choice of one among `options`, each { value, label }.

import NativeSegmentedControl from '@react-native-segmented-control/segmented-control';
import { StyleSheet, View } from 'react-native';

import { COLORS, FONTS, RADII, SIZES } from '@constants/theme';
import { playSelectionHaptic } from '@utils/haptics';

const FONT_STYLE = { fontFamily: FONTS.medium, fontSize: 13, color: COLORS.secondary };
const ACTIVE_FONT_STYLE = {
  ...FONT_STYLE,
  fontFamily: FONTS.semibold,
  fontWeight: 'normal',
  color: COLORS.heading,
};

export default function SegmentedControl({ label, options, value, onChange, disabled, style }) {
  const labels = options.map((option) => option.label);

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
        enabled={!disabled}
        backgroundColor={COLORS.border}
        tintColor={COLORS.surface}
        fontStyle={FONT_STYLE}
        activeFontStyle={ACTIVE_FONT_STYLE}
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
