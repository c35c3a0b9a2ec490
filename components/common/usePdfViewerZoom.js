// The PDF viewer's zoom level. A pinch changes it, and the center of the view stays in position.

import { useCallback, useEffect, useState } from 'react';
import { flushSync } from 'react-dom';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 6;

function measurePinchDistance({ touches: [first, second] }) {
  return second ? Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY) : null;
}

export function usePdfViewerZoom(scrollerRef) {
  const [zoom, setZoom] = useState(MIN_ZOOM);

  const multiplyZoom = useCallback(
    (factor) => {
      const scroller = scrollerRef.current;
      const { clientWidth, clientHeight } = scroller;
      const centerX = (scroller.scrollLeft + clientWidth / 2) / scroller.scrollWidth;
      const centerY = (scroller.scrollTop + clientHeight / 2) / scroller.scrollHeight;
      flushSync(() => setZoom((value) => Math.min(Math.max(value * factor, MIN_ZOOM), MAX_ZOOM)));
      scroller.scrollTo(
        centerX * scroller.scrollWidth - clientWidth / 2,
        centerY * scroller.scrollHeight - clientHeight / 2,
      );
    },
    [scrollerRef],
  );

  useEffect(() => {
    const controller = new AbortController();
    const options = { passive: true, signal: controller.signal };
    let previousDistance = null;

    function handleTouchMove(event) {
      const distance = measurePinchDistance(event);
      if (distance && previousDistance) multiplyZoom(distance / previousDistance);
      previousDistance = distance;
    }

    function handleTouchStart(event) {
      previousDistance = measurePinchDistance(event);
      // A page that re-renders during the pinch detaches the target, whose events then stop bubbling.
      event.target.addEventListener('touchmove', handleTouchMove, options);
    }

    scrollerRef.current.addEventListener('touchstart', handleTouchStart, options);
    return () => controller.abort();
  }, [scrollerRef, multiplyZoom]);

  return { zoom, multiplyZoom };
}
