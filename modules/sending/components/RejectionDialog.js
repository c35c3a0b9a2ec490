// Records that the client declined, with their reason.

import { Dialog, FormField } from '@components/common';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { REJECTION_SCHEMA } from '@lib/schemas/closing';

import { enqueueAnswer } from '../versionService';

export default function RejectionDialog({ context, onClose }) {
  const form = useSchemaForm({
    schema: REJECTION_SCHEMA,
    defaultValues: { reason: '' },
    onSubmit({ reason }) {
      enqueueAnswer(context, { action: 'recordRejection', reason });
      onClose();
    },
  });
  return (
    <Dialog
      icon="close-circle-outline"
      title="Record a decline"
      onClose={onClose}
      isDirty={form.formState.isDirty}
      primaryAction={{ label: 'Mark as declined', onPress: form.submit }}
    >
      <FormField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        hint="Only you see this. You can reopen the version later."
        multiline
      />
    </Dialog>
  );
}
