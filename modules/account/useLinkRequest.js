// The action that mails a sign-in link to the address in a form's `email` field.

import * as v from 'valibot';

import { useServices } from '@contexts/ServicesContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { EMAIL_SCHEMA } from '@lib/schemas/fields';

import { sendSignInLink } from './authService';

export function useLinkRequest(form, onSent) {
  const { appUrl } = useServices();

  return useAsyncAction(async () => {
    form.clearError();
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    await sendSignInLink(v.parse(EMAIL_SCHEMA, form.getValues('email')), appUrl);
    onSent();
  });
}
