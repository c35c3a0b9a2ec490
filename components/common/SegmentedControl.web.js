// The segmented control in browsers, where the library's own does not expose the selected segment.

import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '@constants/theme';

import Text from './Text';
import Touchable from './Touchable';

function Segment({ label, isSelected, ...touchableProps }) {
  return (
    <Touchable aria-pressed={isSelected} style={styles.segment} {...touchableProps}>
      <View style={[styles.face, isSelected && styles.selectedFace]}>
        <Text variant="strong" color={isSelected ? 'accent' : 'secondary'} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export default function SegmentedControl({ label, options, value, onChange, style }) {
  return (
    <View role="group" aria-label={label} style={[styles.control, style]}>
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.dialog,
    backgroundColor: COLORS.border,
  },
  segment: { flexGrow: 1, minHeight: SIZES.touchTarget, padding: 2, borderRadius: RADII.dialog },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
  },
  selectedFace: { backgroundColor: COLORS.surface, boxShadow: SHADOWS.card },
  label: { fontSize: 13 },
});
