// Finds or creates a product. It fills its parent, such as the body of a non-scrolling Dialog.

import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button, Divider, EmptyState, LoadingState, Row, SearchField } from '@components/common';
import { SPACING } from '@constants/theme';
import { searchEntries } from '@lib/library/search';

import NewProductForm from './products/NewProductForm';
import ProductRow from './products/ProductRow';
import { useProducts } from './products/useProducts';

/** `onPick` receives a product with { id, name, sku, unit, unitPrice }. */
export default function ProductPicker({ onPick }) {
  const { items, status } = useProducts();
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchEntries(items, deferredQuery), [items, deferredQuery]);

  if (isCreating) {
    const cancelCreation = () => setIsCreating(false);
    return (
      <NewProductForm initialName={query.trim()} onCreate={onPick} onCancel={cancelCreation} />
    );
  }

  const emptyState = (
    <EmptyState
      icon="pricetag-outline"
      title={items.length === 0 ? 'No products yet' : 'No products match'}
      hint="Tap New to add one. It stays in your Library for the next job."
    />
  );

  return (
    <View style={styles.picker}>
      <Row style={styles.toolbar}>
        <SearchField
          label="Search products"
          value={query}
          onChange={setQuery}
          style={styles.search}
        />
        <Button
          label="New"
          aria-label="New product"
          icon="add"
          variant="secondary"
          onPress={() => setIsCreating(true)}
        />
      </Row>
      <Divider />
      <FlatList
        data={matches}
        renderItem={({ item }) => <ProductRow item={item} onSelect={onPick} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={status === 'loading' ? <LoadingState /> : emptyState}
        keyboardShouldPersistTaps="handled"
        windowSize={3}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  toolbar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  search: { flex: 1 },
});
