// Moves a browser's keyboard focus when the focused control is removed or its screen is covered.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

function restoreLostFocus(element) {
  const { activeElement, body } = document;
  const isLost = activeElement === body || activeElement.closest('[aria-hidden="true"]');
  if (isLost) element?.focus({ preventScroll: true });
}

/** On unmount, focuses `targetRef`, or without one the element that had the focus before. */
export function useFocusRestore(targetRef) {
  // Read while rendering, because an `autoFocus` field takes the focus before any effect runs.
  const [previousElement] = useState(() => document.activeElement);

  useEffect(() => {
    const target = targetRef?.current ?? previousElement;
    return () => restoreLostFocus(target);
  }, [previousElement, targetRef]);
}

/** Focuses `headingRef` when its screen opens, and on a return the control that led away. */
export function useScreenFocus(headingRef) {
  const isScreenActive = useIsFocused();
  const lastElementRef = useRef(null);

  useEffect(() => {
    const screen = headingRef.current.closest('main');
    function recordElement({ target }) {
      lastElementRef.current = target;
    }
    screen.addEventListener('focusin', recordElement);
    return () => screen.removeEventListener('focusin', recordElement);
  }, [headingRef]);

  useEffect(() => {
    if (!isScreenActive) return undefined;
    // A screen that was covered cannot take the focus until the navigator has shown it again.
    const frameId = requestAnimationFrame(() => {
      const lastElement = lastElementRef.current;
      restoreLostFocus(lastElement?.isConnected ? lastElement : headingRef.current);
    });
    return () => cancelAnimationFrame(frameId);
  }, [headingRef, isScreenActive]);
}
