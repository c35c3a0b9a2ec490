// Create an account, with a password or with a sign-in link.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Banner, Button, FormField, showError, SwitchRow, Text } from '@components/common';
import { ROUTES } from '@constants/routes';
import { useServices } from '@contexts/ServicesContext';
import { useSchemaForm } from '@hooks/useSchemaForm';
import {
  LINK_SIGN_UP_SCHEMA,
  MIN_PASSWORD_LENGTH,
  PASSWORD_SIGN_UP_SCHEMA,
} from '@lib/schemas/account';

import { signUpWithLink, signUpWithPassword } from './authService';
import AuthLayout from './components/AuthLayout';
import EmailField from './components/EmailField';
import PasswordField from './components/PasswordField';
import ProfileFields from './components/ProfileFields';
import SignInButton from './components/SignInButton';
import { sendVerificationMail } from './verificationService';

export default function SignUpView() {
  const navigation = useNavigation();
  const { appUrl } = useServices();
  const [usesLink, setUsesLink] = useState(false);

  async function submitWithPassword(values) {
    await signUpWithPassword(values);
    // The user is signed in by now and this screen is gone, so a failure is shown as a toast.
    await sendVerificationMail(appUrl).catch(() =>
      showError('The confirmation e-mail wasn’t sent. Use Resend in Settings.'),
    );
  }

  async function submitWithLink(values) {
    await signUpWithLink(values, appUrl);
    navigation.navigate(ROUTES.EMAIL_LINK);
  }

  const form = useSchemaForm({
    schema: usesLink ? LINK_SIGN_UP_SCHEMA : PASSWORD_SIGN_UP_SCHEMA,
    defaultValues: { name: '', companyName: '', roleTag: 'contractor', email: '', password: '' },
    onSubmit: usesLink ? submitWithLink : submitWithPassword,
  });

  return (
    <AuthLayout
      title="Create your account"
      hint="Free to start. No card needed."
      onSubmit={form.submit}
      footer={
        <>
          <Text color="secondary">Have an account?</Text>
          <SignInButton label="Sign in" />
        </>
      }
    >
      <ProfileFields form={form} onNext={() => form.setFocus('email')} />
      <FormField
        control={form.control}
        name="email"
        as={EmailField}
        onNext={usesLink ? undefined : () => form.setFocus('password')}
      />
      {!usesLink && (
        <FormField
          control={form.control}
          name="password"
          as={PasswordField}
          autoComplete="new-password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        />
      )}
      <SwitchRow label="Use an e-mail link instead" value={usesLink} onChange={setUsesLink} />
      {/* The form is taller than a phone, so its error goes beside the button. */}
      <Banner tone="danger" message={form.errorMessage} />
      <Button label="Create account" isBusy={form.isBusy} onPress={form.submit} />
    </AuthLayout>
  );
}
