// A line's quantity. Typing fixes it; clearing it returns a measured line to its room.

import { ParsedField, showNotice } from '@components/common';
import {
  describeQuantityError,
  formatQuantity,
  parseQuantity,
  removeUnitSuffix,
} from '@lib/scope/quantity';

import { useBuilder } from '../BuilderContext';

export default function QuantityField({ line, ...fieldProps }) {
  const { commands, openDialog } = useBuilder();
  const isMeasured = !line.isQuantityTyped && line.quantity !== null;

  function reportUnsavedText(text) {
    // A notice about a deleted line would replace its Undo offer.
    if (!commands.hasLine(line.id)) return;
    showNotice(`The quantity “${text.trim()}” wasn’t saved.`, {
      label: 'Fix',
      onPress: () => openDialog('editLine', { lineId: line.id }),
    });
  }

  return (
    <ParsedField
      label="Quantity"
      value={isMeasured ? null : line.quantity}
      placeholder={isMeasured ? formatQuantity(line.quantity) : 'Qty'}
      onChange={(quantity) => commands.setLineQuantity(line.id, quantity)}
      parse={(text) => parseQuantity(removeUnitSuffix(text, line.unit))}
      format={formatQuantity}
      invalidMessage={(text) => describeQuantityError(removeUnitSuffix(text, line.unit))}
      onDiscard={reportUnsavedText}
      {...fieldProps}
    />
  );
}
