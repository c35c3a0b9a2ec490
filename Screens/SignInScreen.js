// The Sign in route.

import { Screen } from '@components/common';

export default function SignInScreen() {
  return <Screen title="Sign in" />;
}
