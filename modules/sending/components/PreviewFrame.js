// The layout of Preview & send: the pages, with `controls` in a footer or, when wide, beside them.

import { Card, Screen, ScrollPane, TwoPane } from '@components/common';
import { ROUTES } from '@constants/routes';
import { useIsWide } from '@hooks/useIsWide';

import ChangesRow from './ChangesRow';
import DocumentViewer from './DocumentViewer';

export function getPreviewScreenProps(proposalId) {
  return { title: 'Preview & send', backTo: { name: ROUTES.PRICING, params: { proposalId } } };
}

export default function PreviewFrame({ proposalId, document, controls, leaveGuard, children }) {
  const isWide = useIsWide();
  const viewer = <DocumentViewer document={document} />;
  const changesRow = document.version > 1 && (
    <ChangesRow proposalId={proposalId} document={document} />
  );
  const sidePane = (
    <ScrollPane>
      {changesRow && <Card isList>{changesRow}</Card>}
      {controls}
    </ScrollPane>
  );

  return (
    <Screen
      {...getPreviewScreenProps(proposalId)}
      subtitle={`Draft version ${document.version} · ${document.client.name}`}
      footer={!isWide && controls}
      leaveGuard={leaveGuard}
    >
      {!isWide && changesRow}
      {isWide ? <TwoPane isList primary={sidePane} secondary={viewer} /> : viewer}
      {children}
    </Screen>
  );
}
