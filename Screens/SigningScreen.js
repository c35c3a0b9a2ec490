// The Signing route.

import { SigningView } from '@modules/sending';

export default function SigningScreen({ route }) {
  return <SigningView proposalId={route.params.proposalId} versionNumber={route.params.version} />;
}
