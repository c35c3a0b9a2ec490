// A field for an amount, rate, length or quantity, which saves on each valid keystroke.

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDebouncedValue } from '@hooks/useDebouncedValue';

import TextField from './TextField';

// Text such as "1," is invalid only until the next keystroke, so its error waits for a pause.
const ERROR_DELAY_MS = 700;

/**
 * `parse(text)` returns the value, or null for invalid text. Blank text saves null.
 * `invalidMessage` is a string, or a function of the invalid text.
 */
export default function ParsedField({
  value = null,
  onChange,
  parse,
  format = String,
  invalidMessage,
  error,
  onBlur,
  inputStyle,
  ...fieldProps
}) {
  // { text, initialValue, isEditing }, from the first keystroke until a valid entry loses focus.
  const [storedDraft, setDraft] = useState(null);
  const isDraftCurrent = storedDraft?.isEditing || storedDraft?.initialValue === value;
  const draft = isDraftCurrent ? storedDraft : null;

  const isValidText = (text) => text.trim() === '' || parse(text) !== null;
  const invalidText = draft && !isValidText(draft.text) ? draft.text : null;
  const isPaused = useDebouncedValue(invalidText, ERROR_DELAY_MS) === invalidText;

  function saveValue(nextValue) {
    if (nextValue !== value) onChange(nextValue);
  }

  function handleChange(text) {
    setDraft({ text, initialValue: draft ? draft.initialValue : value, isEditing: true });
    if (isValidText(text)) saveValue(text.trim() === '' ? null : parse(text));
  }

  function handleBlur(event) {
    if (invalidText === null) {
      setDraft(null);
    } else {
      // Typing "12x" has saved 12. A prefix of invalid text must not remain as the value.
      saveValue(draft.initialValue);
      setDraft({ ...draft, isEditing: false });
    }
    onBlur?.(event);
  }

  function getErrorMessage() {
    if (invalidText === null || (draft.isEditing && !isPaused)) return error;
    return typeof invalidMessage === 'function' ? invalidMessage(invalidText) : invalidMessage;
  }

  return (
    <TextField
      kind="decimal"
      selectTextOnFocus
      value={draft?.text ?? (value === null ? '' : format(value))}
      error={getErrorMessage()}
      onChange={handleChange}
      onBlur={handleBlur}
      inputStyle={[styles.input, inputStyle]}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontVariant: ['tabular-nums'] },
});
