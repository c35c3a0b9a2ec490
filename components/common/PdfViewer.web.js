// Shows a PDF in browsers, and loads pdf.js on first use. It fills its parent.

import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import PdfViewerDocument from './PdfViewerDocument';

export default function PdfViewer({ bytes, label }) {
  const loadPdf = useCallback(async () => {
    const { openPdf } = await import('./pdfViewerEngine');
    // pdf.js detaches the buffer that it is given.
    return openPdf(bytes.slice());
  }, [bytes]);

  return (
    <View style={styles.frame}>
      <PdfViewerDocument label={label} loadPdf={loadPdf} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
