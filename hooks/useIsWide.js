// Whether the window is wide enough for the rail and two panes.

import { useWindowDimensions } from 'react-native';

import { SIZES } from '@constants/theme';

export function useIsWide() {
  return useWindowDimensions().width >= SIZES.wideBreakpoint;
}
