// The frame of a refused item: what it is, above its reason and buttons.

import { StyleSheet, View } from 'react-native';

import { Card, Icon, Row, Text } from '@components/common';
import { BANNER_TONES } from '@constants/theme';

export default function FailedCard({ title, detail, children }) {
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row gap="md" align="flex-start">
        <Icon name="alert-circle" color="danger" />
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          {Boolean(detail) && <Text variant="caption">{detail}</Text>}
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: BANNER_TONES.danger.border },
  texts: { flex: 1 },
});
