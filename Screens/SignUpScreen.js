// The Sign up route.

import { SignUpView } from '@modules/account';

export default function SignUpScreen() {
  return <SignUpView />;
}
