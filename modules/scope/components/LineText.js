// A line as the client reads it, with its item emphasized and who supplies it.

import { StyleSheet, View } from 'react-native';

import { StatusChip, Text } from '@components/common';
import { SPACING } from '@constants/theme';
import { SUPPLY_LABELS } from '@lib/document/labels';

export default function LineText({ line, numberOfLines }) {
  return (
    <View style={styles.texts}>
      <Text color={line.itemLabel ? 'secondary' : 'heading'} numberOfLines={numberOfLines}>
        <Text variant="strong">{line.itemLabel}</Text>
        {line.text.slice(line.itemLabel.length)}
      </Text>
      {line.supply && <StatusChip label={SUPPLY_LABELS[line.supply]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: SPACING.xs },
});
