// The Reset password route.

import { ResetPasswordView } from '@modules/account';

export default function ResetPasswordScreen({ route }) {
  return <ResetPasswordView initialEmail={route.params?.email} />;
}
