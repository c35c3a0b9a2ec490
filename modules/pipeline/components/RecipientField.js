// The form field for the contractor to whom an opportunity is offered.

import { FormField } from '@components/common';

export default function RecipientField(fieldProps) {
  return (
    <FormField
      name="recipientEmail"
      kind="email"
      autoComplete="off"
      label="Contractor’s e-mail"
      hint="They get the client’s details, your notes and the files. You follow the job’s stage."
      {...fieldProps}
    />
  );
}
