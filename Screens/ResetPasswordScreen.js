// The Reset password route.

import { Screen } from '@components/common';

export default function ResetPasswordScreen() {
  return <Screen title="Reset password" />;
}
