// The measured quantities of a take-off, beside those now in the scope.

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Row, Text } from '@components/common';
import { formatQuantity } from '@lib/scope/quantity';
import { describeLineWork } from '@lib/team/takeoffs';

const PAGE_SIZE = 25;

function describeState({ line, state }) {
  if (state === 'applied') return 'In the scope';
  if (state === 'unitChanged') return 'The unit has changed';
  return line.quantity ? `Now ${formatQuantity(line.quantity)}` : 'Now blank';
}

/** `rows` are those of compareTakeoff. */
export default function TakeoffTable({ rows }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {rows.slice(0, visibleCount).map((row) => (
        <Row key={row.line.id} gap="md" align="flex-start">
          <Text numberOfLines={3} style={styles.description}>
            {describeLineWork(row.line)}
          </Text>
          <View style={styles.quantities}>
            <Text variant="strong" align="right" isTabular>
              {formatQuantity(row.quantity)} {row.unit}
            </Text>
            <Text variant="caption" align="right">
              {describeState(row)}
            </Text>
          </View>
        </Row>
      ))}
      {rows.length > visibleCount && (
        <Button
          variant="link"
          label="Show more lines"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1 },
  quantities: { maxWidth: '45%' },
});
