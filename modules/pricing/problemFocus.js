// After a blocked send, opens the tab of the first problem and focuses its field.

import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useCallback, useEffect, useRef, useState } from 'react';

import { getProblemTab } from './pricingProblems';

/** { field, onFocused } until the input of that problem field has taken the focus, else null. */
export const FocusRequestContext = createContext(null);

/** Makes one focus request each time that the screen is shown with `showProblems`. */
export function useProblemNavigation(problems, showProblems) {
  const [tab, setTab] = useState('price');
  const [focusRequest, setFocusRequest] = useState(null);
  const isShowingProblems = useIsFocused() && showProblems;
  const [wasShowingProblems, setWasShowingProblems] = useState(false);

  if (isShowingProblems !== wasShowingProblems) {
    setWasShowingProblems(isShowingProblems);
    if (isShowingProblems && problems.length > 0) {
      setTab(getProblemTab(problems[0]));
      setFocusRequest({ field: problems[0].field, onFocused: () => setFocusRequest(null) });
    }
  }
  return { tab, setTab, focusRequest };
}

/** Returns the ref for the input of the problem `field`. */
export function useProblemInputRef(field) {
  const focusRequest = use(FocusRequestContext);
  const inputRef = useRef(null);

  useEffect(() => {
    if (focusRequest?.field !== field) return undefined;
    // A screen that was covered cannot take the focus until the navigator has shown it again.
    const frameId = requestAnimationFrame(() => {
      inputRef.current?.focus();
      focusRequest.onFocused();
    });
    return () => cancelAnimationFrame(frameId);
  }, [field, focusRequest]);

  return inputRef;
}

/** Returns list props that scroll toward the requested one of `rows` until it is rendered. */
export function useProblemScrolling(rows) {
  const focusRequest = use(FocusRequestContext);
  const listRef = useRef(null);
  const index = focusRequest ? rows.findIndex(({ field }) => field === focusRequest.field) : -1;

  const scrollToRow = useCallback(() => {
    if (index !== -1) listRef.current.scrollToIndex({ index, viewPosition: 0.25, animated: false });
  }, [index]);
  useEffect(scrollToRow, [scrollToRow]);

  return {
    ref: listRef,
    // An unmeasured row has no offset. Scrolling to its estimate renders more rows, which retries.
    onScrollToIndexFailed: ({ averageItemLength }) =>
      listRef.current.scrollToOffset({ offset: averageItemLength * index, animated: false }),
    onContentSizeChange: scrollToRow,
  };
}
