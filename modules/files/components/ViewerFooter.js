// The file viewer's bottom bar, clear of the home indicator.

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '@constants/theme';

export default function ViewerFooter({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      {children && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: COLORS.rail },
  content: { alignItems: 'center', padding: SPACING.md },
});
