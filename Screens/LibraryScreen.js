// The Library route.

import { Screen } from '@components/common';

export default function LibraryScreen() {
  return <Screen title="Library" />;
}
