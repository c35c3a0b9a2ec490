// The composer's text field on phones, where Return adds a line and the field grows by itself.

import { TextField } from '@components/common';

export default function MessageField(fieldProps) {
  return <TextField multiline submitBehavior="newline" {...fieldProps} />;
}
