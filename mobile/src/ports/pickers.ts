import type { LocalDate, LocalTime } from '@faith-journal/domain/calendar/local-date';
import type { ComponentType } from 'react';

export interface TimePickerProps {
  value: LocalTime;
  onChange: (value: LocalTime) => void;
  accessibilityLabel: string;
}

export interface DatePickerProps {
  value: LocalDate;
  maxDate: LocalDate;
  onChange: (value: LocalDate) => void;
  accessibilityLabel: string;
}

/** Compact controls that show their value and open the platform's picker when pressed. */
export interface Pickers {
  TimePicker: ComponentType<TimePickerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
