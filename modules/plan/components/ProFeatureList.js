// The list of what Pro adds.

import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '@components/common';
import { COLORS, RADII, SPACING } from '@constants/theme';

import { PRO_FEATURES } from '../proFeatures';

export default function ProFeatureList() {
  return (
    <View role="list" style={styles.list}>
      {Object.values(PRO_FEATURES).map(({ icon, title, description }) => (
        <Row key={title} role="listitem" gap="md">
          <View style={styles.iconTile}>
            <Icon name={icon} color="accent" />
          </View>
          <View style={styles.texts}>
            <Text variant="strong">{title}</Text>
            <Text variant="caption">{description}</Text>
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, marginBottom: SPACING.xs },
  iconTile: { padding: SPACING.sm, borderRadius: RADII.dialog, backgroundColor: COLORS.selected },
  texts: { flex: 1 },
});
