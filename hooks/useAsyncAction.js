// The busy and error state of an asynchronous action.

import { useRef, useState } from 'react';

import { describeError } from '@services/firebase';

/**
 * `run` passes its arguments to `action`, ignores calls made while one is in flight, and never
 * rejects. A failure sets `errorMessage` and calls `onError(message, error)`.
 */
export function useAsyncAction(action, { onError } = {}) {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  // State is not updated between the two presses of a double tap.
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await action(...args);
    } catch (error) {
      const message = describeError(error);
      setErrorMessage(message);
      onError?.(message, error);
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { run: runAction, isBusy, errorMessage, clearError: () => setErrorMessage(null) };
}
