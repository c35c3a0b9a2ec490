// The Miterline mark: two boards that meet in a mitered corner.

import Svg, { Path, Rect } from 'react-native-svg';

import { COLORS } from '@constants/theme';

export default function BrandMark({ size = 48 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={14} fill={COLORS.rail} />
      <Path d="M16 14H50V26H28Z" fill={COLORS.onDark} />
      <Path d="M14 16L26 28V50H14Z" fill={COLORS.accent} />
    </Svg>
  );
}
