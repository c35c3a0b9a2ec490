// A calendar date ('YYYY-MM-DD' or null), picked from a month grid that opens in place.

import { use, useRef, useState } from 'react';
import { View } from 'react-native';

import { formatShortDate } from '@lib/dates';

import Button from './Button';
import { RevealViewContext } from './contexts';
import { createLazyComponent } from './createLazyComponent';
import DisclosureField from './DisclosureField';

const MonthCalendar = createLazyComponent(() => import('./MonthCalendar'));

export default function DateField({ value, onChange, minDate, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const revealView = use(RevealViewContext);
  const calendarRef = useRef(null);

  function selectDate(calendarDate) {
    setIsOpen(false);
    onChange(calendarDate);
  }

  return (
    <DisclosureField
      icon="calendar-outline"
      placeholder="No date"
      valueText={value && formatShortDate(value)}
      isOpen={isOpen}
      onOpenChange={setIsOpen}
      {...fieldProps}
    >
      <View ref={calendarRef} onLayout={() => revealView?.(calendarRef.current)}>
        <MonthCalendar value={value} minDate={minDate} onSelect={selectDate} />
        {Boolean(value) && (
          <Button variant="link" label="Clear date" onPress={() => selectDate(null)} />
        )}
      </View>
    </DisclosureField>
  );
}
