// An automatic note or exclusion with its Remove button, or, once removed, its Restore button.

import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Text } from '@components/common';

import { useBuilder } from '../BuilderContext';
import ClauseText, { CLAUSE_BADGES } from './ClauseText';
import { rowStyles } from './rowStyles';

export default function ClauseRow({ clause }) {
  const { commands } = useBuilder();
  const description = `${clause.kind}: ${clause.text}`;

  if (clause.removed) {
    return (
      <View style={rowStyles.clause}>
        <Text variant="caption" color="muted" numberOfLines={2} style={styles.summary}>
          {CLAUSE_BADGES[clause.kind].label} from “{clause.matchedWord}” removed
        </Text>
        <Button
          label="Restore"
          aria-label={`Restore ${description}`}
          variant="link"
          onPress={() => commands.setClauseRemoved(clause.id, false)}
        />
      </View>
    );
  }
  return (
    <View style={rowStyles.clause}>
      <ClauseText clause={clause} />
      <IconButton
        icon="close-outline"
        color="muted"
        label={`Remove ${description}`}
        onPress={() => commands.setClauseRemoved(clause.id, true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
