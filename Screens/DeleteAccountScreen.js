// The Delete my account route.

import { DeleteAccountView } from '@modules/account';

export default function DeleteAccountScreen() {
  return <DeleteAccountView />;
}
