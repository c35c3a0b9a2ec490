// Whether the system's text size is too large for text and a control to share a row.

import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

export function useHasLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
