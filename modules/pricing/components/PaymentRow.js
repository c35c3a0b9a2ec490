// One payment of the schedule. The last one is the balance, so it has no value to enter.

import { StyleSheet, View } from 'react-native';

import { IconButton, Row, SegmentedControl, Text, TextField } from '@components/common';
import { MAX_NAME_LENGTH } from '@lib/limits';
import { formatMoney, formatPercent } from '@lib/money';

import MoneyField from './MoneyField';
import { optionStyles } from './optionStyles';
import PercentField from './PercentField';
import { useProblemInputRef } from '../problemFocus';

const BASIS_OPTIONS = [
  { value: 'percent', label: '%' },
  { value: 'amount', label: '$' },
];

function PaymentValueFields({ name, index, payment, error, onChange }) {
  const inputRef = useProblemInputRef(`payment:${index}`);
  const ValueField = payment.basis === 'percent' ? PercentField : MoneyField;

  function changeBasis(basis) {
    if (basis !== payment.basis) onChange({ basis, value: null });
  }

  return (
    <Row align="flex-start">
      <SegmentedControl
        label={`${name} in percent or dollars`}
        options={BASIS_OPTIONS}
        value={payment.basis}
        onChange={changeBasis}
        style={styles.basis}
      />
      <ValueField
        ref={inputRef}
        label={`${name} ${payment.basis}`}
        isLabelHidden
        value={payment.value}
        error={error}
        onChange={(value) => onChange({ value })}
        style={optionStyles.fill}
      />
    </Row>
  );
}

/** `calculated` is this payment's entry from calculatePayments. */
export default function PaymentRow({
  index,
  payment,
  calculated,
  isLast,
  error,
  onChange,
  onRemove,
}) {
  const name = `Payment ${index + 1}`;
  const balanceLabel = calculated.percent
    ? `Balance (${formatPercent(calculated.percent)})`
    : 'Balance';
  return (
    <View role="group" aria-label={name} style={optionStyles.entry}>
      <Row style={optionStyles.entryHeading}>
        <Text variant="strong" style={optionStyles.fill}>
          {isLast ? balanceLabel : name}
        </Text>
        <Text variant="strong" isTabular>
          {formatMoney(calculated.amount)}
        </Text>
        <IconButton icon="trash-outline" label={`Remove payment ${index + 1}`} onPress={onRemove} />
      </Row>
      <TextField
        label={`${name} is due`}
        isLabelHidden
        placeholder="When it is due"
        maxLength={MAX_NAME_LENGTH}
        value={payment.label}
        onChange={(label) => onChange({ label })}
      />
      {!isLast && (
        <PaymentValueFields
          name={name}
          index={index}
          payment={payment}
          error={error}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  basis: { width: 104, marginTop: 2 },
});
