// A ScrollView for a dialog. When the keyboard shrinks it, it brings the focused field into view.

import { useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { SPACING } from '@constants/theme';

// Leaves room for the field's label above it and its error below it.
const FIELD_MARGIN = SPACING.xxl;

export default function DialogScrollView({ ref, onLayout, onScroll, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollViewRef.current, []);

  // KeyboardAwareScrollView would overshoot here, as the whole dialog also rises with the keyboard.
  useEffect(() => {
    function revealField(left, top, width, height) {
      const viewport = viewportRef.current;
      const offset = Math.min(top - FIELD_MARGIN, top + height + FIELD_MARGIN - viewport.height);
      if (offset > viewport.offset) scrollViewRef.current.scrollTo({ y: offset });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, revealField);
    });
    return () => subscription.remove();
  }, []);

  function handleLayout(event) {
    viewportRef.current.height = event.nativeEvent.layout.height;
    onLayout?.(event);
  }

  function handleScroll(event) {
    viewportRef.current.offset = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      onScroll={handleScroll}
      {...scrollViewProps}
    />
  );
}

/** The `renderScrollComponent` of a dialog's virtualized list whose rows have fields. */
export function renderDialogScrollView(scrollViewProps) {
  return <DialogScrollView {...scrollViewProps} />;
}
