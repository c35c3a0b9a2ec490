// The Preview & send route.

import { PreviewView } from '@modules/sending';

export default function PreviewScreen({ route }) {
  return <PreviewView proposalId={route.params.proposalId} />;
}
