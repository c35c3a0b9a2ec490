// A labeled text input. Props that it does not name go to TextInput.

import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, MAX_FONT_SCALE, SPACING, TYPOGRAPHY } from '@constants/theme';

import { SubmitContext } from './contexts';
import FieldFrame from './FieldFrame';
import FieldInput from './FieldInput';
import { fieldStyles } from './fieldStyles';
import Icon from './Icon';
import Text from './Text';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false };
const INPUT_PROPS_BY_KIND = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM_INPUT, inputMode: 'email' },
  url: { ...VERBATIM_INPUT, inputMode: 'url' },
  phone: { inputMode: 'tel' },
  decimal: { inputMode: 'decimal' },
  verbatim: VERBATIM_INPUT,
};

function getEnterKeyProps({ multiline, onNext, submitForm }) {
  if (multiline) return null;
  if (onNext)
    return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => onNext() };
  return { onSubmitEditing: () => submitForm?.() };
}

/** Enter calls `onNext` if it is given, and otherwise submits the surrounding form. */
export default function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  kind,
  icon,
  prefix,
  suffix,
  trailing,
  onChange,
  onFocus,
  onBlur,
  onNext,
  style,
  inputStyle,
  ...inputProps
}) {
  const submitForm = use(SubmitContext);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View
        style={[
          fieldStyles.box,
          trailing && styles.boxWithTrailing,
          Boolean(error) && fieldStyles.invalid,
          isFocused && (error ? fieldStyles.focusedInvalid : fieldStyles.focused),
          inputProps.readOnly && fieldStyles.readOnly,
        ]}
      >
        {icon && <Icon name={icon} size={18} color="muted" />}
        {Boolean(prefix) && <Text color="secondary">{prefix}</Text>}
        <FieldInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={COLORS.muted}
          onChangeText={onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...getEnterKeyProps({ multiline: inputProps.multiline, onNext, submitForm })}
          {...INPUT_PROPS_BY_KIND[kind]}
          {...inputProps}
        />
        {Boolean(suffix) && <Text color="secondary">{suffix}</Text>}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxWithTrailing: { paddingRight: 0 },
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    // The surrounding box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
