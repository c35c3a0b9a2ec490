// A decorative Ionicons glyph. `color` is a key of COLORS.

import Ionicons from '@expo/vector-icons/Ionicons';

import { COLORS } from '@constants/theme';

export default function Icon({ name, size = 20, color = 'secondary', style }) {
  return <Ionicons aria-hidden name={name} size={size} color={COLORS[color]} style={style} />;
}
