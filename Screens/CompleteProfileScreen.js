// The Finish signing up route.

import { Screen } from '@components/common';

export default function CompleteProfileScreen() {
  return <Screen title="Finish signing up" />;
}
