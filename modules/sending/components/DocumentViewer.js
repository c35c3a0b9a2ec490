// The pages of a proposal's PDF, or its HTML while the PDF is unavailable.

import { StyleSheet, View } from 'react-native';

import { Banner, LoadingState, PdfViewer } from '@components/common';
import { COLORS } from '@constants/theme';
import { useFileLoader } from '@modules/files';
import { describeError, isConnectionError } from '@services/firebase';
import { useSyncSummary } from '@services/sync';

import { describeOmissions, loadPdf } from '../pdfService';
import HtmlPreview from './HtmlPreview';

const OFFLINE_MESSAGE = 'This is a quick view. The PDF needs a connection.';

function describeProblem({ pdf, error, isStalled }) {
  if (pdf) return pdf.omittedNames.length > 0 ? describeOmissions(pdf.omittedNames) : null;
  if (!error) return null;
  return isStalled || isConnectionError(error)
    ? OFFLINE_MESSAGE
    : `The PDF isn’t ready. ${describeError(error)}`;
}

/** With a `storageKey` it shows that stored PDF; without one it prints `document`. */
export default function DocumentViewer({ document, storageKey = null }) {
  const { isStalled } = useSyncSummary();
  const { value, error, isCurrent, retry } = useFileLoader({ document, storageKey }, loadPdf);
  // The pages of an earlier document must not stay above the button that sends this one.
  const pdf = isCurrent ? value : null;

  function renderPages() {
    if (pdf) return <PdfViewer bytes={pdf.bytes} label="Proposal PDF" />;
    if (error || isStalled) return <HtmlPreview document={document} />;
    return <LoadingState label="Preparing the PDF…" />;
  }

  return (
    <View style={styles.viewer}>
      <Banner
        tone="warning"
        message={describeProblem({ pdf, error, isStalled })}
        action={{ label: 'Try again', onPress: retry }}
        style={styles.banner}
      />
      {renderPages()}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: COLORS.border },
  banner: { alignItems: 'center', borderRadius: 0, borderWidth: 0, borderBottomWidth: 1 },
});
