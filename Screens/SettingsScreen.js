// The Settings route.

import { Screen } from '@components/common';

export default function SettingsScreen() {
  return <Screen title="Settings" />;
}
