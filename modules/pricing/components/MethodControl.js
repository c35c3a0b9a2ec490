// The segmented control that switches the pricing method, and what that method prints.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, Text } from '@components/common';
import { SPACING } from '@constants/theme';
import { useOptimisticValue } from '@hooks/useOptimisticValue';

import { usePricingActions } from '../PricingContext';

// The labels are short enough for five segments on a 360-point screen.
const METHOD_OPTIONS = [
  { value: 'lump_sum', label: 'Lump', hint: 'A lump sum: one price for the whole job.' },
  {
    value: 'per_product',
    label: 'Product',
    hint: 'A price per product, such as a kitchen or a bath.',
  },
  { value: 'per_section', label: 'Section', hint: 'A price per section, trade by trade.' },
  { value: 'ballpark', label: 'Ballpark', hint: 'A range from low to high, before tax.' },
  { value: 'none', label: 'No price', hint: 'The scope only, for review.' },
];

function MethodControl({ method }) {
  const { saveLayout } = usePricingActions();
  const [shownMethod, changeMethod] = useOptimisticValue(method, (pricingMethod) =>
    saveLayout({ pricingMethod }),
  );
  return (
    <View style={styles.container}>
      <SegmentedControl
        label="Pricing method"
        options={METHOD_OPTIONS}
        value={shownMethod}
        onChange={changeMethod}
      />
      <Text variant="caption" align="center">
        {METHOD_OPTIONS.find(({ value }) => value === shownMethod).hint}
      </Text>
    </View>
  );
}

export default memo(MethodControl);

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
