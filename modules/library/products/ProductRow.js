// A product in a list: name, SKU, sharing and price.

import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, Text } from '@components/common';
import { formatUnitPrice } from '@lib/library/labels';

function describeSharing({ origin, shared }) {
  if (origin === 'team') return 'From your team';
  return shared ? 'Shared' : '';
}

function ProductRow({ item, isSelected, onSelect }) {
  return (
    <ListRow
      title={item.name}
      subtitle={[item.sku, describeSharing(item)].filter(Boolean).join(' · ')}
      trailing={
        <Text color="secondary" isTabular numberOfLines={2} style={styles.price}>
          {item.unitPrice ? formatUnitPrice(item) : 'No price'}
        </Text>
      }
      hasChevron={false}
      isSelected={isSelected}
      onPress={onSelect && (() => onSelect(item))}
    />
  );
}

export default memo(ProductRow);

const styles = StyleSheet.create({
  price: { maxWidth: '70%', textAlign: 'right' },
});
