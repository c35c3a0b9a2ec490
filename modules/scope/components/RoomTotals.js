// The areas and perimeter that a room's measurements give.

import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@components/common';
import { COLORS, RADII, SPACING } from '@constants/theme';
import { formatQuantity } from '@lib/scope/quantity';
import { MEASURE_LABELS, measureRoom } from '@lib/scope/room';

const UNITS_BY_MEASURE = { floor: 'SF', ceiling: 'SF', walls: 'SF', perimeter: 'LF' };

export default function RoomTotals({ room }) {
  const measurements = measureRoom(room);
  return (
    <Row wrap justify="space-between" style={styles.box}>
      {Object.entries(UNITS_BY_MEASURE).map(([measure, unit]) => (
        <View key={measure} accessible role="group">
          <Text variant="label">{MEASURE_LABELS[measure]}</Text>
          <Text variant="strong" isTabular>
            {measurements[measure] === null
              ? '–'
              : `${formatQuantity(measurements[measure].toFixed(1))} ${unit}`}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { padding: SPACING.md, borderRadius: RADII.dialog, backgroundColor: COLORS.surfaceMuted },
});
