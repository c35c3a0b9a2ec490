// The widths that a screen's content and its footer share.

import { StyleSheet } from 'react-native';

import { SIZES } from '@constants/theme';

export const layoutStyles = StyleSheet.create({
  column: { flexGrow: 1, width: '100%', maxWidth: SIZES.content, alignSelf: 'center' },
  listPane: { width: SIZES.listPane, maxWidth: '50%' },
});
