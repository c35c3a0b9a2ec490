// Opens a PDF with `loadPdf`, and shows its pages or why it cannot. DOM only.

import { useEffect, useState } from 'react';

import PdfViewerPageList from './PdfViewerPageList';
import { PDF_VIEWER_CSS } from './pdfViewerStyles';

const ERROR_MESSAGES = {
  PasswordException: 'This PDF is locked with a password, so it can’t be shown here.',
  InvalidPDFException: 'This PDF is damaged, so it can’t be shown.',
};
const DEFAULT_ERROR_MESSAGE = 'This PDF didn’t open. Check your connection and open it again.';

function usePdf(loadPdf) {
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const loading = loadPdf().then(
      (pdf) => ({ loadPdf, pdf }),
      (error) => ({ loadPdf, error }),
    );
    loading.then((loaded) => isCurrent && setResult(loaded));
    return () => {
      isCurrent = false;
      loading.then(({ pdf }) => pdf?.close());
    };
  }, [loadPdf]);

  return result.loadPdf === loadPdf ? result : {};
}

export default function PdfViewerDocument({ label = 'PDF', loadPdf }) {
  const { pdf, error } = usePdf(loadPdf);
  return (
    <div className="pdf-viewer">
      <style>{PDF_VIEWER_CSS}</style>
      {pdf ? (
        <PdfViewerPageList pdf={pdf} label={label} />
      ) : (
        <p className="pdf-message" role={error ? 'alert' : 'status'}>
          {error ? (ERROR_MESSAGES[error.name] ?? DEFAULT_ERROR_MESSAGE) : 'Opening the PDF…'}
        </p>
      )}
    </div>
  );
}
