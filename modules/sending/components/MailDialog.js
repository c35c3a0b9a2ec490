// Asks for the recipient and message of a resend, or of a send whose address was refused.

import { Dialog } from '@components/common';

import { useMailForm } from '../useMailForm';
import MailFields from './MailFields';

export default function MailDialog({ title, subtitle, document, mail, onSend, onClose }) {
  const form = useMailForm({
    document,
    mail,
    onSubmit(values) {
      onClose();
      return onSend(values);
    },
  });
  return (
    <Dialog
      icon="mail-outline"
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      isDirty={form.formState.isDirty}
      primaryAction={{ label: 'Send', icon: 'paper-plane-outline', onPress: form.submit }}
    >
      <MailFields control={form.control} />
    </Dialog>
  );
}
