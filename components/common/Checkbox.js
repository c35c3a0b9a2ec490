// A labeled checkbox.

import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@constants/theme';

import FieldFrame from './FieldFrame';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Checkbox({ label, hint, value, onChange, trailing, error }) {
  return (
    <FieldFrame isLabelHidden error={error}>
      <Touchable
        role="checkbox"
        aria-checked={Boolean(value)}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={24}
          color={value ? 'accent' : 'muted'}
        />
        <View style={styles.texts}>
          <Text>{label}</Text>
          {Boolean(hint) && <Text variant="caption">{hint}</Text>}
        </View>
        {trailing}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
});
