// A pad to sign on with a finger. It reports the drawing as SVG path data.

import { useEffect, useEffectEvent, useReducer } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '@constants/theme';
import { appendSignaturePoint, SIGNATURE_LIMITS } from '@lib/sending/signature';

import DrawingSurface from './DrawingSurface';

const VIEW_BOX = `0 0 ${SIGNATURE_LIMITS.width} ${SIGNATURE_LIMITS.height}`;

const appendPoint = (path, point) => appendSignaturePoint(path, point, SIGNATURE_LIMITS);

export default function SignaturePad({ onDraw }) {
  // Several points can arrive between two renders, so a reducer collects them.
  const [path, addPoint] = useReducer(appendPoint, '');
  const reportPath = useEffectEvent(onDraw);

  useEffect(() => {
    if (path) reportPath(path);
  }, [path]);

  return (
    <DrawingSurface role="img" aria-label="Signature pad" onPoint={addPoint} style={styles.pad}>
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
    </DrawingSurface>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1 },
});
