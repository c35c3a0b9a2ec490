// The centered column that holds a screen's content.

import { StyleSheet } from 'react-native';

import { SIZES } from '@constants/theme';

export const layoutStyles = StyleSheet.create({
  column: { flexGrow: 1, width: '100%', maxWidth: SIZES.content, alignSelf: 'center' },
});
