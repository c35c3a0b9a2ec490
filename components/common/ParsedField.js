// A field for an amount, rate, length or quantity, which saves on each valid keystroke.

import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDebouncedValue } from '@hooks/useDebouncedValue';

import TextField from './TextField';

// Text such as "1," is invalid only until the next keystroke, so its error waits for a pause.
const ERROR_DELAY_MS = 700;

/**
 * `parse(text)` returns the value, or null for invalid text. Blank text saves null, and invalid
 * text restores the value from before the edit and keeps Enter from submitting the form.
 * `invalidMessage` is a string, or a function of the invalid text. `onDiscard` receives the
 * invalid text that the field holds when it unmounts.
 */
export default function ParsedField({
  value = null,
  onChange,
  parse,
  format = String,
  invalidMessage,
  error,
  onBlur,
  onDiscard,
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

  const reportDiscard = useEffectEvent(() => {
    if (invalidText !== null) onDiscard?.(invalidText);
  });
  useEffect(() => () => reportDiscard(), []);

  function handleChange(text) {
    const initialValue = draft ? draft.initialValue : value;
    // Typing "12x" passes through 12. That prefix must not remain as the saved value.
    const nextValue = text.trim() === '' ? null : (parse(text) ?? initialValue);
    setDraft({ text, initialValue, isEditing: true });
    if (nextValue !== value) onChange(nextValue);
  }

  function handleBlur(event) {
    setDraft(invalidText === null ? null : { ...draft, isEditing: false });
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
      {...(invalidText !== null && { onSubmitEditing: undefined })}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontVariant: ['tabular-nums'] },
});
