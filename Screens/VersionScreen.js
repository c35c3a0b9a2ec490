// The Version route.

import { Screen } from '@components/common';

export default function VersionScreen() {
  return <Screen title="Version" />;
}
