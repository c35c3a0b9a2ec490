// A dialog's scrolling body. When the keyboard shrinks it, it brings the focused field into view.

import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { SPACING } from '@constants/theme';

// Leaves room for the field's label above it and its error below it.
const FIELD_MARGIN = SPACING.xxl;

export default function DialogBody({ children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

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

  function recordHeight({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height;
  }

  function recordOffset({ nativeEvent }) {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={recordHeight}
      onScroll={recordOffset}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
});
