// A short status in a tinted box. `tone` is a key of TONES.

import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONES } from '@constants/theme';

import Icon from './Icon';
import Text from './Text';

export default function StatusChip({ label, tone = 'grey', icon, style }) {
  const textStyle = { color: TONES[tone].text };
  // The outer row keeps the chip at its natural width inside a column.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.chip, { backgroundColor: TONES[tone].fill }]}>
        {icon && <Icon name={icon} size={13} style={textStyle} />}
        <Text variant="label" numberOfLines={1} style={[styles.label, textStyle]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
