// Offers the worksheet's suggested price, unless it is already the `amount`.

import { Button, Row, Text } from '@components/common';
import { formatCount } from '@lib/counts';
import { formatMoney } from '@lib/money';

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
  return (
    <Row wrap justify="space-between">
      <Text variant="caption" color={warning ? 'warning' : 'secondary'}>
        {warning || 'From the worksheet'}
      </Text>
      <Button
        variant="link"
        label={`Use ${formatMoney(suggestedPrice)}`}
        onPress={() => onAccept(suggestedPrice)}
      />
    </Row>
  );
}
