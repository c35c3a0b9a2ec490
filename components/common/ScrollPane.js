// A padded, centered column of content that scrolls.

import { StyleSheet } from 'react-native';

import { SPACING } from '@constants/theme';

import KeyboardScrollView from './KeyboardScrollView';
import { layoutStyles } from './layoutStyles';

export default function ScrollPane({ contentContainerStyle, ...scrollViewProps }) {
  return (
    <KeyboardScrollView
      contentContainerStyle={[layoutStyles.column, styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
});
