// A field for a dollar amount, whose value is a decimal string or null.

import { ParsedField } from '@components/common';
import { describeAmountError, formatAmount, parseAmount } from '@lib/money';

export default function MoneyField(fieldProps) {
  return (
    <ParsedField
      prefix="$"
      parse={parseAmount}
      format={formatAmount}
      invalidMessage={describeAmountError}
      {...fieldProps}
    />
  );
}
