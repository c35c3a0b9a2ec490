// The frame of an editor beside its list. Its buttons are in the header, clear of the keyboard.

import { StyleSheet, View } from 'react-native';

import { Divider, IconButton, Row, ScrollPane, SubmitContext, Text } from '@components/common';
import { COLORS, SIZES, SPACING } from '@constants/theme';

export default function EditorPane({ title, actions, footer, onSubmit, onClose, children }) {
  return (
    <View role="region" aria-label={title} style={styles.pane}>
      <Row style={styles.header}>
        <IconButton icon="close" label="Close" onPress={onClose} />
        <Text role="heading" aria-level={2} variant="header" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {actions}
        {footer}
      </Row>
      <Divider />
      <SubmitContext value={onSubmit}>
        <ScrollPane>{children}</ScrollPane>
      </SubmitContext>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  header: {
    minHeight: SIZES.control + 2 * SPACING.md,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
    backgroundColor: COLORS.surface,
  },
  title: { flex: 1 },
});
