// The Library item route.

import { Screen } from '@components/common';

export default function LibraryItemScreen() {
  return <Screen title="Library item" />;
}
