// Offers an existing opportunity to a contractor.

import { Dialog } from '@components/common';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { OFFER_RECIPIENT_SCHEMA } from '@lib/schemas/opportunity';
import { offerOpportunity } from '@modules/team';

import RecipientField from './RecipientField';

export default function OfferDialog({ opportunity, onClose }) {
  const form = useSchemaForm({
    schema: OFFER_RECIPIENT_SCHEMA,
    defaultValues: { recipientEmail: '' },
    onSubmit({ recipientEmail }) {
      offerOpportunity(opportunity, recipientEmail);
      onClose();
    },
  });

  return (
    <Dialog
      title="Offer to a contractor"
      subtitle={opportunity.clientName}
      icon="hand-right-outline"
      primaryAction={{ label: 'Send offer', onPress: form.submit }}
      errorMessage={form.errorMessage}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <RecipientField control={form.control} autoFocus />
    </Dialog>
  );
}
