// A decorative Ionicons glyph. `color` is a key of COLORS.

import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { COLORS } from '@constants/theme';

function Icon({ name, size = 20, color = 'secondary', style }) {
  return <Ionicons aria-hidden name={name} size={size} color={COLORS[color]} style={style} />;
}

export default memo(Icon);
