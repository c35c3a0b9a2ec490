// An automatic note or exclusion, under its badge and the word that triggered it.

import { StyleSheet, View } from 'react-native';

import { Row, StatusChip, Text } from '@components/common';
import { SPACING } from '@constants/theme';

export const CLAUSE_BADGES = {
  note: { label: 'Auto note', tone: 'blue' },
  exclusion: { label: 'Auto exclusion', tone: 'amber' },
};

export default function ClauseText({ clause }) {
  return (
    <View style={styles.texts}>
      <Row>
        <StatusChip {...CLAUSE_BADGES[clause.kind]} />
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.trigger}>
          from “{clause.matchedWord}”
        </Text>
      </Row>
      <Text variant="caption">{clause.text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.sm },
  trigger: { flex: 1 },
});
