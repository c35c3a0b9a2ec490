// The month name, its paging buttons and the weekday names above a MonthCalendar.

import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@constants/theme';

import IconButton from './IconButton';
import Text from './Text';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export default function MonthCalendarHeader({ month, addMonth }) {
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          isRepeatable
          onPress={() => addMonth(-1)}
        />
        <Text aria-live="polite" variant="strong" align="center" style={styles.cell}>
          {format(new Date(month.getFullYear(), month.getMonth()), 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isRepeatable
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} variant="label" align="center" style={styles.cell}>
            {name}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  cell: { flex: 1 },
});
