// The Version route.

import { VersionView } from '@modules/sending';

export default function VersionScreen({ route }) {
  return <VersionView proposalId={route.params.proposalId} versionNumber={route.params.version} />;
}
