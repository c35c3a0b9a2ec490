// Preview & send. Once the working copy has been sent, it shows that version instead.

import { QueryState, Screen } from '@components/common';
import { useProposalDocument } from '@modules/proposal';

import DraftPreview from './components/DraftPreview';
import { getPreviewScreenProps } from './components/PreviewFrame';
import VersionView from './VersionView';

export default function PreviewView({ proposalId }) {
  const { document, contentHash, draftState, status } = useProposalDocument(proposalId);
  if (!document) {
    return (
      <Screen {...getPreviewScreenProps(proposalId)}>
        <QueryState status={status} subject="proposal" isMissing />
      </Screen>
    );
  }
  if (!draftState.isDraft)
    return <VersionView proposalId={proposalId} versionNumber={draftState.version} hasDoneButton />;
  return (
    <DraftPreview
      key={document.version}
      proposalId={proposalId}
      document={document}
      contentHash={contentHash}
    />
  );
}
