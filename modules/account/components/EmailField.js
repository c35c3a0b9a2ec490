// The input for the user's own e-mail address.

import { TextField } from '@components/common';

export default function EmailField(fieldProps) {
  return <TextField kind="email" label="E-mail" autoComplete="email" {...fieldProps} />;
}
