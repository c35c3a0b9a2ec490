// The Sign in by link route.

import { Screen } from '@components/common';

export default function EmailLinkScreen() {
  return <Screen title="Sign in by link" />;
}
