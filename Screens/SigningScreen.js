// The Sign route.

import { Screen } from '@components/common';

export default function SigningScreen() {
  return <Screen title="Sign" />;
}
