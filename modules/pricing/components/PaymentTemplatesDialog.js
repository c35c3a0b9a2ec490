// Picks a saved or built-in payment schedule.

import { Card, Dialog, IconButton, ListRow, showUndo } from '@components/common';
import { BUILT_IN_PAYMENT_TEMPLATES } from '@lib/pricing/payments';

import { usePaymentTemplates } from '../usePaymentTemplates';

export default function PaymentTemplatesDialog({ onPick, onClose }) {
  const { templates, saveTemplate, deleteTemplate } = usePaymentTemplates();

  function deleteTemplateWithUndo(template) {
    deleteTemplate(template);
    showUndo('Template deleted.', () => saveTemplate(template));
  }

  return (
    <Dialog
      title="Payment templates"
      subtitle="Pick one, then change any payment"
      icon="cash-outline"
      onClose={onClose}
    >
      <Card isList>
        {[...templates, ...BUILT_IN_PAYMENT_TEMPLATES].map((template) => (
          <ListRow
            key={template.id}
            title={template.name}
            subtitle={template.payments
              .map(({ label }) => label)
              .filter(Boolean)
              .join(' · ')}
            onPress={() => onPick(template)}
            actions={
              templates.includes(template) && (
                <IconButton
                  icon="trash-outline"
                  label={`Delete ${template.name}`}
                  onPress={() => deleteTemplateWithUndo(template)}
                />
              )
            }
          />
        ))}
      </Card>
    </Dialog>
  );
}
