// Shows a PDF on phones, in a WebView that runs pdf.js. It fills its parent.

import { Buffer } from 'buffer';
import { useState } from 'react';

import PdfViewerWebView from './PdfViewerWebView';

// A multiple of 3, so that the base64 chunks can be joined.
const CHUNK_BYTES = 3 * 32 * 1024;
const WEB_VIEW_PROPS = { scrollEnabled: false, style: { flex: 1 } };

export default function PdfViewer({ bytes, label }) {
  const [source, setSource] = useState({ bytes, revision: 0 });
  if (source.bytes !== bytes) setSource({ bytes, revision: source.revision + 1 });

  // Only JSON reaches the WebView, and encoding a large file at once would block every tap.
  async function readChunk(index) {
    const chunk = bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
    return Buffer.from(chunk).toString('base64');
  }

  return (
    <PdfViewerWebView
      key={source.revision}
      label={label}
      chunkCount={Math.ceil(bytes.length / CHUNK_BYTES)}
      readChunk={readChunk}
      dom={WEB_VIEW_PROPS}
    />
  );
}
