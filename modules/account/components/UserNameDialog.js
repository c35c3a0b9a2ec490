// Changes the signed-in user's name.

import { Dialog, FormField } from '@components/common';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { getUserPath } from '@lib/documentPaths';
import { USER_NAME_SCHEMA } from '@lib/schemas/account';
import { updateDocument } from '@services/sync';

import { useAccount } from '../sessionStore';

export default function UserNameDialog({ onClose }) {
  const { userId, user } = useAccount();
  const form = useSchemaForm({
    schema: USER_NAME_SCHEMA,
    defaultValues: { name: user.name },
    onSubmit(fields) {
      updateDocument(getUserPath(userId), fields);
      onClose();
    },
  });

  return (
    <Dialog
      icon="person-outline"
      title="Your profile"
      isDirty={form.formState.isDirty}
      onClose={onClose}
      primaryAction={{ label: 'Save', variant: 'success', onPress: form.submit }}
    >
      <FormField
        control={form.control}
        name="name"
        label="Your name"
        kind="name"
        hint="Shown on the proposals you send."
        autoFocus
      />
    </Dialog>
  );
}
