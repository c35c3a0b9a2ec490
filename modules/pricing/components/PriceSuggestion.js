// Offers the worksheet's suggested price, unless it is already the `amount`.

import { Button, Row, Text } from '@components/common';
import { formatCount } from '@lib/counts';
import { formatMoney } from '@lib/money';

export default function PriceSuggestion({ amount, suggestedPrice, blankCount, onAccept }) {
  if (suggestedPrice === null || suggestedPrice === amount) return null;
  return (
    <Row wrap justify="space-between">
      <Text variant="caption" color={blankCount > 0 ? 'warning' : 'secondary'}>
        {blankCount > 0
          ? `${formatCount(blankCount, 'line')} without a cost`
          : 'From the worksheet'}
      </Text>
      <Button
        variant="link"
        label={`Use ${formatMoney(suggestedPrice)}`}
        onPress={() => onAccept(suggestedPrice)}
      />
    </Row>
  );
}
