// A field for a percent from 0 to `maxPercent`, whose value is a decimal string or null.

import { ParsedField } from '@components/common';
import { parsePercent } from '@lib/money';

export default function PercentField({ maxPercent = 100, ...fieldProps }) {
  return (
    <ParsedField
      suffix="%"
      parse={(text) => parsePercent(text, maxPercent)}
      invalidMessage={`Enter 0 to ${maxPercent}, with up to three decimals.`}
      {...fieldProps}
    />
  );
}
