// The Import products route.

import { Screen } from '@components/common';

export default function ProductImportScreen() {
  return <Screen title="Import products" />;
}
