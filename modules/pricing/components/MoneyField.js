// A field for a dollar amount, whose value is a decimal string or null.

import { ParsedField } from '@components/common';
import { compareAmounts, describeAmountError, formatAmount, parseAmount } from '@lib/money';

const MAX_SHORT_AMOUNT = '999999.99';

/** Returns true for an amount with too many digits for a field of half a phone's width. */
export function isLongAmount(amount) {
  return Boolean(amount) && compareAmounts(amount, MAX_SHORT_AMOUNT) > 0;
}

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
