// A password input with a button that reveals it.

import { useState } from 'react';

import { IconButton, TextField } from '@components/common';

export default function PasswordField(fieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      kind="verbatim"
      label="Password"
      enterKeyHint="go"
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
