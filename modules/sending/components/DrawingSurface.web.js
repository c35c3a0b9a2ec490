// Reports a pointer's path in browsers, as points whose `x` and `y` are fractions of its size.

import { StyleSheet, View } from 'react-native';

export default function DrawingSurface({ onPoint, style, ...viewProps }) {
  function reportPoint({ currentTarget, nativeEvent }, isStrokeStart) {
    const { clientX, clientY, isPrimary, pointerId } = nativeEvent;
    if (!isPrimary || !currentTarget.hasPointerCapture(pointerId)) return;
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    onPoint({ x: (clientX - left) / width, y: (clientY - top) / height, isStrokeStart });
  }

  function startStroke(event) {
    event.currentTarget.setPointerCapture(event.nativeEvent.pointerId);
    reportPoint(event, true);
  }

  return (
    <View
      onPointerDown={startStroke}
      onPointerMove={(event) => reportPoint(event, false)}
      style={[styles.surface, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  surface: { cursor: 'crosshair', touchAction: 'none', userSelect: 'none' },
});
