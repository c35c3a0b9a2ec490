// The Sign up route.

import { Screen } from '@components/common';

export default function SignUpScreen() {
  return <Screen title="Sign up" />;
}
