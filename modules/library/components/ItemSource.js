// Passes a tab's { items, status } to `children`, from the product cache or the sync store.

import { useProducts } from '../products/useProducts';
import { useAllItems } from '../useLibrary';

function ProductSource({ children }) {
  return children(useProducts());
}

function CollectionSource({ collection, children }) {
  return children(useAllItems(collection));
}

export default function ItemSource({ tab: { collection }, children }) {
  const Source = collection === 'products' ? ProductSource : CollectionSource;
  return <Source collection={collection}>{children}</Source>;
}
