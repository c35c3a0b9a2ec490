// The route that imports a price list.

import { ProductImportView } from '@modules/library';

export default function ProductImportScreen() {
  return <ProductImportView />;
}
