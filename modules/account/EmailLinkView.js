// Finishes signing in by link: with the link that opened the app, or with one that is pasted.

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { Button, FormField, showNotice } from '@components/common';
import { ROUTES } from '@constants/routes';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { LINK_SIGN_IN_SCHEMA } from '@lib/schemas/account';

import { signInWithLink } from './authService';
import AuthLayout from './components/AuthLayout';
import EmailField from './components/EmailField';
import { linkEmailRecord } from './deviceRecords';
import { useSessionStore } from './sessionStore';
import { useLinkRequest } from './useLinkRequest';

const OPENED_LINK_TEXTS = {
  title: 'Finish signing in',
  hint: 'Confirm the address that this link was sent to.',
};
const AWAITED_LINK_TEXTS = {
  title: 'Check your inbox',
  hint: 'We sent you a sign-in link. Open it on this device, or paste it here.',
};

/** `openedLink` is '' while the user is still waiting for the e-mail. */
export default function EmailLinkView({ openedLink }) {
  const navigation = useNavigation();
  const signedInEmail = useSessionStore((state) => state.identity?.email);
  const form = useSchemaForm({
    schema: LINK_SIGN_IN_SCHEMA,
    defaultValues: { email: '', link: openedLink },
    onSubmit: signInWithLink,
  });
  const linkRequest = useLinkRequest(form, () => {
    showNotice('A new link is on its way.');
    if (openedLink) navigation.replace(ROUTES.EMAIL_LINK);
  });

  const applyKnownEmail = useEffectEvent((linkEmail) => {
    const email = linkEmail ?? signedInEmail;
    if (!email) return;
    form.setValue('email', email);
    if (openedLink) form.submit();
  });
  useEffect(() => {
    linkEmailRecord.read().then((linkEmail) => applyKnownEmail(linkEmail));
  }, []);

  function returnToFirstScreen() {
    navigation.popTo(navigation.getState().routeNames[0]);
  }

  return (
    <AuthLayout
      {...(openedLink ? OPENED_LINK_TEXTS : AWAITED_LINK_TEXTS)}
      errorMessage={form.errorMessage ?? linkRequest.errorMessage}
      onSubmit={form.submit}
      footer={
        <Button
          variant="link"
          label={signedInEmail ? 'Stay signed in' : 'Back to sign in'}
          onPress={returnToFirstScreen}
        />
      }
    >
      <FormField control={form.control} name="email" as={EmailField} />
      {!openedLink && (
        <FormField control={form.control} name="link" label="Paste your link" kind="url" />
      )}
      <Button label="Sign in" isBusy={form.isBusy} onPress={form.submit} />
      <Button
        variant="secondary"
        label="Send a new link"
        isBusy={linkRequest.isBusy}
        onPress={linkRequest.run}
      />
    </AuthLayout>
  );
}
