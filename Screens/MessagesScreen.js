// The Messages route.

import { Screen } from '@components/common';

export default function MessagesScreen() {
  return <Screen title="Messages" />;
}
