// A field that shows its value and expands a picker in place, so that it works inside a dialog.

import { useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { COLORS, RADII, SHADOWS } from '@constants/theme';

import FieldFrame from './FieldFrame';
import { fieldStyles } from './fieldStyles';
import { useFocusRestore } from './focusHooks';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

function Picker({ triggerRef, children }) {
  useFocusRestore(triggerRef);
  return <View style={styles.picker}>{children}</View>;
}

export default function DisclosureField({
  valueText,
  placeholder,
  icon,
  isOpen,
  onOpenChange,
  disabled,
  children,
  ...frameProps
}) {
  const triggerRef = useRef(null);
  const shownText = valueText || placeholder;

  function togglePicker() {
    Keyboard.dismiss();
    onOpenChange(!isOpen);
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        ref={triggerRef}
        aria-label={`${frameProps.label}: ${shownText}`}
        aria-expanded={isOpen}
        disabled={disabled}
        onPress={togglePicker}
        style={[
          fieldStyles.box,
          Boolean(frameProps.error) && fieldStyles.invalid,
          isOpen && fieldStyles.focused,
        ]}
      >
        {icon && <Icon name={icon} size={18} />}
        <Text
          variant="input"
          color={valueText ? 'heading' : 'secondary'}
          numberOfLines={2}
          style={styles.value}
        >
          {shownText}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
      {isOpen && <Picker triggerRef={triggerRef}>{children}</Picker>}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  picker: {
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
});
