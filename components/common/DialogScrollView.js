// A ScrollView for a dialog, which keeps the focused field or an opened picker in view.

import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { SPACING } from '@constants/theme';

import { RevealViewContext } from './contexts';

// Leaves room for the field's label above it and its error below it.
const FIELD_MARGIN = SPACING.xxl;

export default function DialogScrollView({ ref, onLayout, onScroll, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollViewRef.current, []);

  const revealView = useCallback((view) => {
    const scrollView = scrollViewRef.current;
    view?.measureLayout(scrollView.getInnerViewRef(), (left, top, width, height) => {
      const viewport = viewportRef.current;
      const offset = Math.min(top - FIELD_MARGIN, top + height + FIELD_MARGIN - viewport.height);
      if (offset > viewport.offset) scrollView.scrollTo({ y: offset });
    });
  }, []);

  // KeyboardAwareScrollView would overshoot here, as the whole dialog also rises with the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      revealView(TextInput.State.currentlyFocusedInput());
    });
    return () => subscription.remove();
  }, [revealView]);

  function handleLayout(event) {
    viewportRef.current.height = event.nativeEvent.layout.height;
    onLayout?.(event);
  }

  function handleScroll(event) {
    viewportRef.current.offset = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  }

  return (
    <RevealViewContext value={revealView}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}
        onScroll={handleScroll}
        {...scrollViewProps}
      />
    </RevealViewContext>
  );
}

/** The `renderScrollComponent` of a dialog's virtualized list whose rows have fields. */
export function renderDialogScrollView(scrollViewProps) {
  return <DialogScrollView {...scrollViewProps} />;
}
