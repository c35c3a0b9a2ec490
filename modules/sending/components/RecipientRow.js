// Shows whom Send will e-mail, and opens the recipient and message for editing.

import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@components/common';
import { SIZES, SPACING } from '@constants/theme';

export default function RecipientRow({ control, onPress }) {
  const { recipient, message } = useWatch({ control });
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Icon name="mail-outline" />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={1}>
          {recipient ? `To ${recipient}` : 'Add an e-mail address'}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {message.replace(/\s+/g, ' ') || 'No message'}
        </Text>
      </View>
      <Text variant="strong" color="accent">
        Change
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
});
