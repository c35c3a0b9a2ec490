// Reports a finger's path on phones, as points whose `x` and `y` are fractions of its size.

import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export default function DrawingSurface({ onPoint, ...viewProps }) {
  const [size, setSize] = useState(null);

  // A native pan that activates at once keeps the surrounding scroll view from taking the touch.
  const gesture = useMemo(() => {
    function reportPoint({ x, y }, isStrokeStart) {
      onPoint({ x: x / size.width, y: y / size.height, isStrokeStart });
    }
    return Gesture.Pan()
      .enabled(size !== null)
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((event) => reportPoint(event, true))
      .onUpdate((event) => reportPoint(event, false));
  }, [onPoint, size]);

  return (
    <GestureDetector gesture={gesture}>
      <View accessible onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} {...viewProps} />
    </GestureDetector>
  );
}
