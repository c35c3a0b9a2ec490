// The route of a signed-in user who has no profile yet.

import { CompleteProfileView } from '@modules/account';

export default function CompleteProfileScreen() {
  return <CompleteProfileView />;
}
