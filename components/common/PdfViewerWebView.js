// The part of the phone's PDF viewer that runs inside the WebView.

'use dom';

import { useState } from 'react';

import PdfViewerDocument from './PdfViewerDocument';
import { openPdf } from './pdfViewerEngine';

// The root element of a DOM component has no height.
const FRAME_STYLE = { position: 'fixed', inset: 0 };

function createPdfLoader(chunkCount, readChunk) {
  return async function loadPdf() {
    const chunks = [];
    for (let index = 0; index < chunkCount; index += 1) chunks.push(await readChunk(index));
    return openPdf(atob(chunks.join('')));
  };
}

export default function PdfViewerWebView({ label, chunkCount, readChunk }) {
  // `readChunk` is a new proxy after each native render, which must not reload the PDF.
  const [loadPdf] = useState(() => createPdfLoader(chunkCount, readChunk));
  return (
    <div style={FRAME_STYLE}>
      <PdfViewerDocument label={label} loadPdf={loadPdf} />
    </div>
  );
}
