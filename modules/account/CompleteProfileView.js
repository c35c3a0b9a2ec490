// Creates the profile of a signed-in user: from their sign-up draft if there is one, else by asking.

import { useEffect, useEffectEvent } from 'react';

import { Button } from '@components/common';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { PROFILE_SCHEMA } from '@lib/schemas/account';

import { createProfile, readProfileDraft } from './authService';
import AuthLayout from './components/AuthLayout';
import ProfileFields from './components/ProfileFields';
import { signOutUser } from './sessionService';
import { useSessionStore } from './sessionStore';

export default function CompleteProfileView() {
  const email = useSessionStore((state) => state.identity?.email);
  const form = useSchemaForm({
    schema: PROFILE_SCHEMA,
    defaultValues: { name: '', companyName: '', roleTag: 'contractor' },
    onSubmit: createProfile,
  });

  const submitDraft = useEffectEvent((profile) => {
    form.reset(profile);
    form.submit();
  });
  useEffect(() => {
    readProfileDraft(email).then((profile) => profile && submitDraft(profile));
  }, [email]);

  return (
    <AuthLayout
      title={form.isBusy ? 'Setting up your account' : 'Finish signing up'}
      hint={`You’re signed in as ${email}.`}
      errorMessage={form.errorMessage}
      onSubmit={form.submit}
      footer={<Button variant="link" label="Use another account" onPress={signOutUser} />}
    >
      <ProfileFields form={form} />
      <Button label="Continue" isBusy={form.isBusy} onPress={form.submit} />
    </AuthLayout>
  );
}
