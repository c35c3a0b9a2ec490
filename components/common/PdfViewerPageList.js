// The scrolling pages of an open PDF, and its zoom buttons. DOM only.

import { useEffect, useRef, useState } from 'react';

import { useDebouncedValue } from '@hooks/useDebouncedValue';

import PdfViewerPage from './PdfViewerPage';
import { PAGE_GAP } from './pdfViewerStyles';
import { MAX_ZOOM, MIN_ZOOM, usePdfViewerZoom } from './usePdfViewerZoom';

const MAX_FITTED_PAGE_WIDTH = 860;
const ZOOM_FACTOR = 1.5;
const RENDER_DEBOUNCE_MS = 150;

function useFittedPageWidth(scrollerRef) {
  const [width, setWidth] = useState(0);
  useEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) => {
      // A screen that is covered by another has no width.
      if (contentRect.width === 0) return;
      setWidth(Math.min(Math.floor(contentRect.width) - 2 * PAGE_GAP, MAX_FITTED_PAGE_WIDTH));
    });
    observer.observe(scrollerRef.current);
    return () => observer.disconnect();
  }, [scrollerRef]);
  return width;
}

export default function PdfViewerPageList({ pdf, label }) {
  const scrollerRef = useRef(null);
  const { zoom, multiplyZoom } = usePdfViewerZoom(scrollerRef);
  const pageWidth = useFittedPageWidth(scrollerRef) * zoom;
  const renderWidth = useDebouncedValue(pageWidth, RENDER_DEBOUNCE_MS) || pageWidth;
  const pageNumbers = Array.from({ length: pdf.pageCount }, (_, index) => index + 1);

  return (
    <>
      <div
        ref={scrollerRef}
        className="pdf-scroller"
        role="document"
        aria-label={label}
        tabIndex={0}
      >
        <div className="pdf-pages" style={{ width: pageWidth }}>
          {pageWidth > 0 &&
            pageNumbers.map((pageNumber) => (
              <PdfViewerPage
                key={pageNumber}
                pdf={pdf}
                pageNumber={pageNumber}
                renderWidth={renderWidth}
                scrollerRef={scrollerRef}
              />
            ))}
        </div>
      </div>
      <div className="pdf-zoom">
        <button
          aria-label="Zoom out"
          disabled={zoom === MIN_ZOOM}
          onClick={() => multiplyZoom(1 / ZOOM_FACTOR)}
        >
          −
        </button>
        <button
          aria-label="Zoom in"
          disabled={zoom === MAX_ZOOM}
          onClick={() => multiplyZoom(ZOOM_FACTOR)}
        >
          +
        </button>
      </div>
    </>
  );
}
