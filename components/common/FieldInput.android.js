// The input of a TextField on Android, where `autoFocus` in a new dialog opens no keyboard,
// because the dialog's window cannot take focus yet.

import { useEffect, useImperativeHandle, useRef } from 'react';
import { TextInput } from 'react-native';

const WINDOW_FOCUS_DELAY_MS = 150;

export default function FieldInput({ ref, autoFocus, ...inputProps }) {
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current, []);

  useEffect(() => {
    if (!autoFocus) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return <TextInput ref={inputRef} {...inputProps} />;
}
