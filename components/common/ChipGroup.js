// A labeled choice among chips. With `isMultiple`, `value` is an array.

import { StyleSheet, View } from 'react-native';

import { SPACING } from '@constants/theme';
import { playSelectionHaptic } from '@utils/haptics';

import Chip from './Chip';
import FieldFrame from './FieldFrame';

export default function ChipGroup({ options, value, onChange, isMultiple, ...frameProps }) {
  const isSelected = (option) =>
    isMultiple ? value.includes(option.value) : value === option.value;

  function selectOption(option) {
    playSelectionHaptic();
    if (!isMultiple) onChange(option.value);
    else if (isSelected(option)) onChange(value.filter((other) => other !== option.value));
    else onChange([...value, option.value]);
  }

  return (
    <FieldFrame {...frameProps}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={frameProps.label}
        style={styles.chips}
      >
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            isSelected={isSelected(option)}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
