import { formatShortDate, formatTime } from '@faith-journal/domain/calendar/format-date';
import { getInstant, getLocalDateTime } from '@faith-journal/domain/calendar/time-zone';
import type { ReactElement } from 'react';
import type { DeviceLocale } from '../../ports/device-locale';
import type { DatePickerProps, Pickers, TimePickerProps } from '../../ports/pickers';
import { PickerControl } from './picker-control';

// A valid LocalDate in every zone.
const MIN_INSTANT = new Date('1900-01-02T00:00:00Z');

export function createPickers(deviceLocale: DeviceLocale): Pickers {
  function TimePicker({ value, onChange, accessibilityLabel }: TimePickerProps): ReactElement {
    const { uses24HourClock } = deviceLocale.getLocaleSettings();
    return (
      <PickerControl
        accessibilityLabel={accessibilityLabel}
        valueText={formatTime(value, uses24HourClock)}
        options={{
          mode: 'time',
          // In UTC, daylight saving skips no time of day.
          value: new Date(`2000-01-01T${value}:00Z`),
          timeZoneName: 'UTC',
          is24Hour: uses24HourClock,
          onValueChange: (_event, instant) => onChange(getLocalDateTime(instant, 'UTC').localTime),
        }}
      />
    );
  }

  function DatePicker({
    value,
    maxDate,
    onChange,
    accessibilityLabel,
  }: DatePickerProps): ReactElement {
    const { timeZone, usesDayFirstDates } = deviceLocale.getLocaleSettings();
    return (
      <PickerControl
        accessibilityLabel={accessibilityLabel}
        valueText={formatShortDate(value, usesDayFirstDates)}
        options={{
          mode: 'date',
          value: getInstant({ localDate: value, localTime: '12:00' }, timeZone),
          timeZoneName: timeZone,
          minimumDate: MIN_INSTANT,
          maximumDate: getInstant({ localDate: maxDate, localTime: '23:59' }, timeZone),
          onValueChange: (_event, instant) =>
            onChange(getLocalDateTime(instant, timeZone).localDate),
        }}
      />
    );
  }

  return { TimePicker, DatePicker };
}
