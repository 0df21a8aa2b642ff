import { createPickers } from '../../src/adapters/pickers/pickers';
import { renderWithTheme } from './render-with-theme';

const { DatePicker, TimePicker } = createPickers({
  getLocaleSettings: () => ({
    timeZone: 'Pacific/Auckland',
    uses24HourClock: false,
    usesDayFirstDates: false,
  }),
});

export function renderTimePicker() {
  const onChange = jest.fn();
  renderWithTheme(<TimePicker accessibilityLabel="Time" value="20:30" onChange={onChange} />);
  return onChange;
}

export function renderDatePicker() {
  const onChange = jest.fn();
  renderWithTheme(
    <DatePicker
      accessibilityLabel="Date"
      value="2027-01-08"
      maxDate="2027-01-09"
      onChange={onChange}
    />,
  );
  return onChange;
}
