// Sign in with a password, or ask for a sign-in link.

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, FormField, Text } from '@components/common';
import { ROUTES } from '@constants/routes';
import { SPACING } from '@constants/theme';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { PASSWORD_SIGN_IN_SCHEMA } from '@lib/schemas/account';

import { signInWithPassword } from './authService';
import AuthLayout from './components/AuthLayout';
import EmailField from './components/EmailField';
import PasswordField from './components/PasswordField';
import { useLinkRequest } from './useLinkRequest';

export default function SignInView() {
  const navigation = useNavigation();
  const form = useSchemaForm({
    schema: PASSWORD_SIGN_IN_SCHEMA,
    defaultValues: { email: '', password: '' },
    onSubmit: signInWithPassword,
  });
  const linkRequest = useLinkRequest(form, () => navigation.navigate(ROUTES.EMAIL_LINK));

  function openPasswordReset() {
    navigation.navigate(ROUTES.RESET_PASSWORD, { email: form.getValues('email') });
  }

  return (
    <AuthLayout
      title="Sign in"
      hint="Build, price and send proposals on site."
      errorMessage={form.errorMessage ?? linkRequest.errorMessage}
      onSubmit={form.submit}
      footer={
        <>
          <Text color="secondary">New to Miterline?</Text>
          <Button
            variant="link"
            label="Sign up"
            onPress={() => navigation.navigate(ROUTES.SIGN_UP)}
          />
        </>
      }
    >
      <FormField
        control={form.control}
        name="email"
        as={EmailField}
        onNext={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        as={PasswordField}
        autoComplete="current-password"
      />
      <Button
        variant="link"
        label="Forgot password?"
        onPress={openPasswordReset}
        style={styles.resetButton}
      />
      <Button label="Sign in" isBusy={form.isBusy} onPress={form.submit} />
      <Button
        variant="secondary"
        icon="mail-outline"
        label="E-mail me a link"
        isBusy={linkRequest.isBusy}
        onPress={linkRequest.run}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  resetButton: { alignSelf: 'flex-end', marginVertical: -SPACING.md, marginRight: -SPACING.sm },
});
