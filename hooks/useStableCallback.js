// Returns a function of constant identity that calls the latest `callback`, for memoized rows.

import { useCallback, useLayoutEffect, useRef } from 'react';

export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
