// Whether the window has room for the rail beside two panes. Narrower windows have bottom tabs.

import { useWindowDimensions } from 'react-native';

import { BREAKPOINTS } from '@constants/theme';

export function useHasRail() {
  return useWindowDimensions().width >= BREAKPOINTS.railWidth;
}
