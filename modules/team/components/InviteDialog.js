// Invites an e-mail address to join the company.

import { useState } from 'react';

import { Dialog, FormField, showNotice } from '@components/common';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { EMAIL_FORM_SCHEMA } from '@lib/schemas/account';
import { createId } from '@services/sync';

import { inviteMember } from '../teamService';

export default function InviteDialog({ onClose }) {
  // One id for every attempt, so that trying again after a lost reply sends no second mail.
  const [requestId] = useState(createId);
  const { control, submit, isBusy, errorMessage, formState } = useSchemaForm({
    schema: EMAIL_FORM_SCHEMA,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await inviteMember(email, requestId);
      onClose();
      showNotice(`Invitation sent to ${email}.`);
    },
  });

  return (
    <Dialog
      title="Invite a teammate"
      icon="person-add-outline"
      onClose={onClose}
      isDirty={formState.isDirty}
      errorMessage={errorMessage}
      primaryAction={{ label: 'Send invitation', isBusy, onPress: submit }}
    >
      <FormField
        control={control}
        name="email"
        kind="email"
        label="E-mail"
        hint="They join your company once they accept. They don’t need an account yet."
        autoFocus
      />
    </Dialog>
  );
}
