// The payment schedule: started from a template, edited in place, and saved as a template.

import { useState } from 'react';

import { ActionMenu, Text } from '@components/common';
import { MAX_PAYMENT_COUNT } from '@lib/limits';
import { formatMoney } from '@lib/money';

import { usePricingActions } from '../PricingContext';
import { findProblemMessage } from '../pricingProblems';
import OptionCard from './OptionCard';
import { optionStyles } from './optionStyles';
import PaymentRow from './PaymentRow';
import PaymentTemplatesDialog from './PaymentTemplatesDialog';
import SaveTemplateDialog from './SaveTemplateDialog';

const BLANK_PAYMENT = { label: '', basis: 'percent', value: null };

export default function PaymentsCard({ payments, baseTotal, calculatedPayments, problems }) {
  const { savePayments, replacePayments } = usePricingActions();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const openTemplates = () => setOpenDialog('templates');
  const hasSchedule = payments.length > 0;

  function insertPayment() {
    savePayments([...payments.slice(0, -1), BLANK_PAYMENT, ...payments.slice(-1)]);
  }

  function updatePayment(targetIndex, fields) {
    savePayments(
      payments.map((payment, index) =>
        index === targetIndex ? { ...payment, ...fields } : payment,
      ),
    );
  }

  function removePayment(targetIndex) {
    replacePayments(
      payments.filter((_, index) => index !== targetIndex),
      'Payment removed.',
    );
  }

  function applyTemplate(template) {
    closeDialog();
    if (hasSchedule) replacePayments(template.payments, 'Schedule replaced.');
    else savePayments(template.payments);
  }

  const menuActions = [
    { label: 'Use a template', icon: 'albums-outline', onPress: openTemplates },
    { label: 'Save as a template', icon: 'bookmark-outline', onPress: () => setOpenDialog('save') },
    {
      label: 'Remove the schedule',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => replacePayments([], 'Schedule removed.'),
    },
  ];

  return (
    <>
      <OptionCard
        title="Payment schedule"
        icon="cash-outline"
        hint="A deposit and progress payments that add up to the total."
        error={findProblemMessage(problems, 'payments')}
        addLabel={hasSchedule ? 'Add a payment' : 'Add a payment schedule'}
        onAdd={hasSchedule ? insertPayment : openTemplates}
        canAdd={payments.length < MAX_PAYMENT_COUNT}
        menu={
          hasSchedule && (
            <ActionMenu
              label="Payment schedule actions"
              title="Payment schedule"
              actions={menuActions}
            />
          )
        }
      >
        {hasSchedule && baseTotal && (
          <Text variant="caption" style={optionStyles.entry}>
            Percents are of the {formatMoney(baseTotal)} that your client first accepted, so those
            payments keep their amounts. The balance takes any change.
          </Text>
        )}
        {payments.map((payment, index) => (
          <PaymentRow
            key={index}
            index={index}
            payment={payment}
            calculated={calculatedPayments[index]}
            isLast={index === payments.length - 1}
            error={findProblemMessage(problems, `payment:${index}`)}
            onChange={(fields) => updatePayment(index, fields)}
            onRemove={() => removePayment(index)}
          />
        ))}
      </OptionCard>
      {openDialog === 'templates' && (
        <PaymentTemplatesDialog onPick={applyTemplate} onClose={closeDialog} />
      )}
      {openDialog === 'save' && <SaveTemplateDialog payments={payments} onClose={closeDialog} />}
    </>
  );
}
