// Names a payment schedule and saves it for other proposals.

import { Dialog, FormField, showNotice } from '@components/common';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { PAYMENT_TEMPLATE_SCHEMA } from '@lib/schemas/pricing';

import { usePaymentTemplates } from '../usePaymentTemplates';

export default function SaveTemplateDialog({ payments, onClose }) {
  const { saveTemplate } = usePaymentTemplates();
  const { control, submit, formState } = useSchemaForm({
    schema: PAYMENT_TEMPLATE_SCHEMA,
    defaultValues: { name: '' },
    onSubmit({ name }) {
      saveTemplate({ name, payments });
      onClose();
      showNotice('Template saved.');
    },
  });

  return (
    <Dialog
      title="Save as a template"
      icon="bookmark-outline"
      isDirty={formState.isDirty}
      onClose={onClose}
      primaryAction={{ label: 'Save', variant: 'success', onPress: submit }}
    >
      <FormField control={control} name="name" label="Template name" autoFocus />
    </Dialog>
  );
}
