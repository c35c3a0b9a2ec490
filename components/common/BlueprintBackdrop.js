// A faint drafting grid with the corner of a floor plan, behind a screen's content.

import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg';

import { COLORS } from '@constants/theme';

const GRID_SIZE = 24;
const WALLS = 'M336 72H240M168 72H72V168M72 228V288M264 288V216H336';
const WINDOW = 'M168 69H240V75H168Z';
const DOOR = 'M72 168H132A60 60 0 0 1 72 228';
const DIMENSIONS = 'M72 44H336M72 36V52M168 36V52M240 36V52M44 72V288M36 72H52M36 168H52M36 228H52';

export default function BlueprintBackdrop() {
  const patternId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={GRID_SIZE}
            height={GRID_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Rect width={GRID_SIZE} height={1} fill={COLORS.blueprintGrid} />
            <Rect width={1} height={GRID_SIZE} fill={COLORS.blueprintGrid} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      <Svg width={336} height={288} style={styles.plan}>
        <G fill="none" stroke={COLORS.blueprintLine}>
          <Path d={WALLS} strokeWidth={6} strokeOpacity={0.7} />
          <Path d={`${WINDOW} ${DOOR} ${DIMENSIONS}`} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
  plan: { position: 'absolute', right: 0, bottom: 0 },
});
