// The composer's text field in browsers, where Enter sends and Shift+Enter adds a line.

import { useLayoutEffect, useRef } from 'react';

import { TextField } from '@components/common';

export default function MessageField({ value, onSubmitEditing, ...fieldProps }) {
  const textAreaRef = useRef(null);

  // A textarea does not grow with its text.
  useLayoutEffect(() => {
    const textArea = textAreaRef.current;
    textArea.style.height = 'auto';
    textArea.style.height = `${textArea.scrollHeight}px`;
  }, [value]);

  // react-native-web submits a multiline field only by blurring it.
  function submitOnEnter(event) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    onSubmitEditing();
  }

  return (
    <TextField
      ref={textAreaRef}
      multiline
      rows={1}
      value={value}
      onKeyPress={submitOnEnter}
      {...fieldProps}
    />
  );
}
