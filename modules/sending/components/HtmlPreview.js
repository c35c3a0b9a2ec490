// A proposal as HTML, shown while its PDF is unavailable.

import { EmptyState, HtmlViewer, LoadingState } from '@components/common';
import { useFileLoader } from '@modules/files';
import { useIsOnline } from '@services/sync';

import { loadHtml } from '../pdfService';

export default function HtmlPreview({ document }) {
  const source = { document, isOnline: useIsOnline() };
  const { value: html, error, isCurrent, retry } = useFileLoader(source, loadHtml);
  if (!isCurrent) return <LoadingState />;
  if (!error) return <HtmlViewer html={html} label="Proposal preview" />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="The preview didn’t load"
      hint="Check your connection. You can still send the proposal."
      action={{ label: 'Reload preview', variant: 'secondary', onPress: retry }}
    />
  );
}
