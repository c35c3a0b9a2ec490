// The Delete my account route.

import { Screen } from '@components/common';

export default function DeleteAccountScreen() {
  return <Screen title="Delete my account" />;
}
