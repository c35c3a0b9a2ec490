// A surface to sign on with a finger. It reports the drawing as SVG path data.

import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '@constants/theme';
import { appendSignaturePoint, SIGNATURE_LIMITS } from '@lib/sending/signature';

const VIEW_BOX = `0 0 ${SIGNATURE_LIMITS.width} ${SIGNATURE_LIMITS.height}`;

export default function SignaturePad({ onDraw }) {
  const [path, setPath] = useState('');
  const [{ width, height }, setSize] = useState(SIGNATURE_LIMITS);

  const reportPath = useEffectEvent(onDraw);
  useEffect(() => {
    if (path) reportPath(path);
  }, [path]);

  // A native pan that activates at once keeps the surrounding scroll view from taking the touch.
  const gesture = useMemo(() => {
    function addPoint({ x, y }, isStrokeStart) {
      const point = { x: x / width, y: y / height, isStrokeStart };
      setPath((currentPath) => appendSignaturePoint(currentPath, point, SIGNATURE_LIMITS));
    }
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((event) => addPoint(event, true))
      .onUpdate((event) => addPoint(event, false));
  }, [width, height]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Signature pad"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={styles.pad}
      >
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Path
            d={path}
            fill="none"
            stroke={COLORS.heading}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1 },
});
