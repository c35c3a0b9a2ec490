// Offers the worksheet's suggested price, unless it is already the `amount`.

import { Keyboard } from 'react-native';

import { Button, Row, showUndo, Text } from '@components/common';
import { formatCount } from '@lib/counts';
import { formatMoney } from '@lib/money';

/** `onAccept(price)` saves the price, and returns the function that undoes it. */
export default function PriceSuggestion({
  amount,
  suggestedPrice,
  blankCount,
  hasOverlap,
  onAccept,
}) {
  if (suggestedPrice === null || suggestedPrice === amount) return null;
  const warning = [
    blankCount > 0 && `${formatCount(blankCount, 'line')} without a cost`,
    hasOverlap && 'A bid overlaps other costs',
  ]
    .filter(Boolean)
    .join(' · ');
  function acceptSuggestion() {
    // On a phone the price field keeps its focus, and would go on showing the typed text.
    Keyboard.dismiss();
    const undo = onAccept(suggestedPrice);
    if (undo && amount !== null) showUndo(`Replaced ${formatMoney(amount)}.`, undo);
  }

  return (
    <Row wrap justify="space-between">
      <Text variant="caption" color={warning ? 'warning' : 'secondary'}>
        {warning || 'From the worksheet'}
      </Text>
      <Button
        variant="link"
        label={`Use ${formatMoney(suggestedPrice)}`}
        onPress={acceptSuggestion}
      />
    </Row>
  );
}
