// Whether the window has room for two panes: a tablet in either orientation, but never a phone.

import { useWindowDimensions } from 'react-native';

import { BREAKPOINTS } from '@constants/theme';

export function useIsWide() {
  const { width, height } = useWindowDimensions();
  if (width >= BREAKPOINTS.railWidth) return true;
  // A phone in landscape is as wide as a tablet in portrait, so the height tells them apart.
  return width >= BREAKPOINTS.tabletWidth && height >= BREAKPOINTS.tabletHeight;
}
