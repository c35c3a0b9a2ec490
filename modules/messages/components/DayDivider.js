// The date above the first message of a day.

import { StyleSheet } from 'react-native';

import { Text } from '@components/common';
import { SPACING } from '@constants/theme';
import { countDaysBetween, formatLongDate, getToday, toCalendarDate } from '@lib/dates';

const LABELS_BY_AGE_IN_DAYS = ['Today', 'Yesterday'];

export default function DayDivider({ instant }) {
  const date = toCalendarDate(instant);
  return (
    <Text variant="label" align="center" style={styles.label}>
      {LABELS_BY_AGE_IN_DAYS[countDaysBetween(date, getToday())] ?? formatLongDate(date)}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
