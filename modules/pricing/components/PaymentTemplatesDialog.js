// Picks a saved or built-in payment schedule.

import { Card, Dialog, IconButton, ListRow, showUndo } from '@components/common';
import { formatMoney, formatPercent } from '@lib/money';
import { BUILT_IN_PAYMENT_TEMPLATES } from '@lib/pricing/payments';

import { usePaymentTemplates } from '../usePaymentTemplates';

const MAX_VISIBLE_PAYMENT_COUNT = 6;

function describePayment({ label, basis, value }, index, payments) {
  const formatValue = basis === 'percent' ? formatPercent : formatMoney;
  const share = index === payments.length - 1 ? 'Balance' : formatValue(value ?? '0');
  return [share, label].filter(Boolean).join(' · ');
}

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
            subtitle={template.payments.map(describePayment).join('\n')}
            numberOfLines={MAX_VISIBLE_PAYMENT_COUNT}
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
