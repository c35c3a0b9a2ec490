// A labeled switch whose label also toggles it.

import { Pressable, StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@constants/theme';

import { detectRepeatedTap } from './repeatedTaps';
import Text from './Text';
import Toggle from './Toggle';

export default function SwitchRow({ label, hint, value, onChange, disabled, style }) {
  return (
    <View style={[styles.row, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={(event) => !detectRepeatedTap(event) && onChange(!value)}
        style={styles.texts}
      >
        <Text variant="strong">{label}</Text>
        {Boolean(hint) && <Text variant="caption">{hint}</Text>}
      </Pressable>
      <Toggle label={label} value={value} onChange={onChange} disabled={disabled} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingRight: SPACING.md,
  },
});
