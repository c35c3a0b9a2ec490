// A label with its formatted amount on the right.

import { StyleSheet } from 'react-native';

import { Row, Text } from '@components/common';

export default function AmountRow({ label, value, isTotal }) {
  return (
    <Row wrap justify="flex-end" align="baseline">
      <Text variant={isTotal ? 'strong' : 'body'} style={styles.label}>
        {label}
      </Text>
      <Text variant={isTotal ? 'title' : 'body'} isTabular>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '25%' },
});
