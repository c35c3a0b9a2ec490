// The selling prices of a proposal, for an assignee with the pricing permission.

import { StyleSheet } from 'react-native';

import { Card, Divider, Row, Text } from '@components/common';
import { summarizeSharedPrices } from '@lib/team/sharedPrices';

function PriceRow({ label, value, variant }) {
  return (
    <Row gap="md" align="flex-start">
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} isTabular>
        {value}
      </Text>
    </Row>
  );
}

export default function PricesCard({ workingCopy, perms }) {
  const { rows, total, note } = summarizeSharedPrices(workingCopy, perms);
  return (
    <Card title="Pricing" icon="pricetag-outline">
      {rows.map((row, index) => (
        <PriceRow key={index} {...row} />
      ))}
      {rows.length > 0 && <Divider />}
      {total ? <PriceRow variant="header" {...total} /> : <Text color="secondary">{note}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
