// Ask for an e-mail with which to choose a new password.

import { useState } from 'react';

import { Banner, Button, FormField } from '@components/common';
import { useServices } from '@contexts/ServicesContext';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { EMAIL_FORM_SCHEMA } from '@lib/schemas/account';

import { sendPasswordReset } from './authService';
import AuthLayout from './components/AuthLayout';
import EmailField from './components/EmailField';
import SignInButton from './components/SignInButton';

export default function ResetPasswordView({ initialEmail = '' }) {
  const { appUrl } = useServices();
  const [recipient, setRecipient] = useState(null);
  const form = useSchemaForm({
    schema: EMAIL_FORM_SCHEMA,
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      setRecipient(null);
      await sendPasswordReset(email, appUrl);
      setRecipient(email);
    },
  });

  return (
    <AuthLayout
      title="Reset your password"
      hint="We’ll e-mail you a link to choose a new one."
      errorMessage={form.errorMessage}
      onSubmit={form.submit}
      footer={<SignInButton />}
    >
      {recipient && (
        <Banner tone="success" message={`If ${recipient} has an account, a link is on its way.`} />
      )}
      <FormField control={form.control} name="email" as={EmailField} />
      <Button label="Send reset link" isBusy={form.isBusy} onPress={form.submit} />
    </AuthLayout>
  );
}
