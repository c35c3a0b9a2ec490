// The Sign in route.

import { SignInView } from '@modules/account';

export default function SignInScreen() {
  return <SignInView />;
}
