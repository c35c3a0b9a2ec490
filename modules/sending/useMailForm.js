// The recipient and message of a proposal's e-mail, prefilled so that one tap can send it.

import { useSchemaForm } from '@hooks/useSchemaForm';
import { PROPOSAL_MAIL_SCHEMA } from '@lib/schemas/sending';
import { buildDefaultMessage } from '@lib/sending/proposalMail';

export function useMailForm({ document, mail, onSubmit }) {
  return useSchemaForm({
    schema: PROPOSAL_MAIL_SCHEMA,
    values: { recipient: document.client.email, message: buildDefaultMessage(document), ...mail },
    resetOptions: { keepDirtyValues: true },
    onSubmit,
  });
}
