// A calendar date ('YYYY-MM-DD' or null), picked from a month grid that opens in place.

import { useState } from 'react';

import { formatShortDate } from '@lib/dates';

import Button from './Button';
import { createLazyComponent } from './createLazyComponent';
import DisclosureField from './DisclosureField';

const MonthCalendar = createLazyComponent(() => import('./MonthCalendar'));

export default function DateField({ value, onChange, minDate, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);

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
      <MonthCalendar value={value} minDate={minDate} onSelect={selectDate} />
      {Boolean(value) && (
        <Button variant="link" label="Clear date" onPress={() => selectDate(null)} />
      )}
    </DisclosureField>
  );
}
