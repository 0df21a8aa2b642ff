import { isLocalDate } from '@faith-journal/domain/calendar/local-date';
import type { ComponentProps, ReactElement } from 'react';
import type { DatePickerProps, Pickers, TimePickerProps } from '../../../src/ports/pickers';
import './pickers.css';

const timeFormat = new Intl.DateTimeFormat(undefined, { timeStyle: 'short', timeZone: 'UTC' });
const dateFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeZone: 'UTC' });

interface CompactPickerProps extends ComponentProps<'input'> {
  formattedValue: string;
}

/** Looks like the compact picker of iOS. A transparent input opens the browser's picker. */
function CompactPicker({ formattedValue, ...inputProps }: CompactPickerProps): ReactElement {
  return (
    <span className="compact-picker">
      <span aria-hidden>{formattedValue}</span>
      <input {...inputProps} required onClick={(event) => event.currentTarget.showPicker()} />
    </span>
  );
}

function TimePicker({ value, onChange, accessibilityLabel }: TimePickerProps): ReactElement {
  return (
    <CompactPicker
      type="time"
      aria-label={accessibilityLabel}
      value={value}
      formattedValue={timeFormat.format(new Date(`1970-01-01T${value}Z`))}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value);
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
  return (
    <CompactPicker
      type="date"
      aria-label={accessibilityLabel}
      value={value}
      max={maxDate}
      formattedValue={dateFormat.format(new Date(value))}
      onChange={({ target }) => {
        if (target.validity.valid && isLocalDate(target.value)) onChange(target.value);
      }}
    />
  );
}

export const fakePickers: Pickers = { TimePicker, DatePicker };
