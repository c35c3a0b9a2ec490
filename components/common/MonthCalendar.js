// The month grid of a DateField. It is loaded lazily, because react-native-calendars is large.

import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { COLORS, FONTS, RADII, SIZES } from '@constants/theme';
import { formatLongDate } from '@lib/dates';

import MonthCalendarHeader from './MonthCalendarHeader';
import Text from './Text';
import Touchable from './Touchable';

function CalendarDay({ date, state, marking, onPress }) {
  const isSelected = Boolean(marking?.selected);
  return (
    <Touchable
      aria-label={formatLongDate(date.dateString)}
      disabled={state === 'disabled'}
      onPress={() => onPress(date)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text
        isTabular
        style={[state === 'today' && styles.todayText, isSelected && styles.selectedText]}
      >
        {date.day}
      </Text>
    </Touchable>
  );
}

export default function MonthCalendar({ value, minDate, onSelect }) {
  return (
    <Calendar
      hideExtraDays
      initialDate={value ?? undefined}
      minDate={minDate}
      markedDates={value ? { [value]: { selected: true } } : {}}
      onDayPress={(day) => onSelect(day.dateString)}
      customHeader={MonthCalendarHeader}
      dayComponent={CalendarDay}
      theme={{ weekVerticalMargin: 0 }}
    />
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  selectedDay: { backgroundColor: COLORS.accent },
  todayText: { fontFamily: FONTS.semibold, color: COLORS.accent },
  selectedText: { color: COLORS.onDark },
});
