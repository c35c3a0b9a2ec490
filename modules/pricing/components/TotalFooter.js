// The running total, beside the button that opens the preview.

import { StyleSheet, View } from 'react-native';

import { Button, Row, Text } from '@components/common';
import { summarizePrice } from '@lib/document/labels';
import { hasFixedPrice } from '@lib/pricing/methods';
import { listRequiredPrices } from '@lib/pricing/totals';

const NO_PRICE_TOTAL = { label: 'Scope review', value: 'No price' };

export default function TotalFooter({ content, onPreview }) {
  const { label, value } = summarizePrice(content)?.total ?? NO_PRICE_TOTAL;
  const isFixedPrice = hasFixedPrice(content.pricing.method);
  const isPartial =
    isFixedPrice && listRequiredPrices(content).some(({ amount }) => amount === null);
  return (
    <Row wrap gap="md" justify="flex-end">
      <View
        role="status"
        aria-label="Running total"
        style={[styles.total, !isFixedPrice && styles.range]}
      >
        <Text variant="label">{isPartial ? 'Total so far' : label}</Text>
        <Text variant={isFixedPrice ? 'title' : 'strong'} isTabular={isFixedPrice}>
          {value}
        </Text>
      </View>
      <Button label="Preview" icon="document-text-outline" onPress={onPreview} />
    </Row>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, flexShrink: 1 },
  // A range wraps at its dash, so that the button stays beside it.
  range: { flexBasis: '50%' },
});
