// The Preview & send route.

import { Screen } from '@components/common';

export default function PreviewScreen() {
  return <Screen title="Preview & send" />;
}
