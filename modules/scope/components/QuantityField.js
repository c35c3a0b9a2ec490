// A line's quantity. Typing fixes it; clearing it returns a measured line to its room.

import { ParsedField } from '@components/common';
import {
  describeQuantityError,
  formatQuantity,
  parseQuantity,
  removeUnitSuffix,
} from '@lib/scope/quantity';

import { useBuilder } from '../BuilderContext';

export default function QuantityField({ line, ...fieldProps }) {
  const { commands } = useBuilder();
  const isMeasured = !line.isQuantityTyped && line.quantity !== null;
  return (
    <ParsedField
      label="Quantity"
      value={isMeasured ? null : line.quantity}
      placeholder={isMeasured ? formatQuantity(line.quantity) : 'Qty'}
      onChange={(quantity) => commands.setLineQuantity(line.id, quantity)}
      parse={(text) => parseQuantity(removeUnitSuffix(text, line.unit))}
      format={formatQuantity}
      invalidMessage={(text) => describeQuantityError(removeUnitSuffix(text, line.unit))}
      {...fieldProps}
    />
  );
}
