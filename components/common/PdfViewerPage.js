// One page of a PDF, which holds a canvas and a text layer only while it is near the viewport.

import { useEffect, useRef, useState } from 'react';

const RENDER_MARGIN = '100%';

function useIsNearViewport(elementRef, scrollerRef) {
  const [isNear, setIsNear] = useState(false);
  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => setIsNear(entries.at(-1).isIntersecting),
      { root: scrollerRef.current, rootMargin: RENDER_MARGIN },
    );
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef, scrollerRef]);
  return isNear;
}

function PageLayers({ pdf, pageNumber, renderWidth, onMeasure }) {
  const layersRef = useRef(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    async function renderLayers() {
      const page = await pdf.getPage(pageNumber);
      if (signal.aborted) return;
      onMeasure(page.aspectRatio);
      const layers = await Promise.all([
        page.renderCanvas(renderWidth, signal),
        page.renderTextLayer(renderWidth),
      ]);
      // The previous canvas stays, stretched, until its replacement is complete.
      if (!signal.aborted) layersRef.current?.replaceChildren(...layers);
    }

    renderLayers().catch(() => setHasFailed(!signal.aborted));
    return () => controller.abort();
  }, [pdf, pageNumber, renderWidth, onMeasure]);

  return (
    <>
      <div ref={layersRef} />
      {hasFailed && <p className="pdf-message">This page can’t be shown.</p>}
    </>
  );
}

export default function PdfViewerPage({ pdf, pageNumber, renderWidth, scrollerRef }) {
  const pageRef = useRef(null);
  const isNearViewport = useIsNearViewport(pageRef, scrollerRef);
  const [aspectRatio, setAspectRatio] = useState(pdf.aspectRatio);

  return (
    <div
      ref={pageRef}
      className="pdf-page"
      role="group"
      aria-label={`Page ${pageNumber} of ${pdf.pageCount}`}
      style={{ aspectRatio }}
    >
      {isNearViewport && (
        <PageLayers
          pdf={pdf}
          pageNumber={pageNumber}
          renderWidth={renderWidth}
          onMeasure={setAspectRatio}
        />
      )}
    </div>
  );
}
