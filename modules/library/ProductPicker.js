// Finds or creates a product. It fills its parent, such as the body of a non-scrolling Dialog.

import { useState } from 'react';

import { Button } from '@components/common';

import ItemList from './components/ItemList';
import NewProductForm from './products/NewProductForm';
import { PRODUCTS_TAB } from './products/productsTab';
import { useProducts } from './products/useProducts';

/** `onPick` receives a product with { id, name, sku, unit, unitPrice }. */
export default function ProductPicker({ onPick }) {
  const source = useProducts();
  // A string while the form for a new product is open.
  const [initialName, setInitialName] = useState(null);

  if (initialName !== null) {
    const closeForm = () => setInitialName(null);
    return <NewProductForm initialName={initialName} onCreate={onPick} onCancel={closeForm} />;
  }

  const renderNewButton = (query) => (
    <Button
      label="New"
      aria-label="New product"
      icon="add"
      variant="secondary"
      onPress={() => setInitialName(query.trim())}
    />
  );
  return (
    <ItemList {...source} tab={PRODUCTS_TAB} renderActions={renderNewButton} onSelect={onPick} />
  );
}
